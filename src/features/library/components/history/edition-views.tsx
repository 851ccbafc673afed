import { GitCompareArrows } from 'lucide-react'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import {
  useEdition,
  useEditionComparison,
} from '@kardhara/client/library/use-history.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { Field } from '#/components/ui/field.tsx'
import { Select } from '#/components/ui/select.tsx'
import { SkeletonLines } from '#/components/ui/skeleton.tsx'
import { getDepthStyle } from '../reader/text-row.tsx'
import { ResourceText } from '../reader/resource-text.tsx'
import { ResourceSource } from '../reader/resource-footer.tsx'
import { ReaderNotices } from '../reader/reader-notices.tsx'
import type { SelectProps } from '#/components/ui/select.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type {
  CaptionedParagraph,
  HistoryParams,
  ProvisionHistory,
} from '@kardhara/client/library/use-history.ts'

interface EditionViewProps {
  resource: ResourceDetail
  history: ProvisionHistory
  onChange: (params: HistoryParams) => void
}

const SHEET_CLASSES = 'flex flex-col gap-5 sm:px-10 sm:py-8'

function EditionSelect({
  label,
  ...props
}: SelectProps<string> & { label: string }) {
  return (
    <Field label={label} className="max-w-56 grow basis-36">
      {(controlProps) => <Select {...controlProps} {...props} />}
    </Field>
  )
}

export function EditionReader({
  resource,
  history,
  onChange,
}: EditionViewProps) {
  const { t } = useTranslation('reader')
  const state = useEdition(resource, history.editionDate)

  return (
    <>
      <div className="flex">
        <EditionSelect
          label={t('history.edition')}
          options={history.editionOptions}
          value={history.editionDate}
          onChange={(edition) => onChange({ edition })}
        />
      </div>
      <Card className={SHEET_CLASSES}>
        <ScreenStateView state={state} loading={<SkeletonLines />}>
          {(edition) => (
            <>
              <ReaderNotices notices={edition.notices} />
              <h2 className="font-serif text-xl font-semibold">
                {edition.resource.title}
              </h2>
              <ResourceText
                key={history.editionDate}
                resource={edition.resource}
                text={edition.text}
              />
              <ResourceSource resource={edition.resource} />
            </>
          )}
        </ScreenStateView>
      </Card>
    </>
  )
}

function ComparedText({
  paragraphs,
}: {
  paragraphs: Array<CaptionedParagraph>
}) {
  return (
    <div className="law-text border-t pt-2 empty:hidden">
      {paragraphs.map(({ depth, caption, spans }, paragraphIndex) => (
        <p
          key={paragraphIndex}
          className="law-row"
          style={getDepthStyle(depth)}
        >
          {caption && (
            <span className="mt-2 block font-sans text-xs font-semibold text-muted">
              {caption}
            </span>
          )}
          {spans.map(({ kind, text }, spanIndex) => (
            <Fragment key={spanIndex}>
              {kind === 'same' && text}
              {kind === 'removed' && (
                <del className="bg-danger-tint text-danger decoration-danger/60">
                  {text}
                </del>
              )}
              {kind === 'added' && (
                <ins className="bg-success-tint text-success decoration-success/40 underline-offset-4">
                  {text}
                </ins>
              )}
            </Fragment>
          ))}
        </p>
      ))}
    </div>
  )
}

export function EditionComparisonView({
  resource,
  history,
  onChange,
}: EditionViewProps) {
  const { t } = useTranslation('reader')
  const { editionOptions, fromDate, toDate } = history
  const state = useEditionComparison(resource, history)
  if (editionOptions.length < 2)
    return (
      <EmptyState icon={GitCompareArrows} title={t('history.singleEdition')} />
    )

  return (
    <>
      <div className="flex flex-wrap gap-3">
        <EditionSelect
          label={t('history.from')}
          options={editionOptions}
          value={fromDate}
          onChange={(from) => onChange({ from })}
        />
        <EditionSelect
          label={t('history.to')}
          options={editionOptions}
          value={toDate}
          onChange={(to) => onChange({ to })}
        />
        <Chips
          label={t('history.scope')}
          options={history.scopeOptions}
          value={history.scope}
          onChange={(scope) => onChange({ scope })}
          className="self-end print:hidden"
        />
      </div>
      <Card className={SHEET_CLASSES}>
        <ScreenStateView state={state} loading={<SkeletonLines />}>
          {({ badges, method, notices, paragraphs }) => (
            <>
              <div className="flex flex-wrap items-center gap-2">
                {badges.map(({ tone, label }) => (
                  <Badge key={label} tone={tone}>
                    {label}
                  </Badge>
                ))}

                <p className="w-full text-muted">{method}</p>
              </div>
              <ReaderNotices notices={notices} />
              <ComparedText paragraphs={paragraphs} />
            </>
          )}
        </ScreenStateView>
      </Card>
    </>
  )
}
