import { buildNotificationPath } from '@kardhara/core/citations/paths.ts'
import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import type { NotificationSeries } from '@kardhara/core/library/resource.ts'

interface GazetteRun {
  series: NotificationSeries
  firstNumber: number
  lastNumber: number
  firstGazetteNumber: number
}

const FIRST_RATES_DATE = '2017-06-28'

/** The principal rate notifications were gazetted on one day, in runs of consecutive G.S.R. numbers. */
const GAZETTE_RUNS: ReadonlyArray<GazetteRun> = [
  {
    series: 'integrated-tax-rate',
    firstNumber: 1,
    lastNumber: 7,
    firstGazetteNumber: 666,
  },
  {
    series: 'central-tax-rate',
    firstNumber: 1,
    lastNumber: 10,
    firstGazetteNumber: 673,
  },
  {
    series: 'integrated-tax-rate',
    firstNumber: 8,
    lastNumber: 14,
    firstGazetteNumber: 683,
  },
  {
    series: 'central-tax-rate',
    firstNumber: 11,
    lastNumber: 17,
    firstGazetteNumber: 690,
  },
  {
    series: 'union-territory-tax-rate',
    firstNumber: 11,
    lastNumber: 17,
    firstGazetteNumber: 702,
  },
  {
    series: 'compensation-cess-rate',
    firstNumber: 2,
    lastNumber: 2,
    firstGazetteNumber: 709,
  },
  {
    series: 'union-territory-tax-rate',
    firstNumber: 1,
    lastNumber: 10,
    firstGazetteNumber: 710,
  },
  {
    series: 'compensation-cess-rate',
    firstNumber: 1,
    lastNumber: 1,
    firstGazetteNumber: 720,
  },
]

/** Resolves the principal rate notifications that `text` names by G.S.R. number and date. */
export function findGazettedPaths(text: string): Array<string> {
  return [...text.matchAll(/G\.? ?S\.? ?R\.? ?(\d{3}) ?\(E\)(.{0,45})/g)]
    .filter(([, , tail = '']) => parseDate(tail) === FIRST_RATES_DATE)
    .flatMap(([, gazetteNumber]) =>
      GAZETTE_RUNS.flatMap((run) => {
        const number =
          run.firstNumber + Number(gazetteNumber) - run.firstGazetteNumber
        return number >= run.firstNumber && number <= run.lastNumber
          ? [buildNotificationPath(run.series, 2017, number)]
          : []
      }),
    )
}
