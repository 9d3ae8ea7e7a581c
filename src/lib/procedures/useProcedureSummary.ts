import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { isLocalOnly } from '@/lib/procedures/drafts/localDraft'
import { useLocalDraft } from '@/lib/procedures/drafts/useDrafts'
import { type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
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
  const liveProcedure = useLiveDocument<Procedure>(
    'procedures',
    listedProcedure ? null : procedureId,
    { isPersisted: true }
  )
  const procedure: Loadable<Procedure> = listedProcedure
    ? { status: 'ready', data: listedProcedure }
    : liveProcedure

  const summary: Loadable<ProcedureSummary> =
    !procedure.data && localDraft && isLocalOnly(localDraft)
      ? { status: 'ready', data: summarizeLocalDraft(localDraft, userId) }
      : mapLoadable(procedure, (data) =>
          isDraftShown ? summarizeProcedure(data, localDraft) : summarizePublishedVersion(data)
        )
  return mapLoadable(summary, (data) => ({ ...data, title: data.title.trim() || t('untitled') }))
}
