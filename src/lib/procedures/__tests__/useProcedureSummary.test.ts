import { renderHook } from '@testing-library/react-native'

import { useDraftsState, useLocalDraft } from '@/lib/procedures/drafts/useDrafts'
import { useLiveDocument } from '@/lib/query/useLiveDocument'

import { useProcedureSummary } from '../useProcedureSummary'

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }))
jest.mock('@/lib/auth/useCurrentUser', () => ({ useCurrentUser: () => ({ id: 'author' }) }))
jest.mock('@/lib/procedures/drafts/useDrafts')
jest.mock('@/lib/query/useLiveDocument', () => ({ useLiveDocument: jest.fn() }))
jest.mock('../useCanSeeUnpublished', () => ({ useCanSeeUnpublished: () => true }))

function setLocalDraft({ baseRevision }) {
  const localDraft = { procedureId: 'p1', baseRevision, draft: { title: 'Isolate', steps: [] } }
  useLocalDraft.mockReturnValue(localDraft)
  useDraftsState.mockImplementation((select) => select({ localDraftsById: { p1: localDraft } }))
}

beforeEach(() => useLiveDocument.mockReturnValue({ status: 'loading' }))

it('does not listen to a draft that the server does not have yet', () => {
  setLocalDraft({ baseRevision: 0 })

  renderHook(() => useProcedureSummary('p1'))

  expect(useLiveDocument).toHaveBeenLastCalledWith('procedures', null, expect.anything())
})

it('keeps showing a new draft between its first save and its first snapshot', () => {
  setLocalDraft({ baseRevision: 0 })
  const { result, rerender } = renderHook(() => useProcedureSummary('p1'))

  setLocalDraft({ baseRevision: 1 })
  rerender()

  expect(result.current).toMatchObject({ status: 'ready', data: { title: 'Isolate' } })
})

it('waits for the document of a procedure that was already on the server', () => {
  setLocalDraft({ baseRevision: 3 })

  const { result } = renderHook(() => useProcedureSummary('p1'))

  expect(result.current).toEqual({ status: 'loading' })
})
