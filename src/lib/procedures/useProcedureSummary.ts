import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { isLocalOnly } from '@/lib/procedures/drafts/localDraft'
import { useLocalDraft } from '@/lib/procedures/drafts/useDrafts'
import { useProcedureDocument } from '@/lib/procedures/drafts/useProcedureDocument'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import type { Procedure } from '@domain/procedures/types'

import {
  type ProcedureSummary,
  summarizeLocalDraft,
  summarizeProcedure,
  summarizePublishedVersion
} from './procedureSummary'
import { useCanSeeUnpublished } from './useCanSeeUnpublished'

interface SummaryOptions {
  /** Describes the published version also to users who can see the working draft. */
  isPublishedOnly?: boolean
}

/** Pass `listedProcedure` if a list has already read the document; no listener is started then. */
export function useProcedureSummary(
  procedureId: string,
  listedProcedure?: Procedure,
  { isPublishedOnly = false }: SummaryOptions = {}
): Loadable<ProcedureSummary> {
  const { t } = useTranslation('procedures')
  const { id: userId } = useCurrentUser()
  const isDraftShown = useCanSeeUnpublished() && !isPublishedOnly
  const localDraft = useLocalDraft(procedureId)
  const liveProcedure = useProcedureDocument(listedProcedure ? null : procedureId)
  const procedure: Loadable<Procedure> = listedProcedure
    ? { status: 'ready', data: listedProcedure }
    : liveProcedure

  // A new draft stays shown between its first save and the first snapshot of its document.
  const [newDraftId, setNewDraftId] = useState<string | null>(null)
  if (localDraft && isLocalOnly(localDraft) && newDraftId !== procedureId)
    setNewDraftId(procedureId)

  const summary: Loadable<ProcedureSummary> =
    !procedure.data && localDraft && newDraftId === procedureId
      ? { status: 'ready', data: summarizeLocalDraft(localDraft, userId) }
      : mapLoadable(procedure, (data) =>
          isDraftShown ? summarizeProcedure(data, localDraft) : summarizePublishedVersion(data)
        )
  return mapLoadable(summary, (data) => ({ ...data, title: data.title.trim() || t('untitled') }))
}
