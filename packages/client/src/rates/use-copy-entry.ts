import { useTranslation } from 'react-i18next'
import { usePlatform } from '../app-context.ts'
import { formatCardText } from './entry-cards.ts'
import type { EntryCard } from './entry-cards.ts'

export function useCopyEntry(card: EntryCard): () => void {
  const { t } = useTranslation(['rates', 'common'])
  const { copyText, showToast } = usePlatform()
  return () =>
    void copyText(formatCardText(card)).then(
      () => showToast(t('common:copied')),
      () => showToast(t('entry.copyFailed')),
    )
}
