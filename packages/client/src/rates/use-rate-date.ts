import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { rateDateSchema } from '@kardhara/core/rates/rate-inputs.ts'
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

/** Holds the day of a lookup. `param` is the address's value, and `onChange` receives only complete dates. */
export function useRateDate(
  param: string | undefined,
  onChange: (on: IsoDate | undefined) => void,
): RateDate {
  const today = getIndianDate(useAppClient().clock.now())
  const [incompleteText, setIncompleteText] = useState<string>()
  const on = param === today ? undefined : rateDateSchema.safeParse(param).data

  function setText(text: string) {
    const date = rateDateSchema.safeParse(text).data
    setIncompleteText(date ? undefined : text)
    if (date) onChange(date === today ? undefined : date)
  }

  return {
    on,
    text: incompleteText ?? on ?? today,
    setText,
    resetToToday: () => setText(today),
  }
}

/** Carries the day of a lookup into a link. */
export function appendRateDate(path: string, on: IsoDate | undefined): string {
  return on ? `${path}?on=${on}` : path
}
