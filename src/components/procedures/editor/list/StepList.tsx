import { memo, type ReactNode } from 'react'
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list'

import { type EditorStore, useEditorState } from '@/lib/procedures/editor/editorStore'
import { useScrollToSelection } from '@/lib/procedures/editor/useScrollToSelection'

import { StepRow } from './StepRow'

/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5

interface StepListProps {
  store: EditorStore
  onStepPress(stepId: string): void
}

/** Subscribes only to the order of the steps. */
export const StepList = memo(function StepList({ store, onStepPress }: StepListProps): ReactNode {
  const stepIds = useEditorState(store, ({ draft }) => draft.steps.map((step) => step.id))
  const scrollProps = useScrollToSelection(store)

  function moveStep({ from, to }: ReorderableListReorderEvent): void {
    const stepId = stepIds[from]
    if (stepId) store.applyCommand({ type: 'moveStep', stepId, toIndex: to })
  }

  return (
    <ReorderableList
      data={stepIds}
      keyExtractor={(stepId) => stepId}
      keyboardShouldPersistTaps="handled"
      windowSize={RENDER_WINDOW_SIZE}
      renderItem={({ index }) => <StepRow store={store} index={index} onPress={onStepPress} />}
      onReorder={moveStep}
      {...scrollProps}
    />
  )
})
