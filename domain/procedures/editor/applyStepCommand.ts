import { DomainError } from '@domain/common/errors'
import { assertWithinLimit } from '@domain/procedures/errors'
import { joinNonEmptyLines, splitStepTitle } from '@domain/procedures/splitText'
import type { Step } from '@domain/procedures/types'
import type { Keyframe, Point3 } from '@domain/spatial/types'

import type { StepCommand } from './types'

function placeAnchor(step: Step, anchor: Point3, keyframe: Keyframe | null): Step {
  return { ...step, anchor, keyframe, isAnchorConfirmed: true }
}

function nudgeAnchor(step: Step, offset: Point3): Step {
  const { anchor, order } = step
  if (!anchor) {
    throw new DomainError('procedures.step_anchor_missing', `Step ${order} has no anchor`, {
      order
    })
  }
  const position = { x: anchor.x + offset.x, y: anchor.y + offset.y, z: anchor.z + offset.z }
  return placeAnchor(step, position, step.keyframe)
}

function dictateNote(step: Step, note: string): Step {
  if (note === '') return step
  const title = step.title.trim() === '' ? splitStepTitle(note).head : step.title
  return { ...step, title, body: joinNonEmptyLines([step.body.trimEnd(), note]) }
}

function dictateTitle(step: Step, text: string): Step {
  if (text === '') return step
  const { head, remainder } = splitStepTitle(text)
  return { ...step, title: head, body: joinNonEmptyLines([remainder, step.body]) }
}

function changeStep(step: Step, command: StepCommand): Step {
  switch (command.type) {
    case 'editStep':
      return { ...step, ...command.changes }
    case 'placeAnchor':
      return placeAnchor(step, command.anchor, command.keyframe ?? null)
    case 'placeAtTag':
      return placeAnchor(step, command.tagPose.position, null)
    case 'nudgeAnchor':
      return nudgeAnchor(step, command.offset)
    case 'confirmAnchor':
      return { ...step, isAnchorConfirmed: true }
    case 'addMedia':
      return { ...step, mediaKeys: [...new Set([...step.mediaKeys, command.mediaKey])] }
    case 'removeMedia':
      return { ...step, mediaKeys: step.mediaKeys.filter((key) => key !== command.mediaKey) }
    case 'dictateNote':
      return dictateNote(step, command.text.trim())
    case 'dictateTitle':
      return dictateTitle(step, command.text.trim())
  }
}

/** Checks what a stored draft must satisfy. An incomplete step is allowed until publishing. */
export function assertStepWithinLimits({ order, title, body, mediaKeys, reading }: Step): void {
  const params = { order }
  assertWithinLimit('procedures.step_title_too_long', title.length, params)
  assertWithinLimit('procedures.step_body_too_long', body.length, params)
  assertWithinLimit('procedures.step_too_many_media', mediaKeys.length, params)
  if (!reading) return
  assertWithinLimit('procedures.step_reading_unit_invalid', reading.unit.length, params)
  if (!Number.isFinite(reading.min ?? 0) || !Number.isFinite(reading.max ?? 0)) {
    const message = `min (${reading.min}) and max (${reading.max}) must be finite or null`
    throw new DomainError('procedures.step_reading_limits_invalid', message, params)
  }
}

export function applyStepCommand(step: Step, command: StepCommand): Step {
  const changedStep = changeStep(step, command)
  assertStepWithinLimits(changedStep)
  return changedStep
}
