import { useNavigate } from '@tanstack/react-router'
import { useCombobox } from 'downshift'
import { Clock, FileText, Search } from 'lucide-react'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { useSearchBox } from '@kardhara/client/search/use-search-box.ts'
import { Button } from '#/components/ui/button.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import type {
  SearchBoxOptions,
  Suggestion,
} from '@kardhara/client/search/use-search-box.ts'
import type { ChangeEvent } from 'react'

const SUGGESTION_ICONS = {
  recent: Clock,
  completion: Search,
  resource: FileText,
}

type SearchBoxProps = Omit<SearchBoxOptions, 'onOpenPath'> & {
  autoFocus?: boolean
}

/** A search form with suggestions. It also submits without JavaScript. */
export function SearchBox({ autoFocus, ...options }: SearchBoxProps) {
  const { t } = useTranslation(['search', 'shell'])
  const navigate = useNavigate()
  const inputRef = useRef<HTMLInputElement>(null)
  const box = useSearchBox({
    ...options,
    onOpenPath: (href) => void navigate({ href }),
  })
  const {
    isOpen,
    closeMenu,
    getInputProps,
    getMenuProps,
    getItemProps,
    highlightedIndex,
  } = useCombobox<Suggestion>({
    items: box.suggestions,
    inputValue: box.text,
    selectedItem: null,
    itemToString: (suggestion) => suggestion?.text ?? '',
    onSelectedItemChange({ selectedItem, type }) {
      // Tabbing away from a highlighted suggestion must not leave the page.
      if (selectedItem && type !== useCombobox.stateChangeTypes.InputBlur)
        box.selectSuggestion(selectedItem)
    },
  })
  const isListShown = isOpen && box.suggestions.length > 0

  const keepTextTypedBeforeHydration = useEffectEvent(() =>
    box.setText(inputRef.current?.value ?? ''),
  )
  useEffect(() => keepTextTypedBeforeHydration(), [])

  function submitForm(event: { preventDefault: () => void }) {
    event.preventDefault()
    closeMenu()
    box.submitQuery()
  }

  return (
    <form
      role="search"
      action={DESTINATION_PATHS.search}
      onSubmit={submitForm}
      className="flex flex-col gap-1.5 print:hidden"
    >
      <div className="relative flex gap-2">
        <SearchInput
          {...getInputProps({
            label: t('field'),
            'aria-label': t('field'),
            ref: inputRef,
            onChange: (event: ChangeEvent<HTMLInputElement>) =>
              box.setText(event.target.value),
            onKeyDown(event) {
              // While its list is open, Downshift keeps Enter from submitting the form.
              if (
                event.key === 'Enter' &&
                !box.suggestions[highlightedIndex] &&
                !event.nativeEvent.isComposing
              )
                submitForm(event)
            },
          })}

          aria-labelledby={undefined}
          aria-expanded={isListShown}
          aria-invalid={Boolean(box.error)}
          name="q"
          autoFocus={autoFocus}

          placeholder={t('placeholder')}
          className="grow"
          inputClassName="min-h-11 text-base"
        />
        <Button type="submit" size="lg" className="max-sm:hidden">
          {t('title')}
        </Button>
        <ul
          {...getMenuProps({ 'aria-label': t('suggestions') })}
          hidden={!isListShown}
          className="floating-panel absolute inset-x-0 top-full mt-1.5 max-h-[60dvh] p-1.5"
        >
          {isListShown &&
            box.suggestions.map((item, index) => {
              const Icon = SUGGESTION_ICONS[item.kind]
              return (
                <li
                  key={item.key}
                  {...getItemProps({ item, index })}
                  aria-selected={index === highlightedIndex}
                  className="menu-item py-1.5"
                >
                  <Icon className="text-muted" />
                  <span className="flex min-w-0 flex-col">
                    <span className="truncate">{item.text}</span>
                    {item.caption && (
                      <span className="truncate text-xs text-muted">
                        {item.caption}
                      </span>
                    )}
                  </span>
                </li>
              )
            })}
        </ul>
      </div>
      {(box.error ?? box.counter) && (
        <div className="flex justify-between gap-3">
          <p role="alert" className="text-danger">
            {box.error}
          </p>
          {box.counter && (
            <p className="text-muted tabular-nums">
              {t('shell:characterCount', {
                length: box.counter.count,
                limit: box.counter.limit,
              })}
            </p>
          )}
        </div>
      )}
    </form>
  )
}
