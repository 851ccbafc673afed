import { readFile } from 'node:fs/promises'
import {
  formatDate,
  getIndianDate,
  shiftDate,
} from '@kardhara/core/format/dates.ts'
import { publishStandardCalendar } from '#/features/deadlines/deadline-service.ts'
import { expect, openPage, test } from '../support/browser-test.ts'
import { signIn } from '../support/sign-in.ts'

const getDateIn = (dayCount) => shiftDate(getIndianDate(new Date()), dayCount)

const WAIVER = {
  form: 'SPL-02',
  period: 'FY 2019-20',
  title: 'Application for a waiver',
  originalDueOn: getDateIn(10),
  appliesTo: 'Applicants for a waiver',
  source: 'Section 128A',
}

const getField = (page, label) => page.getByLabel(label, { exact: true })
const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true })
const getRows = (page, text) =>
  page.getByRole('listitem').filter({ hasText: text })

test('a reader narrows the deadlines to their own case and adds them to a calendar', async ({
  page,
  backend,
}) => {
  await publishStandardCalendar(backend.dependencies)
  await openPage(page, '/deadlines')
  await expect(getRows(page, 'GSTR-3B').first()).toBeVisible()

  await getButton(page, 'Composition').click()
  await expect(getRows(page, 'CMP-08').first()).toBeVisible()
  await expect(getRows(page, 'GSTR-3B')).toHaveCount(0)

  const download = page.waitForEvent('download')
  await getButton(page, 'Add to calendar').click()
  const calendar = await readFile(await (await download).path(), 'utf8')
  expect(new Set(calendar.match(/(?<=SUMMARY:)\S+/g))).toEqual(
    new Set(['CMP-08', 'GSTR-4']),
  )
})

test('an editor adds a deadline and extends it for four districts', async ({
  page,
  backend,
}) => {
  await signIn(page, backend, { isEditor: true, path: '/editor/deadlines' })
  await page.getByText('New deadline').click()
  await getField(page, 'Form').fill(WAIVER.form)
  await getField(page, 'Period').fill(WAIVER.period)
  await getField(page, 'Title').fill(WAIVER.title)
  await getField(page, 'Due date').fill(WAIVER.originalDueOn)
  await getField(page, 'Who files').fill(WAIVER.appliesTo)
  await getField(page, 'Legal source').fill(WAIVER.source)
  await getButton(page, 'Save').click()

  await page.getByRole('link', { name: WAIVER.form }).click()
  await getButton(page, 'Extend').click()
  await getField(page, 'New due date').fill(getDateIn(20))
  await getField(page, 'Notification').fill('Notification 5/2027-Central Tax')
  await getField(page, 'Whom it covers').fill('Four coastal districts')
  await getButton(page, 'Publish extension').click()
  await expect(getButton(page, 'Remove extension')).toBeVisible()

  await openPage(page, '/deadlines')
  const row = getRows(page, WAIVER.form)
  await expect(row).toContainText('In 10 days')
  await expect(row).toContainText(
    `Extended to ${formatDate(getDateIn(20))} only for: Four coastal districts`,
  )
  await expect(row).toContainText('Notification 5/2027-Central Tax')
})
