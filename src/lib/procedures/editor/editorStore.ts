import { createStore, type StoreApi, useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { type EditorInput, EMPTY_EDITOR_INPUT } from '@/lib/procedures/drafts/editorInput'
import { applyEditorCommand } from '@domain/procedures/editor/applyEditorCommand'
import { createEditorMarkers } from '@domain/procedures/editor/createEditorMarkers'
import {
  createEditorState,
  getSelectedStep,
  locateStep
} from '@domain/procedures/editor/editorState'
import {
  createStepChanges,
  type FieldInput,
  findFieldInput,
  findInputProblems,
  parseFieldText,
  pruneFieldInputs
} from '@domain/procedures/editor/fieldInput'
import type { EditorCommand, EditorState } from '@domain/procedures/editor/types'
import {
  findPublishProblems,
  findStepProblems,
  type PublishProblem
} from '@domain/procedures/findPublishProblems'
import type { ProcedureDraft, Step } from '@domain/procedures/types'
import type { Marker } from '@domain/spatial/types'

export interface EditorStoreState extends EditorState, EditorInput {
  /** Changes when a sync conflict moves the draft to a copy. */
  procedureId: string
  /** Keeps its identity while the author types, so that a keystroke does not redraw the scene. */
  markers: Marker[]
  /** What is still wrong with the steps that blocked the last publish, in step order. */
  stepProblems: PublishProblem[]
}

export interface EditorStore extends StoreApi<EditorStoreState> {
  /** Throws the `DomainError` of a command that is refused. */
  applyCommand(command: EditorCommand): void
  /** Accepts any text. What the draft cannot store stays in `fieldInputs` and blocks publishing. */
  setFieldText(input: Pick<FieldInput, 'stepId' | 'field' | 'text'>, locale: string): void
  /** Changes the given texts; `undefined` removes one. */
  setSheetTexts(changes: EditorInput['sheetTexts']): void
  /** Returns every problem, highlights the invalid steps and selects the first of them. */
  validateDraft(): PublishProblem[]
  /** Clears the history, because an undo would overwrite the replacement. */
  replaceDraft(procedureId: string, draft: ProcedureDraft): void
}

export function createEditorStore(
  procedureId: string,
  draft: ProcedureDraft,
  storedInput = EMPTY_EDITOR_INPUT
): EditorStore {
  const initialState = createEditorState(draft)
  const store = createStore<EditorStoreState>()(() => ({
    ...initialState,
    procedureId,
    markers: createEditorMarkers(initialState),
    fieldInputs: pruneFieldInputs(storedInput.fieldInputs, draft.steps),
    sheetTexts: storedInput.sheetTexts,
    stepProblems: []
  }))
  const problemsByStep = new WeakMap<Step, PublishProblem[]>()

  function listStepProblems(steps: Step[], fieldInputs: FieldInput[]): PublishProblem[] {
    return steps.flatMap((step) => {
      const problems = problemsByStep.get(step) ?? findStepProblems(step)
      problemsByStep.set(step, problems)
      return [...findInputProblems(fieldInputs, step), ...problems]
    })
  }

  function commitState(editorState: EditorState, inputs = store.getState().fieldInputs): void {
    const { markers, stepProblems } = store.getState()
    const { steps } = editorState.draft
    const fieldInputs = pruneFieldInputs(inputs, steps)
    const invalidStepIds = new Set(stepProblems.map((problem) => problem.stepId))
    const invalidSteps = steps.filter((step) => invalidStepIds.has(step.id))
    store.setState({
      ...editorState,
      fieldInputs,
      markers: editorState.typingTarget ? markers : createEditorMarkers(editorState),
      stepProblems: listStepProblems(invalidSteps, fieldInputs)
    })
  }

  function applyCommand(command: EditorCommand): void {
    commitState(applyEditorCommand(store.getState(), command))
  }

  /** Highlights the invalid ones of `steps`, and selects the first. */
  function showStepProblems(steps: Step[]): PublishProblem[] {
    const stepProblems = listStepProblems(steps, store.getState().fieldInputs)
    store.setState({ stepProblems })
    const stepId = stepProblems[0]?.stepId
    if (stepId) applyCommand({ type: 'selectStep', stepId })
    return stepProblems
  }

  const restoredStepIds = store.getState().fieldInputs.map(({ stepId }) => stepId)
  showStepProblems(draft.steps.filter(({ id }) => restoredStepIds.includes(id)))

  return {
    ...store,
    applyCommand,

    setFieldText({ stepId, field, text }, locale) {
      const state = store.getState()
      const input = { stepId, field, text, ...parseFieldText(field, text, locale) }
      const changes = createStepChanges(locateStep(state, stepId).step, input)
      const replacedInput = findFieldInput(state.fieldInputs, stepId, field)
      commitState(applyEditorCommand(state, { type: 'editStep', stepId, changes }), [
        ...state.fieldInputs.filter((otherInput) => otherInput !== replacedInput),
        input
      ])
    },

    setSheetTexts(changes) {
      store.setState(({ sheetTexts }) => ({ sheetTexts: { ...sheetTexts, ...changes } }))
    },

    validateDraft() {
      const state = store.getState()
      const stepProblems = showStepProblems(state.draft.steps)
      const draftProblems = findPublishProblems(state.draft).filter((problem) => !problem.stepId)
      return [...draftProblems, ...stepProblems]
    },

    replaceDraft(nextProcedureId, nextDraft) {
      const selectedStepId = getSelectedStep(store.getState())?.id
      const stepIndex = nextDraft.steps.findIndex((step) => step.id === selectedStepId)
      store.setState({ procedureId: nextProcedureId })
      commitState({ ...createEditorState(nextDraft), selectedIndex: Math.max(stepIndex, 0) })
    }
  }
}

export function selectStepCount(state: EditorState): number {
  return state.draft.steps.length
}

export function selectHasSteps(state: EditorState): boolean {
  return selectStepCount(state) > 0
}

/** Renders again only when the selection changes under shallow comparison. */
export function useEditorState<Selection>(
  store: EditorStore,
  select: (state: EditorStoreState) => Selection
): Selection {
  return useStore(store, useShallow(select))
}
