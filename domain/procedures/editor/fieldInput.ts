import type { ReadingError } from '@domain/jobs/errorCodes'
import { formatDecimal } from '@domain/jobs/formatDecimal'
import { validateReading } from '@domain/jobs/parseReading'
import type { ProcedureErrorCode } from '@domain/procedures/errorCodes'
import { getLimitParams } from '@domain/procedures/errors'
import type { PublishProblem } from '@domain/procedures/findPublishProblems'
import {
  READING_UNIT_MAX_LENGTH,
  STEP_BODY_MAX_LENGTH,
  STEP_TITLE_MAX_LENGTH
} from '@domain/procedures/limits'
import { splitAtWordBoundary } from '@domain/procedures/splitText'
import type { Step } from '@domain/procedures/types'

import type { StepChanges } from './types'

export const STEP_FIELDS = ['title', 'body', 'unit', 'min', 'max'] as const
export type StepField = (typeof STEP_FIELDS)[number]
type FieldValue = string | number | null

/** What the author typed into a field, where the draft cannot store it literally. */
export interface FieldInput {
  stepId: string
  field: StepField
  text: string
  /** What the draft stores instead: the text up to its limit, or the parsed number. */
  value: FieldValue
  error: 'too_long' | ReadingError | null
}

const MAX_LENGTHS = {
  title: STEP_TITLE_MAX_LENGTH,
  body: STEP_BODY_MAX_LENGTH,
  unit: READING_UNIT_MAX_LENGTH
}

const PROBLEM_CODES: Record<StepField, ProcedureErrorCode> = {
  title: 'procedures.step_title_too_long',
  body: 'procedures.step_body_too_long',
  unit: 'procedures.step_reading_unit_invalid',
  min: 'procedures.step_reading_limits_invalid',
  max: 'procedures.step_reading_limits_invalid'
}

export function parseFieldText(
  field: StepField,
  text: string,
  locale: string
): Pick<FieldInput, 'value' | 'error'> {
  if (field === 'min' || field === 'max') {
    const result = validateReading(text, locale)
    if ('value' in result) return { value: result.value, error: null }
    return { value: null, error: result.error === 'reading_empty' ? null : result.error }
  }
  if (text.length <= MAX_LENGTHS[field]) return { value: text, error: null }
  return { value: splitAtWordBoundary(text, MAX_LENGTHS[field]).head, error: 'too_long' }
}

export function createStepChanges(step: Step, { field, value }: FieldInput): StepChanges {
  if (field === 'title' || field === 'body') return { [field]: value }
  return { reading: step.reading && { ...step.reading, [field]: value } }
}

function getFieldValue(step: Step, field: StepField): FieldValue | undefined {
  return field === 'title' || field === 'body' ? step[field] : step.reading?.[field]
}

export function findFieldInput(
  inputs: FieldInput[],
  stepId: string,
  field: StepField
): FieldInput | undefined {
  return inputs.find((input) => input.stepId === stepId && input.field === field)
}

export function getFieldText(
  inputs: FieldInput[],
  step: Step,
  field: StepField,
  locale: string
): string {
  const value = findFieldInput(inputs, step.id, field)?.text ?? getFieldValue(step, field) ?? ''
  return typeof value === 'number' ? formatDecimal(value, locale) : value
}

/**
 * Drops inputs that `steps` store literally, and those that an undo or another edit replaced. The
 * input of a deleted step is kept, because an undo restores the step.
 */
export function pruneFieldInputs(inputs: FieldInput[], steps: Step[]): FieldInput[] {
  return inputs.filter(({ stepId, field, text, value }) => {
    if (text === (value ?? '')) return false
    const step = steps.find(({ id }) => id === stepId)
    return step === undefined || getFieldValue(step, field) === value
  })
}

export function findInputProblems(inputs: FieldInput[], { id, order }: Step): PublishProblem[] {
  return inputs
    .filter((input) => input.stepId === id && input.error !== null)
    .map(({ field }) => PROBLEM_CODES[field])
    .map((code) => ({ code, params: { ...getLimitParams(code), order }, stepId: id }))
}

/**
 * True if the change from `previousText` to `text` is Return on an empty last line. A native
 * multiline input reports a hardware key only through its text, and never reports modifier keys.
 */
export function isReturnOnEmptyLine(previousText: string, text: string): boolean {
  return text === `${previousText}\n` && (previousText === '' || previousText.endsWith('\n'))
}
