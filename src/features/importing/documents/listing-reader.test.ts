import { expect, it } from 'vitest'
import {
  listLinks,
  readAllFromText,
} from '../../../../test/support/document-reading.ts'

const SERIES_PATH = '/notifications/central-tax-rate'

function readRows(...rows) {
  const records = rows.map((row, index) => ({
    id: 500 + index,
    notificationNo: '07 /2026- Central Tax',
    notificationDt: '2026-03-05',
    notificationName: 'Seeks to exempt\n  kites.',
    notificationCategory: 'Central Tax (Rate)',
    ...row,
  }))
  return readAllFromText(JSON.stringify(records))
}

it('makes a reference-only record, with the series of its category', () => {
  expect(readRows({})).toMatchObject([
    {
      path: `${SERIES_PATH}/2026/7`,
      number: '7/2026-Central Tax (Rate)',
      title: 'Seeks to exempt kites',
      isReferenceOnly: true,
      officialUrl:
        'https://taxinformation.cbic.gov.in/view-pdf/500/ENG/Notifications',
    },
  ])
})

it.each([
  [
    'Seeks to further amend notification No. 1/2017- Central Tax (Rate)',
    ['amends /2017/1'],
  ],
  [
    'Seeks to supersede notification 15/2021- CT(R) and amend Notification No 11/2017',
    ['supersedes /2021/15', 'amends /2017/11'],
  ],
  [
    'Rescinds notification No. 45/2017- Central Tax (Rate)',
    ['rescinds /2017/45'],
  ],
  [
    'Seeks to rescind Sl. No. 10D of Notification No. 09/2017-Central Tax (Rate)',
    ['amends /2017/9'],
  ],
  ['Seeks to amend notification No. 8/2017-Integrated Tax (Rate)', []],
  [
    'Seeks to notify the date for notification No. 12/2024-Central Tax (Rate)',
    [],
  ],
])('links the subject "%s"', (notificationName, expectedLinks) => {
  const links = listLinks(readRows({ notificationName })[0])
  expect(links.map((link) => link.replace(SERIES_PATH, ''))).toEqual(
    expectedLinks,
  )
})

it('files a corrigendum under the notification that its subject names', () => {
  const [resource] = readRows({
    notificationNo: 'Corrigendum',
    notificationName: 'Corrigendum to Notification No. 03/2026-Central Tax',
  })
  expect(resource.path).toBe(`${SERIES_PATH}/2026/3/corrigendum-2026-03-05`)
})

it('reads a later row with the same number as a corrigendum', () => {
  const paths = readRows({ notificationDt: '2026-03-20' }, {}).map(
    ({ path }) => path,
  )
  expect(paths).toEqual([
    `${SERIES_PATH}/2026/7`,
    `${SERIES_PATH}/2026/7/corrigendum-2026-03-20`,
  ])
})

it.each([null, '', '\0'])(
  'titles a row whose subject is %j with its number',
  (notificationName) => {
    expect(readRows({ notificationName })[0].title).toBe(
      '07 /2026- Central Tax',
    )
  },
)

it('names the row that it cannot read', () => {
  expect(() => readRows({}, { notificationDt: '05/03/2026' })).toThrow(
    'Row 2 of the listing',
  )
})
