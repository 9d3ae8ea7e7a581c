import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { hasUnsyncedChanges } from '@/lib/procedures/drafts/localDraft'
import { useLocalDrafts } from '@/lib/procedures/drafts/useDrafts'
import { describeAuthoredProcedures } from '@/lib/procedures/procedureFilters'
import {
  type ProcedureSummary,
  summarizeLocalDraft,
  summarizeProcedure
} from '@/lib/procedures/procedureSummary'
import type { Loadable } from '@/lib/query/loadable'
import { usePagedQuery } from '@/lib/query/usePagedQuery'

interface OwnProcedures {
  summaries: ProcedureSummary[]
  loadNextPage?(): void
}

/** The user's procedures that are not archived, after those that only this device has. */
export function useOwnProcedures(): Loadable<OwnProcedures> {
  const { id: userId } = useCurrentUser()
  const localDrafts = useLocalDrafts()
  const pages = usePagedQuery(describeAuthoredProcedures(userId), { isPersisted: true })
  const procedures = pages.data?.items ?? []
  const unlistedDrafts = localDrafts
    .filter(hasUnsyncedChanges)
    .filter(({ procedureId }) => !procedures.some(({ id }) => id === procedureId))
  if (pages.status !== 'ready' && localDrafts.length === 0) return pages

  const summaries = [
    ...(pages.data ? unlistedDrafts : localDrafts).map((draft) =>
      summarizeLocalDraft(draft, userId)
    ),
    ...procedures
      .filter(({ status }) => status !== 'archived')
      .map((procedure) =>
        summarizeProcedure(
          procedure,
          localDrafts.find(({ procedureId }) => procedureId === procedure.id)
        )
      )
  ]
  return { status: 'ready', data: { summaries, loadNextPage: pages.data?.loadNextPage } }
}
