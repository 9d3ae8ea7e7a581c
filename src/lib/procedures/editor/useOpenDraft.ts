import { useLayoutEffect, useState } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useDraftRepository, useDraftsState } from '@/lib/procedures/drafts/useDrafts'
import { useFollowServer } from '@/lib/procedures/drafts/useFollowServer'
import { useProcedureDocument } from '@/lib/procedures/drafts/useProcedureDocument'
import type { Loadable } from '@/lib/query/loadable'
import { useIsOnline } from '@/state/connectionStore'
import type { Procedure } from '@domain/procedures/types'

import { connectEditorStore } from './connectEditorStore'
import { createEditorStore, type EditorStore } from './editorStore'

export interface OpenDraft {
  store: EditorStore
  equipmentId: string
  /** Undefined until the server has the draft. */
  procedure: Procedure | undefined
}

/**
 * Opens the device's copy of a draft, which is downloaded first if there is none. The data is null
 * if the procedure has another author.
 */
export function useOpenDraft(initialProcedureId: string): Loadable<OpenDraft | null> {
  const repository = useDraftRepository()
  const user = useCurrentUser()
  const isOnline = useIsOnline()
  const [procedureId, setProcedureId] = useState(initialProcedureId)
  const [editor, setEditor] = useState<Omit<OpenDraft, 'procedure'> | null>(null)
  const procedure = useProcedureDocument(procedureId)
  const download = useFollowServer(procedure.data)
  const { isLoaded, hasLocalDraft } = useDraftsState((state) => ({
    isLoaded: state.isLoaded,
    hasLocalDraft: (editor?.store.getState().procedureId ?? procedureId) in state.localDraftsById
  }))

  if (!editor && hasLocalDraft) {
    const { equipmentId, draft, input } = repository.requireLocalDraft(procedureId)
    setEditor({ equipmentId, store: createEditorStore(procedureId, draft, input) })
  }

  const store = editor?.store
  useLayoutEffect(() => store && connectEditorStore(store, repository), [store, repository])
  useLayoutEffect(() => store?.subscribe((state) => setProcedureId(state.procedureId)), [store])

  if (editor && hasLocalDraft)
    return { status: 'ready', data: { ...editor, procedure: procedure.data } }
  if (!isLoaded) return { status: 'loading' }
  if (procedure.status !== 'ready') return procedure
  if (procedure.data.authorId !== user.id) return { status: 'ready', data: null }
  if (!isOnline) return { status: 'offline' }
  if (!download.error) return { status: 'loading' }
  return { status: 'error', error: download.error, retry: () => void download.refetch() }
}
