import { bookmarksStrings } from '@kardhara/client/strings/bookmarks.ts'
import { commonStrings } from '@kardhara/client/strings/common.ts'
import { createI18n } from '@kardhara/client/strings/i18n.ts'
import { readerStrings } from '@kardhara/client/strings/reader.ts'
import { shellStrings } from '@kardhara/client/strings/shell.ts'

/** Starts with only the namespaces that the shell and the reader use, to keep a section's page light. */
export const websiteI18n = createI18n({
  bookmarks: bookmarksStrings,
  common: commonStrings,
  reader: readerStrings,
  shell: shellStrings,
})

/** Adds the remaining namespaces. Every screen but the reader awaits this first. */
export async function loadAllStrings(): Promise<void> {
  const { englishCatalog } = await import('@kardhara/client/strings/catalog.ts')
  for (const [namespace, strings] of Object.entries(englishCatalog)) {
    if (!websiteI18n.hasResourceBundle('en', namespace)) {
      websiteI18n.addResourceBundle('en', namespace, strings)
    }
  }
}
