import { aboutStrings } from './about.ts'
import { accountStrings } from './account.ts'
import { alertsStrings } from './alerts.ts'
import { assistantStrings } from './assistant.ts'
import { bookmarksStrings } from './bookmarks.ts'
import { commonStrings } from './common.ts'
import { deadlinesStrings } from './deadlines.ts'
import { discussionsStrings } from './discussions.ts'
import { editorialStrings } from './editorial.ts'
import { homeStrings } from './home.ts'
import { legalStrings } from './legal.ts'
import { listsStrings } from './lists.ts'
import { rateEditorStrings } from './rate-editor.ts'
import { ratesStrings } from './rates.ts'
import { readerStrings } from './reader.ts'
import { searchStrings } from './search.ts'
import { shellStrings } from './shell.ts'
import { watcherStrings } from './watcher.ts'

/** One i18next namespace a feature. */
export const englishCatalog = {
  about: aboutStrings,
  account: accountStrings,
  alerts: alertsStrings,
  assistant: assistantStrings,
  bookmarks: bookmarksStrings,
  common: commonStrings,
  deadlines: deadlinesStrings,
  discussions: discussionsStrings,
  editorial: editorialStrings,
  home: homeStrings,
  legal: legalStrings,
  lists: listsStrings,
  rateEditor: rateEditorStrings,
  rates: ratesStrings,
  reader: readerStrings,
  search: searchStrings,
  shell: shellStrings,
  watcher: watcherStrings,
}
