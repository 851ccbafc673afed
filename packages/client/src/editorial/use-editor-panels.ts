import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlatform } from '../app-context.ts'
import type { EditorView } from './use-editor-source.ts'

const PANELS = [
  'preview',
  'original',
  'pendingImport',
  'rates',
  'history',
] as const
type Panel = (typeof PANELS)[number]

/** The views beside the form. A draft rate notification opens beside its changes, and an item under review beside its original. */
export function useEditorPanels(view: EditorView | undefined) {
  const { t } = useTranslation('editorial')
  const { publicUrl } = usePlatform()
  const availability: Record<Panel, unknown> = {
    preview: true,
    original: view?.originalUrl,
    pendingImport: view?.pendingImport,
    rates:
      view?.form.series.endsWith('-rate') &&
      (!view.isPublished || view.pendingImport),
    history: view,
  }
  const firstPanel = view?.reviewReason ? 'original' : 'preview'
  const [selectedPanel, setSelectedPanel] = useState<Panel>(
    availability.rates ? 'rates' : firstPanel,
  )
  return {
    originalUrl: view?.originalUrl ? publicUrl + view.originalUrl : undefined,
    tabs: {
      label: t('panelsLabel'),
      options: PANELS.filter((panel) => availability[panel]).map((value) => ({
        value,
        label: t(`panels.${value}`),
      })),
      value: availability[selectedPanel] ? selectedPanel : 'preview',
      onChange: (panel: Panel) => setSelectedPanel(panel),
    },
  }
}
