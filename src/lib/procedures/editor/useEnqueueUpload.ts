import { useSyncEngine } from '@/lib/sync/useSyncEngine'

import type { EditorStore } from './editorStore'

/** The returned function queues an imported file as belonging to the draft in `store`. */
export function useEnqueueUpload(store: EditorStore): (mediaKey: string) => Promise<void> {
  const { uploadQueue } = useSyncEngine()
  return (mediaKey) => {
    const { procedureId, draft } = store.getState()
    return uploadQueue.enqueueUpload({ mediaKey, ownerId: procedureId, title: draft.title })
  }
}
