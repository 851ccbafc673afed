import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { isoDateSchema } from '@kardhara/core/library/library-inputs.ts'
import { useState } from 'react'
import { useAppClient } from '../app-context.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

export interface RateDate {
  /** Undefined for today, which the server then determines. */
  on: IsoDate | undefined
  /** What the date field shows, which may be half typed. */
  text: string
  setText: (text: string) => void
  resetToToday: () => void
}

interface DateDraft {
  on: IsoDate | undefined
  text?: string
  /** Values passed to `onChange` that have not come back as `param` yet. */
  pendingDates: Array<IsoDate | undefined>
}

/** Holds the day of a lookup. `param` is the address's value, and `onChange` receives only complete dates. */
export function useRateDate(
  param: string | undefined,
  onChange: (on: IsoDate | undefined) => void,
): RateDate {
  const today = getIndianDate(useAppClient().clock.now())
  const on = param === today ? undefined : isoDateSchema.safeParse(param).data
  // The address follows keystrokes with a delay. Only a change that typing did not cause may replace the typed text.
  const [draft, setDraft] = useState<DateDraft>({ on, pendingDates: [] })
  if (draft.on !== on) {
    const pendingIndex = draft.pendingDates.lastIndexOf(on)
    setDraft(
      pendingIndex === -1
        ? { on, pendingDates: [] }
        : {
            on,
            text: draft.text,
            pendingDates: draft.pendingDates.slice(pendingIndex + 1),
          },
    )
  }

  function setText(text: string) {
    const isComplete = isoDateSchema.safeParse(text).success
    const date = text === today ? undefined : text
    setDraft({
      on,
      text,
      pendingDates: isComplete
        ? [...draft.pendingDates, date]
        : draft.pendingDates,
    })
    if (isComplete) onChange(date)
  }

  return {
    on,
    text: draft.text ?? on ?? today,
    setText,
    resetToToday: () => setText(today),
  }
}

/** Carries the day of a lookup into a link. */
export function appendRateDate(path: string, on: IsoDate | undefined): string {
  return on ? `${path}?on=${on}` : path
}
