import { useTranslation } from 'react-i18next'
import { useResourcePicker } from '@kardhara/client/library/use-resource-picker.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { Dialog } from '../ui/dialog.tsx'
import { SearchInput } from '../ui/input.tsx'
import { SkeletonLines } from '../ui/skeleton.tsx'
import { StatusBadge } from './resource-badges.tsx'
import { ScreenStateView } from './screen-state-view.tsx'
import type { ResourcePickerProps } from '@kardhara/client/library/use-resource-picker.ts'

/** A dialog that picks one published resource. It is open while it is mounted. */
export function ResourcePicker(props: ResourcePickerProps) {
  const { t } = useTranslation('discussions')
  const { text, setText, state, pickResource } = useResourcePicker(props)

  return (
    <Dialog
      isOpen
      title={props.title}
      onClose={props.onClose}
      className="max-w-xl"
    >
      <SearchInput
        label={t('picker.search')}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      {state ? (
        <ScreenStateView
          state={state}
          loading={<SkeletonLines lineCount={3} />}
          empty={
            <p role="status" className="text-muted">
              {t('picker.empty')}
            </p>
          }
        >
          {(resources) => (
            <ul className="-mx-2.5 overflow-y-auto">
              {resources.map((resource) => (
                <li key={resource.id}>
                  <button
                    type="button"
                    onClick={() => pickResource(resource)}
                    className="menu-item flex-col items-start gap-1 py-2.5"
                  >
                    <span className="flex flex-wrap items-center gap-2 text-xs font-medium text-muted">
                      {formatResourceHeading(resource)}
                      <StatusBadge status={resource.displayStatus} />
                    </span>
                    <span className="line-clamp-2 font-medium">
                      {resource.title}
                    </span>
                  </button>
                </li>
              ))}
            </ul>
          )}
        </ScreenStateView>
      ) : (
        <p className="text-muted">{t('picker.hint')}</p>
      )}
    </Dialog>
  )
}
