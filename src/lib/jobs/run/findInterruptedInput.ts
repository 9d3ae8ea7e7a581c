import {
  hasContent,
  type InputDraft,
  RUN_INPUT_KINDS,
  type RunInputKind
} from '@/lib/sync/inputDraft'

interface InterruptedInput {
  kind: RunInputKind
  stepId: string | null
}

/** Closing an input removes its draft, so a remaining one was open when its view unmounted. */
export function findInterruptedInput(drafts: InputDraft[]): InterruptedInput | null {
  for (const kind of RUN_INPUT_KINDS) {
    const draft = drafts.find((candidate) => candidate.kind === kind && hasContent(candidate))
    if (draft) return { kind, stepId: draft.stepId }
  }
  return null
}
