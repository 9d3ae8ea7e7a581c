import type { ProcedureDraft, Step, StepDocument } from './types'

export function createEmptyDraft(title: string): ProcedureDraft {
  return { title, prerequisites: { tools: [], parts: [], protectiveEquipment: [] }, steps: [] }
}

export function createEmptyStep(id: string): Step {
  return {
    id,
    order: 1,
    title: '',
    body: '',
    warning: 'none',
    anchor: null,
    isAnchorConfirmed: true,
    keyframe: null,
    mediaKeys: [],
    evidenceRequired: 'none',
    reading: null
  }
}

/** Sets each `order` from its index. A step whose `order` is already correct keeps its identity. */
export function renumberSteps(steps: Step[]): Step[] {
  return steps.map((step, index) =>
    step.order === index + 1 ? step : { ...step, order: index + 1 }
  )
}

/** Builds the draft from a `procedures` document and its step documents, given in any order. */
export function createDraftFromDocuments(
  { title, prerequisites }: Omit<ProcedureDraft, 'steps'>,
  stepDocuments: StepDocument[]
): ProcedureDraft {
  const steps = stepDocuments
    .map(({ orgId, procedureId, ...step }) => step)
    .sort((first, second) => first.order - second.order)
  return { title, prerequisites, steps: renumberSteps(steps) }
}

/** Lists the distinct keys of the attachments and close-up keyframes of a draft or a version. */
export function listProcedureMediaKeys({ steps }: Pick<ProcedureDraft, 'steps'>): string[] {
  const mediaKeys = steps.flatMap((step) =>
    step.keyframe ? [...step.mediaKeys, step.keyframe.mediaKey] : step.mediaKeys
  )
  return [...new Set(mediaKeys)]
}
