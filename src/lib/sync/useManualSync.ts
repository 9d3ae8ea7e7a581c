import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { showError } from '@/lib/feedback/toast'
import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { DomainError } from '@domain/common/errors'

import type { SyncEngine } from './syncEngine'
import { useSyncEngine } from './useSyncEngine'

async function sendUnsentWork({
  connection,
  outbox,
  uploadQueue,
  store
}: SyncEngine): Promise<void> {
  uploadQueue.retryUploads(store.getState().uploads.filter(hasUploadFailed))
  if (!(await connection.checkConnection())) {
    throw new DomainError('common.unreachable', 'The heartbeat was not acknowledged')
  }
  const streamIds = new Set(store.getState().outboxEntries.map(({ streamId }) => streamId))
  await Promise.all([...streamIds].map((streamId) => outbox.flushStream(streamId)))
}

/** "Sync now": retries every failed upload and sends the outbox without its retry delays. */
export function useManualSync(): UseMutationResult<void, unknown, void> {
  const engine = useSyncEngine()
  return useMutation({ mutationFn: () => sendUnsentWork(engine), onError: showError })
}
