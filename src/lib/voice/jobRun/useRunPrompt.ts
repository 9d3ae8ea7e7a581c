import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useInputDraft } from '@/lib/jobs/offline/useInputDraft'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { findInterruptedInput } from '@/lib/jobs/run/findInterruptedInput'
import {
  formatReading,
  formatReadingLimits,
  formatReadingValue
} from '@/lib/jobs/run/formatReading'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import type { InputDraft } from '@/lib/sync/inputDraft'
import { createReviewedDictation } from '@/lib/voice/createReviewedDictation'
import type { CommandAction, QuestionPrompt, VoicePrompt } from '@/lib/voice/voiceScope'
import { useIsOnline } from '@/state/connectionStore'
import type { ReadingRequirement } from '@domain/procedures/types'
import { parseSpokenReading } from '@domain/voice/parseSpokenReading'

import { describeReadingLimits } from './describeReadingLimits'

type TextPromptType = 'note' | 'skip' | 'reopen' | 'problem'
type RunPromptType = TextPromptType | 'reading' | 'danger'
type Review = Pick<QuestionPrompt, 'paragraphs' | 'commands'>

interface PromptState {
  type: RunPromptType
  stepId: string
}

interface RunPrompt {
  prompt: VoicePrompt | null
  openPrompt(type: RunPromptType): void
}

/** Reopens an unsent input of the shown step, unless a sheet is open. */
function getInitialState({ step, dialog }: JobRun, drafts: InputDraft[]): PromptState | null {
  const interruptedInput = findInterruptedInput(drafts.filter(({ stepId }) => stepId === step.id))
  if (!interruptedInput || interruptedInput.kind === 'handOff' || dialog !== null) return null
  return { type: interruptedInput.kind, stepId: step.id }
}

/**
 * The dictations and confirmations of Job run. A job's record is permanent, so each dictation is
 * shown for confirmation. `blockerText` says why the shown step cannot be completed.
 */
export function useRunPrompt(run: JobRun, blockerText: string | undefined): RunPrompt {
  const { t, i18n } = useTranslation(['voice', 'jobRun'])
  const isOnline = useIsOnline()
  const { inputDrafts } = useJobsEngine()
  const { jobId } = run.work.state
  const [state, setState] = useState(() => getInitialState(run, inputDrafts.listDrafts(jobId)))
  const { step, order } = run
  const dictationKind = state && state.type !== 'danger' ? state.type : null
  const input = useInputDraft({ jobId, kind: dictationKind ?? 'note', stepId: step.id })
  // An answer must never apply to another step than the one that was asked about.
  if (state && state.stepId !== step.id) setState(null)

  function closePrompt(): void {
    if (dictationKind) input.removeDraft()
    setState(null)
  }

  function createConfirmAction(record: () => Promise<void>): CommandAction {
    return { runCommand: () => record().then(closePrompt) }
  }

  function reviewReading(text: string, requirement: ReadingRequirement): Review {
    const value = parseSpokenReading(text, requirement.unit, i18n.language)
    if (value === null) {
      return {
        paragraphs: [
          { text: t('quote', { text }), variant: 'title' },
          { text: t('run.notANumber'), color: 'caution' }
        ],
        commands: {}
      }
    }
    return {
      paragraphs: [
        { text: formatReading(value, requirement.unit), variant: 'display' },
        ...describeReadingLimits(requirement, value)
      ],
      commands: { confirm: createConfirmAction(() => run.recordReading(formatReadingValue(value))) }
    }
  }

  function reviewProblem(text: string): Review {
    const { mediaKey } = input.draft
    return {
      paragraphs: [
        { text: t('quote', { text }), variant: 'title' },
        { text: mediaKey ? t('run.photoAttached') : '', variant: 'strong', color: 'success' },
        { text: t(isOnline ? 'jobRun:problem.hint' : 'jobRun:problem.offlineHint') }
      ],
      commands: {
        confirm: createConfirmAction(() => run.reportProblem(text, mediaKey)),
        takePhoto: { runCommand: () => input.attachPhoto(run.takePhoto) }
      }
    }
  }

  function reviewText(text: string, type: Exclude<TextPromptType, 'problem'>): Review {
    const recordText = { note: run.addNote, skip: run.skipStep, reopen: run.reopenStep }[type]
    return {
      paragraphs: [
        { text: t('quote', { text }), variant: 'title' },
        { text: t(`jobRun:${type}.hint`), color: 'foreground-muted' }
      ],
      commands: { confirm: createConfirmAction(() => recordText(text)) }
    }
  }

  function createDangerPrompt(): VoicePrompt {
    return {
      type: 'question',
      isDanger: true,
      title: t('run.dangerTitle', { order }),
      paragraphs: [{ text: step.title, variant: 'title' }, { text: t('run.dangerAdvice') }],
      commands: {
        confirm: { ...createConfirmAction(run.completeStep), disabledReason: blockerText }
      },
      cancelPrompt: closePrompt
    }
  }

  function createPrompt({ type }: PromptState): VoicePrompt | null {
    if (type === 'danger') return createDangerPrompt()
    const draftId = `dictation/${jobId}/${type}/${step.id}`
    const text = input.draft.text || null
    const setText = (nextText: string | null): void => input.setText(nextText ?? '')
    if (type !== 'reading') {
      return createReviewedDictation({
        draftId,
        title: t(`jobRun:${type}.title`, { order }),
        hint: t(`run.hint.${type}`),
        createReview: (dictatedText) =>
          type === 'problem' ? reviewProblem(dictatedText) : reviewText(dictatedText, type),
        text,
        setText,
        cancelPrompt: closePrompt
      })
    }

    const { reading } = step
    if (!reading) return null
    const limits = formatReadingLimits(reading)
    return createReviewedDictation({
      draftId,
      title: t('jobRun:reading.label', { unit: reading.unit }),
      hint: limits ? t('run.hint.readingWithLimits', { limits }) : t('run.hint.reading'),
      createReview: (dictatedText) => reviewReading(dictatedText, reading),
      text,
      setText,
      cancelPrompt: closePrompt
    })
  }

  return {
    prompt: state && createPrompt(state),
    openPrompt: (type) => setState({ type, stepId: step.id })
  }
}
