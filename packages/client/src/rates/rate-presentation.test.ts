import { describe, expect, it } from 'vitest'
import { englishCatalog } from '../strings/catalog.ts'
import { createI18n } from '../strings/i18n.ts'
import { buildEntryCards } from './entry-cards.ts'
import { buildTimeline, describeChange } from './history-timeline.ts'
import { listRateNotices } from './rate-notices.ts'

const t = createI18n(englishCatalog).getFixedT('en', 'rates')

const buildVersion = (fields = {}) => ({
  kind: 'hsn',
  levy: 'gst',
  treatment: 'taxable',
  ratePct: '5',
  serial: '1',
  optionIndex: 0,
  codeText: '1006',
  description: 'Rice sold in sealed bags',
  notes: [],
  effectiveFrom: '2017-07-01',
  ...fields,
})

const buildReliability = (fields = {}) => ({
  on: '2026-06-01',
  checkedUpTo: '2026-05-01',
  isLastRecorded: false,
  unapplied: [],
  unappliedNotifications: [],
  listedCorrigenda: [],
  ...fields,
})

describe('entry cards', () => {
  it.each([
    [{ ratePct: '0.250' }, '0.25%', 'CGST 0.125% + SGST 0.125%'],
    [{ ratePct: '0.000' }, '0%', 'CGST 0% + SGST 0%'],
    [{ treatment: 'exempt', ratePct: null }, 'Exempt', 'No GST is charged'],
    [
      { treatment: 'outside', ratePct: null },
      'Outside GST',
      'Other taxes may apply',
    ],
    [{ levy: 'cess', ratePct: '12', rateText: '12%' }, '12%', null],
  ])('formats %j', (fields, rate, rateDetail) => {
    expect(buildEntryCards(t, [buildVersion(fields)])).toMatchObject([
      { rate, rateDetail },
    ])
  })

  it('gives the effective rate where a third of the price counts as land', () => {
    const notes = [
      {
        label: 'Paragraph 2',
        text: 'Land is deemed to be one third of the price.',
      },
    ]
    expect(
      buildEntryCards(t, [buildVersion({ ratePct: '7.5', notes })])[0].badges,
    ).toEqual(['5% of a price that includes land'])
  })

  it('marks only the first of two options that share a credit restriction', () => {
    const condition = 'At the lower rate the supplier shall not take credit.'
    const cards = buildEntryCards(
      t,
      [0, 1].map((optionIndex) => buildVersion({ optionIndex, condition })),
    )
    expect(cards.map((card) => card.badges)).toEqual([
      ['Option 1 of 2', 'Input tax credit restricted'],
      ['Option 2 of 2'],
    ])
  })
})

describe('rate notices', () => {
  it('gives none for a checked answer', () => {
    expect(listRateNotices(t, buildReliability())).toEqual([])
  })

  it('names the checked date for a last recorded rate', () => {
    expect(
      listRateNotices(t, buildReliability({ isLastRecorded: true }))[0].message,
    ).toContain('only up to 1 May 2026')
  })

  it('names an unapplied draft without linking to it', () => {
    const draft = {
      path: '/notifications/central-tax-rate/2026/9',
      label: '9/2026',
      isPublished: false,
    }
    const answer = buildReliability({
      isLastRecorded: true,
      unapplied: [draft.path],
      unappliedNotifications: [draft],
    })
    expect(listRateNotices(t, answer)[0].links).toEqual([
      { label: '9/2026', path: null },
    ])
  })

  it('links section 14 near a change of rate', () => {
    expect(
      listRateNotices(t, buildReliability({ nearbyChangeOn: '2026-05-20' }))[0]
        .links[0].path,
    ).toBe('/acts/cgst/14')
  })
})

describe('history timeline', () => {
  it.each([
    ['2021-12-31', [false, true]],
    ['2022-01-01', [true, false]],
    ['2017-06-30', [false, false]],
  ])('marks the event that applies on %s', (on, expectedMarks) => {
    const events = ['2022-01-01', '2017-07-01'].map((date) => ({
      date,
      sources: [],
      changes: [],
    }))
    expect(
      buildTimeline(t, events, buildReliability({ on })).map(
        (event) => event.marker !== null,
      ),
    ).toEqual(expectedMarks)
  })

  it('shows both sides of a change of rate and serial', () => {
    const change = {
      before: buildVersion({ ratePct: '12' }),
      after: buildVersion({ serial: '9' }),
      changedFields: ['rate'],
    }
    expect(describeChange(t, change)).toMatchObject({
      label: 'Rate changed',
      rate: '12% → 5%',
      entryNumber: 'S. No. 1 → S. No. 9',
    })
  })

  it('shows the words that changed', () => {
    const change = {
      before: buildVersion(),
      after: buildVersion({ description: 'Rice sold in sealed tins' }),
      changedFields: ['description'],
    }
    expect(describeChange(t, change).wording).toEqual([
      { kind: 'same', text: 'Rice sold in sealed' },
      { kind: 'removed', text: 'bags' },
      { kind: 'added', text: 'tins' },
    ])
  })
})
