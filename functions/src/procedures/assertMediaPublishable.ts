import { DomainError } from '@domain/common/errors'
import { isVideoTooLong, VIDEO_MAX_DURATION_SEC } from '@domain/media/limits'
import { isVideoKey } from '@domain/media/mediaKey'
import type { MediaDocument } from '@domain/media/types'
import { listProcedureMediaKeys } from '@domain/procedures/draft'
import type { ProcedureDraft } from '@domain/procedures/types'
import type { TransactionScope } from '@functions/common/documents'
import { readConfirmedUploads } from '@functions/media/readConfirmedUploads'

function assertVideoPublishable({ key, durationMs }: MediaDocument, order: number): void {
  if (durationMs === null) {
    const message = `key (${key}) has no measured duration`
    throw new DomainError('procedures.step_video_unreadable', message, { order })
  }
  if (isVideoTooLong(durationMs)) {
    throw new DomainError(
      'procedures.step_video_too_long',
      `durationMs (${durationMs}) of key (${key}) exceeds ${VIDEO_MAX_DURATION_SEC} s`,
      { order, limit: VIDEO_MAX_DURATION_SEC }
    )
  }
}

/** Throws unless every file of `draft` is uploaded, and every video is within the duration limit. */
export async function assertMediaPublishable(
  scope: TransactionScope,
  orgId: string,
  draft: ProcedureDraft
): Promise<void> {
  const mediaKeys = listProcedureMediaKeys(draft)
  const uploads = await readConfirmedUploads(scope, orgId, mediaKeys)
  const pendingCount = mediaKeys.length - uploads.length
  if (pendingCount > 0) {
    const message = `${pendingCount} of ${mediaKeys.length} media keys have no confirmed upload`
    throw new DomainError('procedures.uploads_pending', message, { pendingCount })
  }
  for (const video of uploads.filter(({ key }) => isVideoKey(key))) {
    const step = draft.steps.find((candidate) => candidate.mediaKeys.includes(video.key))
    if (step) assertVideoPublishable(video, step.order)
  }
}
