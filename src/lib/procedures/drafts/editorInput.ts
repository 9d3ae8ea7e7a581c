import Joi from 'joi'

import { MAX_STORED_TEXT_LENGTH } from '@/lib/sync/UserStorage'
import { type FieldInput, STEP_FIELDS } from '@domain/procedures/editor/fieldInput'
import { PREREQUISITE_CATEGORIES, type Step } from '@domain/procedures/types'

const SHEET_FIELDS = ['title', 'pastedSteps', 'changeNote', ...PREREQUISITE_CATEGORIES] as const
export type SheetField = (typeof SHEET_FIELDS)[number]

/** What the author has typed that is not part of the draft. It never leaves the device. */
export interface EditorInput {
  fieldInputs: FieldInput[]
  /** The texts of sheets that were neither submitted nor discarded. */
  sheetTexts: Partial<Record<SheetField, string>>
}

export const EMPTY_EDITOR_INPUT: EditorInput = { fieldInputs: [], sheetTexts: {} }

const textSchema = Joi.string().allow('')
const fieldInputSchema = Joi.object<FieldInput>({
  stepId: Joi.string(),
  field: Joi.valid(...STEP_FIELDS),
  text: textSchema,
  value: Joi.alternatives(textSchema, Joi.number().unsafe()).allow(null),
  error: Joi.string().allow(null)
})

export const editorInputSchema = Joi.object<EditorInput>({
  fieldInputs: Joi.array().items(fieldInputSchema.optional()),
  sheetTexts: Joi.object().pattern(Joi.valid(...SHEET_FIELDS), textSchema)
})

export function hasEditorInput({ fieldInputs, sheetTexts }: EditorInput): boolean {
  return fieldInputs.length > 0 || Object.keys(sheetTexts).length > 0
}

/** Omits valid field text, whose value is in `steps`, and the text of deleted steps. */
export function selectStorableInput(input: EditorInput, steps: Step[]): EditorInput {
  const fieldInputs = input.fieldInputs.filter(
    ({ stepId, text, error }) =>
      error && text.length <= MAX_STORED_TEXT_LENGTH && steps.some(({ id }) => id === stepId)
  )
  const sheetEntries = Object.entries(input.sheetTexts).filter(
    ([, text]) => text !== undefined && text.length <= MAX_STORED_TEXT_LENGTH
  )
  return { fieldInputs, sheetTexts: Object.fromEntries(sheetEntries) }
}
