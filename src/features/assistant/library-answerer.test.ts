import { expect, it } from 'vitest'
import { NOT_FOUND_TEXT } from '@kardhara/core/assistant/answers.ts'
import { parseBody } from '@kardhara/core/library/parse-body.ts'
import { publishStandardCalendar } from '#/features/deadlines/deadline-service.ts'
import {
  composeSchedules,
  importRateNotifications,
} from '../../../test/support/goods-notifications.ts'
import {
  buildAmendmentNote,
  buildCase,
  buildCircular,
  buildFaq,
  buildNotification,
  buildSection,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

const APPEAL_QUESTION = 'What is the time limit to appeal against an order?'
const APPEALS = buildSection(107, {
  title: 'Appeals to Appellate Authority',
  blocks: parseBody(
    '(1) A person may appeal against an order within three months of receiving it.\n\n(2) The Commissioner may call for the record.',
    'act_section',
  ),
})
const REFUND_CASE = buildCase('lotus', {
  title: 'Lotus Mills v. Union of India',
  text: 'We hold that the refund of input tax credit was wrongly denied.',
})

async function createLibrary(...contents) {
  const backend = await createTestBackend()
  await publishResources(backend.dependencies, contents)
  const { assistant } = backend.createCaller()
  return { backend, ask: (question) => assistant.ask({ question }) }
}

async function askRate(question, lowRateRows, standardRateRows) {
  const { backend, ask } = await createLibrary()
  await importRateNotifications(backend.dependencies, [
    composeSchedules(lowRateRows, standardRateRows),
  ])
  await publishResources(backend.dependencies, [APPEALS])
  const { statements } = await ask(question)
  return statements.flatMap(({ lead }) => lead ?? [])
}

function buildStaleAppeals(note) {
  const [first, ...others] = APPEALS.blocks
  return {
    ...APPEALS,
    blocks: [{ ...first, hasStaleWording: true }, ...others],
    amendmentNotes: [
      buildAmendmentNote({ clauseRef: '(1)', anchors: ['1'], ...note }),
    ],
  }
}

it("gives the time to appeal in the section's own words", async () => {
  const { ask } = await createLibrary(APPEALS)
  expect((await ask(APPEAL_QUESTION)).text).toBe(
    'Section 107(1), CGST Act: “A person may appeal against an order within three months of receiving it.” [1]',
  )
})

it('does not quote an old FAQ whose figure the law no longer has', async () => {
  const faq = buildFaq('appeal', {
    title: APPEAL_QUESTION,
    text: 'The time limit to appeal against an order is 90 days.',
    issuedOn: '2018-12-15',
  })
  const { ask } = await createLibrary(APPEALS, faq)
  expect((await ask(APPEAL_QUESTION)).citations).toMatchObject([
    { type: 'act_section' },
  ])
})

it('does not quote a withdrawn circular', async () => {
  const circular = buildCircular(20, {
    title: 'Time limit to appeal',
    text: 'An appeal against an order lies within sixty days.',
  })
  const withdrawal = buildCircular(21, {
    links: [{ relation: 'rescinds', path: circular.path }],
  })
  const { ask } = await createLibrary(circular, withdrawal)
  expect((await ask(APPEAL_QUESTION)).text).toBe(NOT_FOUND_TEXT)
})

it("leads with the amendment that replaced a notification's figure", async () => {
  const principal = buildNotification(1, {
    title: 'Turnover limit for e-invoicing',
    text: 'A person whose turnover exceeds one hundred crore rupees shall issue an e-invoice.',
  })
  const amendment = buildNotification(2, {
    issuedOn: '2024-06-01',
    text: 'For the words “ten crore rupees”, the words “five crore rupees” shall be substituted.',
    links: [{ relation: 'amends', path: principal.path }],
  })
  const { ask } = await createLibrary(principal, amendment)
  const { text, citations } = await ask(
    'What is the turnover limit for e-invoicing?',
  )
  expect(citations.map(({ number }) => number)).toEqual([
    amendment.number,
    principal.number,
  ])
  expect(text).not.toContain('hundred crore')
})

it('does not quote a clause whose substitution the official text lacks', async () => {
  const { ask } = await createLibrary(
    buildStaleAppeals({ action: 'substituted' }),
  )
  expect((await ask(APPEAL_QUESTION)).text).not.toContain('three months')
})

it('cuts omitted words that the official text still prints', async () => {
  const { ask } = await createLibrary(
    buildStaleAppeals({ action: 'omitted', formerWording: 'of receiving it' }),
  )
  expect((await ask(APPEAL_QUESTION)).text).toContain('within three months ….')
})

it('says that the wording of a cited clause is out of date', async () => {
  const { ask } = await createLibrary(
    buildStaleAppeals({ action: 'substituted' }),
  )
  expect((await ask('What does section 107(1) say?')).statements[0].lead).toBe(
    'Wording out of date',
  )
})

it('says that a cited section is omitted', async () => {
  const { ask } = await createLibrary(
    buildSection(
      42,
      { amendmentNotes: [buildAmendmentNote({ action: 'omitted' })] },
      { isOmitted: true },
    ),
  )
  expect((await ask('What does section 42 say?')).statements[0].lead).toBe(
    'Omitted',
  )
})

it('quotes the holding of a case that is named', async () => {
  const { ask } = await createLibrary(REFUND_CASE)
  expect(
    (await ask('What did the High Court hold in Lotus Mills?')).text,
  ).toContain('wrongly denied')
})

it.each([
  'What did the High Court hold in Input Tax Refund Traders v. Union of India?',
  'What is the time limit to appeal under section 107Z?',
  'What is the time limit to appeal under section 107(9)?',
  'What is the time limit to appeal against an income tax order?',
  'What is the time limit to appeal against a traffic order?',
  'Will the next budget change the time limit to appeal against an order?',
  'Which pizza should I order?',
])('declines "%s"', async (question) => {
  const { ask } = await createLibrary(APPEALS, REFUND_CASE)
  expect(await ask(question)).toMatchObject({
    text: NOT_FOUND_TEXT,
    citations: [],
  })
})

it("leads with the rate whose threshold fits the asker's price", async () => {
  const leads = await askRate(
    'GST on knitwear costing Rs 3,000?',
    [['1.', '61', 'Knitwear of sale value not exceeding Rs. 2500 per piece']],
    [['1.', '61', 'Knitwear of sale value exceeding Rs. 2500 per piece']],
  )
  expect(leads).toEqual(['18% GST', '5% GST'])
})

it.each([
  [
    'answers for each of two products',
    'GST on tea and cement',
    ['5% GST', '18% GST'],
  ],
  [
    'declines an entry that names only the modifier',
    'GST on cement mixers',
    [],
  ],
  ['declines a day that is years ahead', 'GST on cement in 2035', []],
])('%s', async (_title, question, expected) => {
  const leads = await askRate(
    question,
    [['1.', '0902', 'Tea']],
    [['1.', '2523', 'Cement']],
  )
  expect(leads).toEqual(expected)
})

it('takes a due date from Deadlines, also for a follow-up', async () => {
  const { backend, ask } = await createLibrary(buildSection(39))
  await publishStandardCalendar(backend.dependencies)
  expect((await ask('When is GSTR-3B due?')).statements[0].lead).toBe(
    '20 Jan 2027',
  )
  expect((await ask('and GSTR-6?')).statements[0].lead).toBe('13 Jan 2027')
})
