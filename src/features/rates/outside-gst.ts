import { GST_START_DATE } from '@kardhara/core/rates/rate-version.ts'
import type { ReplayedVersion } from './replay/replay-types.ts'

export const LEVY_SECTION = {
  path: '/acts/cgst/9',
  label: 'Section 9, CGST Act',
}

type OutsideGoods = Pick<ReplayedVersion, 'description' | 'codes'> &
  Partial<ReplayedVersion>

/** Section 9 names these goods without codes, and no notification lists them. Former tariff items are included. */
const OUTSIDE_GOODS: Array<OutsideGoods> = [
  {
    description: 'Alcoholic liquor for human consumption',
    codes: ['2203', '2204', '2205', '2206', '2208'],
  },
  {
    description: 'Petroleum crude',
    codes: ['27090010', '27090000', '27092000'],
  },
  {
    description: 'Petrol (motor spirit)',
    codes: [
      '27101241',
      '27101242',
      '27101243',
      '27101244',
      '27101249',
      '27101219',
    ],
  },
  {
    description: 'High speed diesel',
    codes: ['27101944', '27101949', '27102010', '27102020', '27101930'],
  },
  { description: 'Natural gas', codes: ['271111', '271121'] },
  { description: 'Aviation turbine fuel', codes: ['27101939', '27101933'] },
  // The tariff gave this item to a solvent from 2020.
  {
    description: 'Aviation turbine fuel',
    codes: ['27101920'],
    effectiveTo: '2019-12-31',
  },
  {
    description: 'Undenatured extra neutral alcohol or rectified spirit',
    condition: 'Only when used to make alcoholic liquor for human consumption',
    codes: ['220710'],
    excludedCodes: ['22071012'],
    effectiveFrom: '2024-11-01',
  },
]

export const OUTSIDE_GST_VERSIONS = OUTSIDE_GOODS.map(
  (goods): ReplayedVersion => ({
    kind: 'hsn',
    levy: 'gst',
    schedule: null,
    serial: null,
    item: null,
    optionIndex: 0,
    codeText: goods.codes.join(', '),
    excludedCodes: [],
    codeScope: 'listed',
    condition: null,
    notes: [],
    treatment: 'outside',
    ratePct: null,
    rateText: null,
    effectiveFrom: GST_START_DATE,
    effectiveTo: null,
    principalPath: LEVY_SECTION.path,
    sourcePath: LEVY_SECTION.path,
    endedByPath: null,
    ...goods,
  }),
)
