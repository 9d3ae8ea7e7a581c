import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  formatReading,
  formatReadingLimits,
  formatReadingValue
} from '@/lib/jobs/run/formatReading'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { createReviewedDictation } from '@/lib/voice/createReviewedDictation'
import type { CommandAction, QuestionPrompt, VoicePrompt } from '@/lib/voice/voiceScope'
import { useIsOnline } from '@/state/connectionStore'
import type { CapturedMedia } from '@domain/media/types'
import type { ReadingRequirement } from '@domain/procedures/types'
import { parseSpokenReading } from '@domain/voice/parseSpokenReading'

import { describeReadingLimits } from './describeReadingLimits'

type TextPromptType = 'note' | 'skip' | 'reopen' | 'problem'
type RunPromptType = TextPromptType | 'reading' | 'danger'
type Review = Pick<QuestionPrompt, 'paragraphs' | 'commands'>

interface PromptState {
  type: RunPromptType
  stepId: string
  text: string | null
  /** The photo of a problem report. */
  photo: CapturedMedia | null
}

interface RunPrompt {
  prompt: VoicePrompt | null
  openPrompt(type: RunPromptType): void
}

/**
 * The dictations and confirmations of Job run. A job's record is permanent, so each dictation is
 * shown for confirmation. `blockerText` says why the shown step cannot be completed.
 */
export function useRunPrompt(run: JobRun, blockerText: string | undefined): RunPrompt {
  const { t, i18n } = useTranslation(['voice', 'jobRun'])
  const isOnline = useIsOnline()
  const [state, setState] = useState<PromptState | null>(null)
  const { step, order } = run
  const closePrompt = (): void => setState(null)
  // An answer must never apply to another step than the one that was asked about.
  if (state && state.stepId !== step.id) closePrompt()

  function updateState(changes: Partial<PromptState>): void {
    setState((openState) => openState && { ...openState, ...changes })
  }

  function createConfirmAction(record: () => Promise<void>): CommandAction {
    return { run: () => record().then(closePrompt) }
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
        { text: formatReading(value, requirement.unit), variant: 'title' },
        ...describeReadingLimits(requirement, value)
      ],
      commands: { confirm: createConfirmAction(() => run.recordReading(formatReadingValue(value))) }
    }
  }

  function reviewProblem(text: string, photo: CapturedMedia | null): Review {
    return {
      paragraphs: [
        { text: t('quote', { text }), variant: 'title' },
        { text: photo ? t('run.photoAttached') : '', variant: 'strong', color: 'success' },
        { text: t(isOnline ? 'jobRun:problem.hint' : 'jobRun:problem.offlineHint') }
      ],
      commands: {
        confirm: createConfirmAction(() => run.reportProblem(text, photo)),
        takePhoto: {
          run: async () => updateState({ photo: (await run.takeProblemPhoto(text)) ?? photo })
        }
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
      cancel: closePrompt
    }
  }

  function createPrompt({ type, text, photo }: PromptState): VoicePrompt | null {
    if (type === 'danger') return createDangerPrompt()
    const setText = (nextText: string | null): void => updateState({ text: nextText })
    if (type !== 'reading') {
      return createReviewedDictation({
        title: t(`jobRun:${type}.title`, { order }),
        hint: t(`run.hint.${type}`),
        createReview: (dictatedText) =>
          type === 'problem' ? reviewProblem(dictatedText, photo) : reviewText(dictatedText, type),
        text,
        setText,
        cancel: closePrompt
      })
    }

    const { reading } = step
    if (!reading) return null
    const limits = formatReadingLimits(reading)
    return createReviewedDictation({
      title: t('jobRun:reading.label', { unit: reading.unit }),
      hint: limits ? t('run.hint.readingWithLimits', { limits }) : t('run.hint.reading'),
      createReview: (dictatedText) => reviewReading(dictatedText, reading),
      text,
      setText,
      cancel: closePrompt
    })
  }

  return {
    prompt: state && createPrompt(state),
    openPrompt: (type) => setState({ type, stepId: step.id, text: null, photo: null })
  }
}
