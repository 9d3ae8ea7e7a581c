import { useSyncState } from '@/lib/sync/useSyncEngine'
import { useIsOnline } from '@/state/connectionStore'
import type { UploadEntry } from '@/state/syncStore'
import { listProcedureMediaKeys } from '@domain/procedures/draft'

import { useEditorState } from './editorStore'
import type { EditorSession } from './useEditorSession'

export type PublishBlocker = 'archived' | 'not_mapped' | 'offline' | 'uploading'

interface PublishBlockers {
  blockers: PublishBlocker[]
  /** The unsent files of the draft and of its equipment's map. */
  uploads: UploadEntry[]
  /** `uploads` plus the close-ups that are about to join them. */
  pendingFileCount: number
}

/** What stops a valid draft from being published now. The steps are read only while `isEnabled`. */
export function usePublishBlockers(session: EditorSession, isEnabled = true): PublishBlockers {
  const isOnline = useIsOnline()
  const mediaKeys = useEditorState(session.store, ({ draft }) =>
    isEnabled ? listProcedureMediaKeys(draft) : []
  )
  const uploads = useSyncState((state) =>
    state.uploads.filter(
      ({ ownerId, mediaKey }) => ownerId === session.equipment.id || mediaKeys.includes(mediaKey)
    )
  )
  const pendingFileCount = uploads.length + session.runningCaptureCount

  const blockers: PublishBlocker[] = []
  if (session.procedure?.status === 'archived') blockers.push('archived')
  if (session.map.data === null) blockers.push('not_mapped')
  if (!isOnline) blockers.push('offline')
  if (pendingFileCount > 0) blockers.push('uploading')
  return { blockers, uploads, pendingFileCount }
}
