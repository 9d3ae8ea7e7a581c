import type { OutboxEntry, SyncState } from '@/state/syncStore'
import type { ErrorCode } from '@domain/common/errors'

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'common.storage_failed',
  'common.unauthenticated',
  'common.unexpected',
  'common.unreachable'
]

/** True if the server refuses `entry` and a retry cannot help. The server logs every job event. */
export function isEntryDiscardable(
  { streamErrorCodes, uploads }: SyncState,
  { kind, streamId }: OutboxEntry
): boolean {
  const errorCode = streamErrorCodes[streamId]
  if (kind === 'jobEvent' || !errorCode || TRANSIENT_ERROR_CODES.includes(errorCode)) return false
  return (
    errorCode !== 'spatial.uploads_pending' || uploads.every(({ ownerId }) => ownerId !== streamId)
  )
}
