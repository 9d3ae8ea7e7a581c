import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { appendDictatedNote } from '@/lib/procedures/editor/appendDictatedNote'
import { selectStepCount, useEditorState } from '@/lib/procedures/editor/editorStore'
import { ensureSelectedStepId } from '@/lib/procedures/editor/ensureSelectedStepId'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import type { StepMediaSource } from '@/lib/procedures/editor/useMediaActions'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'
import { listNearbyOrders } from '@/lib/voice/commandGroups'
import type { StoredDictationPrompt } from '@/lib/voice/useDictationDraft'
import type { CommandAction, CommandTable, VoiceScope } from '@/lib/voice/voiceScope'
import { canRedo, canUndo } from '@domain/procedures/editor/history'
import type { StepChanges } from '@domain/procedures/editor/types'

import { usePublishPrompt } from './usePublishPrompt'

interface DictationTarget {
  type: 'dictateTitle' | 'dictateNote'
  stepId: string
  order: number
}

/** The editor's commands, for the touch view and the head-mounted view alike. */
export function useEditorVoiceScope(session: EditorSession): VoiceScope {
  const { t } = useTranslation(['voice', 'editor', 'spatial'])
  const { store, arSession, dispatch } = session
  const { stepId, order, isAnchorConfirmed } = useSelectedAnchor(store)
  const stepCount = useEditorState(store, selectStepCount)
  const isUndoable = useEditorState(store, canUndo)
  const isRedoable = useEditorState(store, canRedo)
  const [dictationTarget, setDictationTarget] = useState<DictationTarget | null>(null)
  const publishing = usePublishPrompt(session)

  function startDictation(type: DictationTarget['type']): void {
    setDictationTarget({ type, stepId: ensureSelectedStepId(store), order })
  }

  function createDictationPrompt(target: DictationTarget): StoredDictationPrompt {
    return {
      type: 'dictation',
      draftId: `dictation/${store.getState().procedureId}/${target.type}/${target.stepId}`,
      title: t(`editor.${target.type}`, { order: target.order }),
      hint: t(`editor.${target.type}Hint`),
      submitText(text) {
        if (target.type === 'dictateNote') appendDictatedNote(store, target.stepId, text)
        else store.applyCommand({ type: target.type, stepId: target.stepId, text })
        setDictationTarget(null)
      },
      cancelPrompt: () => setDictationTarget(null)
    }
  }

  function createEditAction(changes: StepChanges): CommandAction {
    return {
      runCommand: () => dispatch({ type: 'editStep', stepId: ensureSelectedStepId(store), changes })
    }
  }

  async function attachMedia(source: StepMediaSource): Promise<boolean> {
    const isAttached = await session.attachMedia(source)
    if (isAttached) showToast({ message: t('editor.mediaAdded', { order }) })
    return isAttached
  }

  function deleteStep(): void {
    store.applyCommand({ type: 'deleteStep', stepId: ensureSelectedStepId(store) })
    const message = t('editor:form.deleted', { order })
    showToast({ type: 'info', message, description: t('editor.undoAdvice') })
  }

  function getPlacementAdvice(): string | undefined {
    if (session.sceneSource === 'map') return t('editor:scene.tapToPlace', { order })
    return arSession.isAligned ? undefined : t('spatial:pointAtTag')
  }

  const commands: CommandTable = {
    placeAnchor: {
      runCommand: () => session.placeInCamera(),
      disabledReason: getPlacementAdvice()
    },
    placeAtTag: { runCommand: session.placeAtTag },
    confirmAnchor:
      stepId && !isAnchorConfirmed
        ? { runCommand: () => dispatch({ type: 'confirmAnchor', stepId }) }
        : undefined,
    recordTitle: { runCommand: () => startDictation('dictateTitle') },
    recordNote: { runCommand: () => startDictation('dictateNote') },
    takePhoto: { runCommand: () => attachMedia(arSession.isAligned ? 'liveView' : 'takePhoto') },
    recordVideo: { runCommand: () => attachMedia('recordVideo') },
    nextStep: { runCommand: () => dispatch({ type: 'nextStep', newStepId: randomUUID() }) },
    previousStep: {
      runCommand: () => dispatch({ type: 'previousStep' }),
      disabledReason: order === 1 ? t('refusal.firstStep') : undefined
    },
    goToStep: {
      runCommand: (targetOrder) => dispatch({ type: 'goToStep', order: targetOrder }),
      labeledArguments: listNearbyOrders(order, stepCount)
    },
    deleteStep: {
      runCommand: deleteStep,
      disabledReason: stepId ? undefined : t('editor:list.emptyTitle')
    },
    undo: {
      runCommand: () => dispatch({ type: 'undo' }),
      disabledReason: isUndoable ? undefined : t('refusal.nothingToUndo')
    },
    redo: {
      runCommand: () => dispatch({ type: 'redo' }),
      disabledReason: isRedoable ? undefined : t('refusal.nothingToRedo')
    },
    'setWarning.none': createEditAction({ warning: 'none' }),
    'setWarning.caution': createEditAction({ warning: 'caution' }),
    'setWarning.danger': createEditAction({ warning: 'danger' }),
    'setEvidence.none': createEditAction({ evidenceRequired: 'none' }),
    'setEvidence.photo': createEditAction({ evidenceRequired: 'photo' }),
    'setEvidence.video': createEditAction({ evidenceRequired: 'video' }),
    'setEvidence.note': createEditAction({ evidenceRequired: 'note' }),
    realign: arSession.isAligned ? { runCommand: arSession.realign } : undefined,
    saveDraft: { runCommand: session.saveDraft },
    publish: { runCommand: publishing.requestPublish }
  }

  return {
    commands,
    prompt: dictationTarget ? createDictationPrompt(dictationTarget) : publishing.prompt,
    isPaused: session.isAttachingMedia
  }
}
