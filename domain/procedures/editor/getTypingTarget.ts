import type { Step } from '@domain/procedures/types'

import { locateStep } from './editorState'
import type { DraftCommand, EditorSnapshot, StepChanges, TypingTarget } from './types'

const READING_FIELDS = ['unit', 'min', 'max'] as const

function findTypedField(step: Step, changes: StepChanges): string | undefined {
  const [field, otherField] = Object.keys(changes)
  if (otherField) return undefined
  if (field === 'title' || field === 'body') return field
  if (!step.reading || !changes.reading) return undefined
  return READING_FIELDS.find((name) => step.reading?.[name] !== changes.reading?.[name])
}

/** Returns the text field that `command` types into, or null if it is any other edit. */
export function getTypingTarget(
  snapshot: EditorSnapshot,
  command: DraftCommand
): TypingTarget | null {
  switch (command.type) {
    case 'setTitle':
      return { stepId: null, field: 'title' }
    case 'setPrerequisites': {
      const previousItems = snapshot.draft.prerequisites[command.category]
      if (previousItems.length !== command.items.length) return null
      const itemIndex = command.items.findIndex((item, index) => item !== previousItems[index])
      return { stepId: null, field: `${command.category}.${itemIndex}` }
    }
    case 'editStep': {
      const field = findTypedField(locateStep(snapshot, command.stepId).step, command.changes)
      return field ? { stepId: command.stepId, field } : null
    }
    default:
      return null
  }
}
