import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { hasUploadFailed } from '@/lib/media/UploadQueue'
import { useDraftRepository } from '@/lib/procedures/drafts/useDrafts'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import { reportUnchangedDraft } from '@/lib/procedures/editor/reportUnchangedDraft'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { type PublishBlocker, usePublishBlockers } from '@/lib/procedures/editor/usePublishBlockers'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { StoredDictationPrompt } from '@/lib/voice/useDictationDraft'
import type { Paragraph, VoicePrompt } from '@/lib/voice/voiceScope'
import type { PublishProblem } from '@domain/procedures/findPublishProblems'

interface PublishRequest {
  /** Fixed on opening, because the listener reports the new version before the prompt closes. */
  version: number
  problems: PublishProblem[]
  isDictating: boolean
}

interface PublishPrompt {
  prompt: VoicePrompt | null
  requestPublish(): boolean
}

/** Asks for confirmation before publishing, or explains what prevents it. */
export function usePublishPrompt(session: EditorSession): PublishPrompt {
  const { t } = useTranslation(['voice', 'editor', 'errors', 'media'])
  const repository = useDraftRepository()
  const { uploadQueue } = useSyncEngine()
  const [request, setRequest] = useState<PublishRequest | null>(null)
  const [isPublishing, setIsPublishing] = useState(false)
  const { blockers, uploads, pendingFileCount } = usePublishBlockers(session, request !== null)
  const failedUploads = uploads.filter(hasUploadFailed)
  const { store, procedure } = session
  const changeNote = useEditorState(store, ({ sheetTexts }) => sheetTexts.changeNote ?? '')
  const closePrompt = (): void => setRequest(null)

  function requestPublish(): boolean {
    if (reportUnchangedDraft(session, repository)) return false
    const problems = store.validateDraft()
    const version = (procedure?.version ?? 0) + 1
    setRequest({ version, problems, isDictating: false })
    return problems.length === 0
  }

  async function publishDraft(): Promise<void> {
    setIsPublishing(true)
    await session.publishDraft(changeNote).finally(() => setIsPublishing(false))
    closePrompt()
  }

  function describeBlocker(blocker: PublishBlocker): string {
    if (blocker === 'archived') return t('errors:procedures.archived')
    if (blocker === 'not_mapped') return t('errors:procedures.equipment_not_mapped')
    if (blocker === 'offline') return t('editor:publish.offline')
    if (failedUploads.length > 0) return t('publish.notUploaded', { count: failedUploads.length })
    return t('editor:publish.uploading', { count: pendingFileCount })
  }

  function createProblemsPrompt(problems: PublishProblem[]): VoicePrompt {
    const orders = problems.flatMap(({ stepId, params }) => (stepId ? Number(params.order) : []))
    function goToStep(order: number): void {
      store.applyCommand({ type: 'goToStep', order })
      closePrompt()
    }
    return {
      type: 'question',
      title: t('publish.blocked'),
      paragraphs: problems.map(({ code, params }) => ({
        text: t(code, { ns: 'errors', replace: params })
      })),
      commands: { goToStep: { runCommand: goToStep, labeledArguments: [...new Set(orders)] } },
      cancelPrompt: closePrompt
    }
  }

  function createConfirmationPrompt(openRequest: PublishRequest): VoicePrompt {
    const { version } = openRequest
    const { title, steps } = store.getState().draft
    const reasons = isPublishing ? [t('publish.running')] : blockers.map(describeBlocker)
    const retry = { runCommand: () => void uploadQueue.retryUploads(failedUploads) }
    return {
      type: 'question',
      title: t('publish.title', { version }),
      paragraphs: [
        { text: t('publish.subject', { title, count: steps.length }), variant: 'title' },
        ...reasons.map((text): Paragraph => ({ text, variant: 'strong', color: 'caution' })),
        { text: t(version === 1 ? 'editor:publish.firstMessage' : 'editor:publish.message') },
        {
          text: changeNote ? t('publish.note', { changeNote }) : t('publish.noteAdvice'),
          color: 'foreground-muted'
        }
      ],
      commands: {
        confirm: { runCommand: publishDraft, disabledReason: reasons[0] },
        recordNote: { runCommand: () => setRequest({ ...openRequest, isDictating: true }) },
        retry: failedUploads.length > 0 ? retry : undefined
      },
      cancelPrompt: closePrompt
    }
  }

  function createPrompt(openRequest: PublishRequest): VoicePrompt | StoredDictationPrompt {
    if (openRequest.problems.length > 0) return createProblemsPrompt(openRequest.problems)
    if (!openRequest.isDictating) return createConfirmationPrompt(openRequest)
    return {
      type: 'dictation',
      draftId: `dictation/${store.getState().procedureId}/changeNote`,
      title: t('publish.noteTitle'),
      hint: t('editor:publish.changeNotePlaceholder'),
      submitText(text) {
        store.setSheetTexts({ changeNote: text })
        setRequest({ ...openRequest, isDictating: false })
      },
      cancelPrompt: () => setRequest({ ...openRequest, isDictating: false })
    }
  }

  return { prompt: request && createPrompt(request), requestPublish }
}
