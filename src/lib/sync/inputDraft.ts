import Joi from 'joi'

import type { RecordFormat } from './UserStorage'

/** The inputs that are a sheet or a dictation of Job run. */
export const RUN_INPUT_KINDS = ['note', 'reading', 'skip', 'reopen', 'problem', 'handOff'] as const
export const INPUT_KINDS = [...RUN_INPUT_KINDS, 'message', 'question'] as const

export type RunInputKind = (typeof RUN_INPUT_KINDS)[number]
export type InputKind = (typeof INPUT_KINDS)[number]

export interface InputKey {
  jobId: string
  kind: InputKind
  /** Null for an input that is about the whole job. */
  stepId: string | null
}

/** What the user has entered on a job, and has neither submitted nor discarded. */
export interface InputDraft extends InputKey {
  /** Changes with the content, so that only a resend of the same content counts as a retry. */
  contentId: string
  text: string
  mediaKey: string | null
}

export const INPUT_DRAFT_FORMAT: RecordFormat<InputDraft> = {
  name: 'inputDrafts',
  version: 1,
  schema: Joi.object({
    jobId: Joi.string(),
    kind: Joi.valid(...INPUT_KINDS),
    stepId: Joi.string().allow(null),
    contentId: Joi.string(),
    text: Joi.string().allow(''),
    mediaKey: Joi.string().allow(null)
  })
}

export function createEmptyInputDraft({ jobId, kind, stepId }: InputKey): InputDraft {
  return { jobId, kind, stepId, contentId: '', text: '', mediaKey: null }
}

export function hasContent({ text, mediaKey }: InputDraft): boolean {
  return text.trim() !== '' || mediaKey !== null
}

export function isThreadInput({ kind }: InputKey): boolean {
  return kind === 'message' || kind === 'question'
}
