import { act, renderHook } from '@testing-library/react-native'
import { useIsFocused } from 'expo-router'

import {
  AUTO_REFRESH_DELAY_MS,
  PRESS_BLOCK_MS,
  useStableRows
} from '@/lib/jobs/board/useStableRows'

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }))

/** Each character of `jobIds` is one job, and jobs sort alphabetically. */
function createPages(jobIds, { hasNextPage = false, note = '' } = {}) {
  const items = [...jobIds].map((id) => ({ id, priorityRank: 2, dueSortAt: 0, createdAt: 0, note }))
  return { items, hasNextPage }
}

function renderRows(jobIds, options) {
  const { result, rerender } = renderHook(({ queryId, pages }) => useStableRows(queryId, pages), {
    initialProps: { queryId: 'all', pages: createPages(jobIds, options) }
  })
  return {
    result,
    receiveJobs: (nextJobIds, { queryId = 'all', ...nextOptions } = {}) =>
      rerender({ queryId, pages: createPages(nextJobIds, nextOptions) }),
    /** The ids in row order, with `_` for a gap. */
    getLayout: () => result.current.rows.map((row) => (row.isOpen ? row.id : '_')).join('')
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(useIsFocused).mockReturnValue(true)
})

describe('while the user looks at the board', () => {
  it.each([
    ['leaves a gap for a taken job', 'abc', 'ac', 'a_c'],
    ['omits a new job that sorts first', 'bc', 'abc', 'bc'],
    ['omits a new job that sorts between rows', 'ac', 'abc', 'ac'],
    ['appends a new job that sorts last', 'ab', 'abc', 'abc'],
    ['never puts a new job in the gap of a taken job', 'ab', 'ac', 'a_c'],
    ['keeps the position of a job whose priority changed', 'abc', 'cab', 'abc']
  ])('%s', (_title, jobIds, nextJobIds, expectedLayout) => {
    const { receiveJobs, getLayout } = renderRows(jobIds)

    receiveJobs(nextJobIds)

    expect(getLayout()).toBe(expectedLayout)
  })

  it('keeps a job that a new job pushed off the loaded page', () => {
    const { receiveJobs, getLayout } = renderRows('bcd', { hasNextPage: true })

    receiveJobs('abc', { hasNextPage: true })

    expect(getLayout()).toBe('bcd')
  })

  it('shows the edited fields of a job', () => {
    const { receiveJobs, result } = renderRows('a')

    receiveJobs('a', { note: 'Bring a torch.' })

    expect(result.current.rows[0].job.note).toBe('Bring a torch.')
  })

  it('counts the omitted jobs', () => {
    const { receiveJobs, result } = renderRows('c')

    receiveJobs('abcd')

    expect(result.current).toMatchObject({ newJobCount: 2, isOutdated: true })
  })

  it('is not outdated by the next page', () => {
    const { receiveJobs, result } = renderRows('ab', { hasNextPage: true })

    receiveJobs('abcd')

    expect(result.current.isOutdated).toBe(false)
  })

  it('keeps a gap for as long as an open row remains', () => {
    const { receiveJobs, getLayout } = renderRows('ab')
    receiveJobs('b')

    act(() => jest.runAllTimers())

    expect(getLayout()).toBe('_b')
  })
})

describe('the rows return to the live order', () => {
  it('on refreshRows', () => {
    const { receiveJobs, getLayout, result } = renderRows('bcd')
    receiveJobs('abd')

    act(() => result.current.refreshRows())

    expect(getLayout()).toBe('abd')
  })

  it('with a new queryId', () => {
    const { receiveJobs, getLayout } = renderRows('bcd')

    receiveJobs('ad', { queryId: 'urgent' })

    expect(getLayout()).toBe('ad')
  })

  it('while the screen is out of focus', () => {
    jest.mocked(useIsFocused).mockReturnValue(false)
    const { receiveJobs, getLayout } = renderRows('bcd')

    receiveJobs('ad')

    expect(getLayout()).toBe('ad')
  })

  it('after AUTO_REFRESH_DELAY_MS if only gaps remain', () => {
    const { receiveJobs, getLayout } = renderRows('a')
    receiveJobs('')
    expect(getLayout()).toBe('_')

    act(() => jest.advanceTimersByTime(AUTO_REFRESH_DELAY_MS))

    expect(getLayout()).toBe('')
  })
})

it('blocks presses for PRESS_BLOCK_MS after a refresh', () => {
  const { result } = renderRows('a')

  act(() => result.current.refreshRows())
  expect(result.current.isPressBlocked).toBe(true)

  act(() => jest.advanceTimersByTime(PRESS_BLOCK_MS))
  expect(result.current.isPressBlocked).toBe(false)
})
