import { expect, it } from 'vitest'
import { parseNote } from './note-parser.ts'

it.each([
  [
    'Inserted w.e.f. 1st July, 2017 by s. 3 of The Finance Act, 2021 - Brought into force on 1st January, 2022 vide Notification No. 39/2021-C.T., dated 21.12.2021.',
    {
      effectiveFrom: '2017-07-01',
      madeOn: '2021-03-28',
      sourceLabel: 'Finance Act, 2021',
    },
  ],
  [
    'Substituted for "with effect from 01.04.2018" by s. 2 of the CGST (Amendment) Act, 2018 - Brought into force w.e.f. 01 st February, 2019.',
    {
      effectiveFrom: '2019-02-01',
      formerWording: 'with effect from 01.04.2018',
    },
  ],
  [
    'O mitted (w.e.f. 01.10.2025) by section 5 of the Finance (No. 7) Act, 2025.',
    { action: 'omitted', sourcePath: '/acts/finance-2025' },
  ],
  [
    'Substituted vide Notification No. 14/2022 - CT dated. 05.07.2022 for\n"(2) One-\n(a) two."',
    {
      effectiveFrom: null,
      madeOn: '2022-07-05',
      formerWording: '(2) One-\n(a) two.',
      sourcePath: '/notifications/central-tax/2022/14',
    },
  ],
  [
    'Inserted vide Notification No. 52/2021 - CT dated 26.10.2023.',
    { sourcePath: null },
  ],
  [
    'Inserted by s. 9 of the Finance Act, 2031 No. 3 of 2031 dated 30.03.2031 from a date to be notified.',
    {
      isNotInForce: true,
      madeOn: '2031-03-30',
      sourcePath: '/acts/finance-2031',
    },
  ],
  [
    'Inserted by s. 4 of the IGST (Amendment) Act, 2023 - Brought into force w.e.f. yet to be notified.',
    { isNotInForce: false, effectiveFrom: '2023-10-01' },
  ],
  [
    'Enforced w.e.f . 1st July, 2017.',
    { action: 'commenced', effectiveFrom: '2017-07-01', madeOn: null },
  ],
])('parses %s', (note, expected) => {
  expect(parseNote(note, '2026-07-10').fields).toMatchObject(expected)
})
