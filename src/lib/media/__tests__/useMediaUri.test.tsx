import { act, renderHook, waitFor } from '@testing-library/react-native'

import { isUploadPending, useMediaUri } from '@/lib/media/useMediaUri'
import { listenToRequiredDocument } from '@/lib/query/listeners'
import { QueryProvider } from '@/providers/QueryProvider'
import { DomainError } from '@domain/common/errors'

const mockEngine = { mediaCache: { getFileUri: jest.fn() } }

jest.mock('@/lib/auth/useCurrentUser', () => ({ useCurrentUser: () => ({ roles: [] }) }))
jest.mock('@/lib/query/documents', () => ({ getDocument: jest.fn() }))
jest.mock('@/lib/query/listeners', () => ({ listenToRequiredDocument: jest.fn() }))
jest.mock('@/lib/sync/useSyncEngine', () => ({ useSyncEngine: () => mockEngine }))
jest.mock('@/services/services', () => ({ useServices: () => ({}) }))

it('loads a pending file once its upload is confirmed', async () => {
  mockEngine.mediaCache.getFileUri
    .mockRejectedValueOnce(new DomainError('media.upload_pending', 'Not confirmed'))
    .mockResolvedValue('file://photo')
  const { result } = renderHook(() => useMediaUri('org-1/ana/evidence/photo.jpg'), {
    wrapper: QueryProvider
  })
  await waitFor(() => expect(isUploadPending(result.current)).toBe(true))
  const [, observer] = listenToRequiredDocument.mock.lastCall
  act(() => observer.onError(new DomainError('common.not_found', 'No media document')))

  await act(async () => observer.onData({ sizeBytes: 1 }))

  await waitFor(() => expect(result.current.data).toBe('file://photo'))
})
