import { expect, test } from '../support/browser-test.ts'
import { postDiscussion } from '../support/discussion-builders.ts'
import { signIn } from '../support/sign-in.ts'
import { signInMember } from '../support/test-accounts.ts'

test('check 10: a changed vote counts once, for the latest option', async ({
  page,
  backend,
}) => {
  const poll = {
    question: 'How often do you file?',
    options: ['Monthly', 'Quarterly'],
  }
  const { discussionId } = await postDiscussion(await signInMember(backend), {
    poll,
  })
  await signIn(page, backend, { path: `/discussions/${discussionId}` })
  const monthly = page.getByRole('radio', { name: 'Monthly' })
  const quarterly = page.getByRole('radio', { name: 'Quarterly' })
  const readCounts = async () =>
    (
      await backend.createCaller().discussions.get({ discussionId })
    ).poll.options.map((option) => option.voteCount)

  await monthly.click()
  await expect.poll(readCounts).toEqual([1, 0])
  await quarterly.click()
  await expect.poll(readCounts).toEqual([0, 1])

  await page.reload()
  await expect(quarterly).toBeChecked()
  await expect(quarterly).toContainText('100%')
  await expect(monthly).toContainText('0 votes')
  await expect(page.getByText('1 vote in all')).toBeVisible()
})
