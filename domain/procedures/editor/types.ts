import type { Prerequisites, ProcedureDraft, Step, StepText } from '@domain/procedures/types'
import type { Keyframe, Point3, Pose } from '@domain/spatial/types'

export interface EditorSnapshot {
  draft: ProcedureDraft
  /** Index into `draft.steps`; 0 while there are no steps. */
  selectedIndex: number
}

export interface EditorState extends EditorSnapshot {
  undoStack: EditorSnapshot[]
  redoStack: EditorSnapshot[]
  /** The field that the last edit typed into. More typing there adds no undo entry. */
  typingTarget: TypingTarget | null
}

export interface TypingTarget {
  /** Null for a field of the procedure. */
  stepId: string | null
  field: string
}

export type StepChanges = Partial<
  Pick<Step, 'title' | 'body' | 'warning' | 'evidenceRequired' | 'reading'>
>

/** Changes one step and leaves the selection as it is. */
export type StepCommand = { stepId: string } & (
  | { type: 'editStep'; changes: StepChanges }
  /** Replaces the close-up with `keyframe`, or removes it, because it shows the old position. */
  | { type: 'placeAnchor'; anchor: Point3; keyframe?: Keyframe | null }
  /** `tagPose` is the equipment's; a tag that was moved is no longer at the origin. */
  | { type: 'placeAtTag'; tagPose: Pose }
  /** Adds `offset`, in the tag frame, to the anchor and keeps the close-up. */
  | { type: 'nudgeAnchor'; offset: Point3 }
  | { type: 'confirmAnchor' }
  | { type: 'addMedia' | 'removeMedia'; mediaKey: string }
  | { type: 'dictateNote' | 'dictateTitle'; text: string }
)

/** Changes the draft. New steps go after the selected step, or after the duplicated one. */
export type DraftCommand =
  | StepCommand
  | { type: 'setTitle'; title: string }
  | { type: 'setPrerequisites'; category: keyof Prerequisites; items: string[] }
  | { type: 'addStep'; newStepId: string }
  /** Adds a step after the last one, whichever is selected. */
  | { type: 'appendStep'; newStepId: string }
  | { type: 'insertSteps'; steps: (StepText & { id: string })[] }
  | { type: 'duplicateStep'; stepId: string; newStepId: string }
  | { type: 'deleteStep' | 'moveStepUp' | 'moveStepDown'; stepId: string }
  | { type: 'moveStep'; stepId: string; toIndex: number }
  | { type: 'confirmAllAnchors' }

/** Adds a close-up that finished after `placeAnchor` set `anchor`. It is not an undo entry. */
export interface AttachKeyframeCommand {
  type: 'attachKeyframe'
  stepId: string
  anchor: Point3
  keyframe: Keyframe
}

export type EditorCommand =
  | DraftCommand
  | AttachKeyframeCommand
  | { type: 'selectStep'; stepId: string }
  | { type: 'goToStep'; order: number }
  /** Adds a step with `newStepId` if no step follows the selected one. */
  | { type: 'nextStep'; newStepId: string }
  | { type: 'previousStep' | 'undo' | 'redo' }
