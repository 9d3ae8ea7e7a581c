import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { DraftRepository, NewDraft } from './DraftRepository'
import { type LocalDraft, sortByRecency } from './localDraft'
import type { DraftsState } from './LocalDraftStore'

export const DraftRepositoryContext = createContext<DraftRepository | null>(null)

export function useDraftRepository(): DraftRepository {
  const repository = use(DraftRepositoryContext)
  if (!repository) throw new Error('useDraftRepository requires a DraftsProvider')
  return repository
}

/** Renders again only when the selection changes under shallow comparison. */
export function useDraftsState<Selection>(select: (state: DraftsState) => Selection): Selection {
  return useStore(useDraftRepository().store, useShallow(select))
}

/** The current user's drafts on this device, most recent first. */
export function useLocalDrafts(): LocalDraft[] {
  return useDraftsState(({ localDraftsById }) => sortByRecency(Object.values(localDraftsById)))
}

export function useLocalDraft(procedureId: string): LocalDraft | undefined {
  return useDraftsState(({ localDraftsById }) => localDraftsById[procedureId])
}

/** The returned function works offline and resolves to the new `procedureId`. */
export function useCreateDraft(): (newDraft: NewDraft) => Promise<string> {
  const repository = useDraftRepository()
  return (newDraft) => repository.createDraft(newDraft)
}
