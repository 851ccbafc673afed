import { expect, test } from 'vitest'
import { englishCatalog } from '../strings/catalog.ts'
import { createI18n } from '../strings/i18n.ts'
import { buildStatusNotices } from './status-notices.ts'
import { buildTextNotices } from './text-notices.ts'

const t = createI18n(englishCatalog).getFixedT('en', ['reader', 'common'])
const TODAY = '2026-08-01'
const NOTIFICATION = {
  id: 'b',
  type: 'notification',
  number: '5/2026-Central Tax',
  path: '/notifications/central-tax/2026/5',
  issuedOn: '2026-07-20',
}
const PROVISION = { editionDate: '2026-07-10', textLoss: 'none' }

function listNotices(fields) {
  const resource = {
    path: '/rules/cgst/39',
    displayStatus: 'in_force',
    provision: null,
    blocks: [],
    amendmentNotes: [],
    editionDates: [],
    statusCauses: [],
    laterAmendments: [],
    unconsolidatedAmendments: [],
    ...fields,
  }
  return [
    ...buildStatusNotices(resource, TODAY, t),
    ...buildTextNotices(resource, t),
  ]
}

const buildCause = (relation, effectiveFrom = '2026-07-25') => ({
  relation,
  effectiveFrom,
  resource: NOTIFICATION,
})

test('a provision in force has no notice', () => {
  expect(
    listNotices({ provision: PROVISION, editionDates: ['2026-07-10'] }),
  ).toEqual([])
})

test.each([
  ['supersedes', 'Superseded', 'danger'],
  ['rescinds', 'Withdrawn', 'danger'],
  ['amends', 'Amended', 'warning'],
])('a document that %s it is named with its date', (relation, title, tone) => {
  expect(listNotices({ statusCauses: [buildCause(relation)] })).toMatchObject([
    {
      title,
      tone,
      links: [{ path: NOTIFICATION.path, detail: 'from 25 Jul 2026' }],
    },
  ])
})

test('a supersession that has not started is announced as upcoming', () => {
  expect(
    listNotices({ statusCauses: [buildCause('supersedes', '2026-08-02')] }),
  ).toMatchObject([{ title: 'Due to be superseded', tone: 'warning' }])
})

test('a withdrawal without a held document still has a banner', () => {
  expect(listNotices({ displayStatus: 'withdrawn' })).toMatchObject([
    { title: 'Withdrawn', tone: 'danger' },
  ])
})

test('a rule warns of changes to the Rules after its edition', () => {
  expect(
    listNotices({
      provision: PROVISION,
      unconsolidatedAmendments: [NOTIFICATION],
    }),
  ).toMatchObject([
    {
      title: 'The Rules were amended after this edition',
      links: [{ path: NOTIFICATION.path }],
    },
  ])
})

test('a notification that amends both the rule and the Rules is listed once', () => {
  const [notice] = listNotices({
    provision: PROVISION,
    statusCauses: [buildCause('amends')],
    unconsolidatedAmendments: [NOTIFICATION],
  })
  expect(notice.links).toHaveLength(1)
})

test('lost text links the official source and offers the earlier edition under its date', () => {
  const [notice] = listNotices({
    provision: { ...PROVISION, textLoss: 'partial' },
    editionDates: ['2026-07-10', '2022-12-26'],
    officialUrl: 'https://example.org/rules',
  })
  expect(notice.links).toMatchObject([
    { url: 'https://example.org/rules' },
    {
      label: 'Read the edition of 26 Dec 2022',
      path: '/history/rules/cgst/39?view=editions&edition=2022-12-26',
    },
  ])
})

test('one pending amendment is announced above the text', () => {
  expect(
    listNotices({ amendmentNotes: [{ isNotInForce: true }] }),
  ).toMatchObject([{ title: 'Part of this text is not yet in force' }])
})

test('a clause with stale wording is announced above the text', () => {
  expect(
    listNotices({ blocks: [{ kind: 'clause', hasStaleWording: true }] }),
  ).toMatchObject([{ title: 'Part of this text is out of date' }])
})

test('a case links the clause that was amended after its decision', () => {
  const provision = {
    type: 'act_section',
    path: '/acts/cgst/17',
    number: 'Section 17',
  }
  const [notice] = listNotices({
    laterAmendments: [
      { provision, clauseRefs: ['(5)(d)'], changedOn: '2025-03-29' },
    ],
  })
  expect(notice.links).toEqual([
    {
      label: 'Section 17(5)(d), CGST Act',
      detail: 'amended on 29 Mar 2025',
      path: '/acts/cgst/17#5-d',
    },
  ])
})

test('a reversed decision links the one that reversed it', () => {
  const appealTree = {
    nodes: [{ path: '/cases/higher', forum: 'Supreme Court', isHeld: true }],
    edges: [{ higherPath: '/cases/higher', lowerPath: '/cases/lower' }],
  }
  expect(
    listNotices({
      path: '/cases/lower',
      displayStatus: 'reversed',
      appealTree,
    }),
  ).toMatchObject([
    { title: 'Reversed on appeal', links: [{ path: '/cases/higher' }] },
  ])
})
