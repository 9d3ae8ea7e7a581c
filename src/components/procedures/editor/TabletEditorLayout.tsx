import type { ReactNode } from 'react'
import { View } from 'react-native'

import { StepFormPane } from '@/components/procedures/editor/form/StepFormPane'
import { StepListPane } from '@/components/procedures/editor/list/StepListPane'
import { ScenePane } from '@/components/procedures/editor/scene/ScenePane'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { AddStepButton } from './AddStepButton'
import type { EditorPaneProps } from './editorProps'

/** The scene keeps its position in the tree, so that rotating the tablet keeps the alignment. */
export function TabletEditorLayout(props: EditorPaneProps): ReactNode {
  const { isLandscape } = useLayout()
  const listColumn = (
    <View
      className={mergeClasses(
        'border-r border-border bg-background pt-3',
        isLandscape ? 'w-[28%] max-w-96' : 'w-[45%]'
      )}
    >
      <StepListPane {...props} />
      <View className="flex-row p-3">
        <AddStepButton {...props} />
      </View>
    </View>
  )

  return (
    <View className={mergeClasses('flex-1', isLandscape && 'flex-row')}>
      {isLandscape && listColumn}
      <View className={isLandscape ? 'flex-1' : 'h-[44%]'}>
        <ScenePane session={props.session} />
      </View>
      <View
        className={mergeClasses(
          'flex-row border-border',
          isLandscape ? 'w-[30%] max-w-md border-l' : 'flex-1 border-t'
        )}
      >
        {!isLandscape && listColumn}
        <View className="flex-1">
          <StepFormPane {...props} />
        </View>
      </View>
    </View>
  )
}
