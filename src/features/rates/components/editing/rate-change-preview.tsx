import { useTranslation } from 'react-i18next'
import { useChangePreview } from '@kardhara/client/rates/editing/use-change-preview.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { ChangeRow } from '../rate-history.tsx'
import { InstructionList } from './instruction-list.tsx'
import type { ChangePreviewProps } from '@kardhara/client/rates/editing/use-change-preview.ts'

export function RateChangePreview(props: ChangePreviewProps) {
  const { t } = useTranslation('rateEditor', { keyPrefix: 'preview' })
  const { state, paging, summary, groups, unappliedCards } =
    useChangePreview(props)
  return (
    <ScreenStateView state={state}>
      {() => (
        <div className="flex flex-col gap-3">
          {unappliedCards.length > 0 && (
            <>
              <Notice
                tone="warning"
                title={t('unapplied', { count: unappliedCards.length })}
              >
                {t('unappliedMessage')}
              </Notice>
              <InstructionList cards={unappliedCards} />
            </>
          )}
          <h2 className="font-semibold">{summary}</h2>
          {groups.map(({ title, changes }) => (
            <Card key={title} variant="list">
              <h3 className="px-4 py-2.5 text-xs font-medium text-muted">
                {title}
              </h3>
              {changes.map((change, index) => (
                <ChangeRow key={index} change={change} />
              ))}
            </Card>
          ))}
          <ShowMore {...paging} />
        </div>
      )}
    </ScreenStateView>
  )
}
