import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { renderApp } from '@/test/render-app.tsx'

const id = '0b8f6a52-6f0c-4a57-9d55-3f4f5f6a7b01'
const author = { id, displayName: 'Author' }
const createdAt = '2026-01-05T06:00:00.000Z'

const handlers = {
  'discussions.replies': () => ({ items: [], totalCount: 0, nextPage: null }),
  'discussions.get': () => ({
    id,
    title: 'Filing frequency',
    replyCount: 0,
    post: {
      discussionId: id,
      replyId: null,
      author,
      createdAt,
      segments: [{ text: 'Which suits a shop?' }],
    },
    poll: {
      question: 'How often?',
      selectedOptionId: null,
      options: [
        { id: 'monthly', label: 'Monthly', voteCount: 1 },
        { id: 'quarterly', label: 'Quarterly', voteCount: 3 },
      ],
    },
  }),
}

test("a poll shows each option's share of the votes", async () => {
  renderApp(`/discussions/${id}`, { handlers })
  expect(
    await screen.findByRole('radio', { name: /Quarterly/ }),
  ).toHaveTextContent('Quarterly75%3 votes')
})

test('a guest who votes is asked to sign in', async () => {
  const app = renderApp(`/discussions/${id}`, { handlers })
  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }))
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'))
  expect(app.getSearchParams()).toEqual({ next: `/discussions/${id}` })
})
