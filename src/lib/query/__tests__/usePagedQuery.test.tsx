import { act, renderHook } from '@testing-library/react-native'

import { listenToPages } from '@/lib/query/listenToPages'
import { usePagedQuery } from '@/lib/query/usePagedQuery'
import { QueryProvider } from '@/providers/QueryProvider'

jest.mock('@/lib/auth/useCurrentUser', () => ({ useCurrentUser: () => ({ roles: [] }) }))
jest.mock('@/lib/query/listenToPages', () => ({
  listenToPages: jest.fn(() => ({ loadNextPage: jest.fn(), unsubscribe: jest.fn() }))
}))
jest.mock('@/lib/query/organisationQuery', () => ({ createOrganisationQuery: jest.fn() }))
jest.mock('@/lib/sync/useSyncEngine', () => ({ useSyncEngine: () => ({}) }))
jest.mock('@/services/services', () => ({ useServices: () => ({}) }))

const DESCRIPTION = { collectionPath: 'messages' }
const FIRST_PAGE = { items: [{ id: 'newer' }], hasNextPage: true }
const ALL_PAGES = { items: [{ id: 'newer' }, { id: 'older' }], hasNextPage: false }

beforeEach(() => {
  jest.useFakeTimers()
  listenToPages.mockClear()
})

function renderTwoLists() {
  return renderHook(() => [usePagedQuery(DESCRIPTION), usePagedQuery(DESCRIPTION)], {
    wrapper: QueryProvider
  }).result
}

function reportPages(listIndex, pages) {
  const [, , observer] = listenToPages.mock.calls[listIndex]
  return act(async () => {
    observer.onData(pages)
    await jest.advanceTimersByTimeAsync(0)
  })
}

it('shows the cached pages until its own listener reports', async () => {
  const lists = renderTwoLists()

  await reportPages(0, FIRST_PAGE)

  expect(lists.current[1].data).toMatchObject(FIRST_PAGE)
})

it('keeps its pages when a list with the same description reports fewer', async () => {
  const lists = renderTwoLists()
  await reportPages(1, ALL_PAGES)

  await reportPages(0, FIRST_PAGE)

  expect(lists.current[1].data).toMatchObject(ALL_PAGES)
})

it.each([
  ['natural order for a single page', false, ['Line 2', 'Line 10']],
  ["the server's order while a page is missing", true, ['Line 10', 'Line 2']]
])('uses %s', async (_title, hasNextPage, expectedNames) => {
  const description = { collectionPath: 'sites', order: [['name', 'asc']] }
  const { result } = renderHook(() => usePagedQuery(description), { wrapper: QueryProvider })

  await reportPages(0, { items: [{ name: 'Line 10' }, { name: 'Line 2' }], hasNextPage })

  expect(result.current.data.items.map(({ name }) => name)).toEqual(expectedNames)
})
