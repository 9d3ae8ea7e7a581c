import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CollapsibleHeader } from '@/components/core/CollapsibleHeader'
import { overlayStyles } from '@/components/core/overlayStyles'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { PaneVisibilityContext, ToastAnchor } from '@/components/core/ToastAnchor'
import { StepFormPane } from '@/components/procedures/editor/form/StepFormPane'
import { StepListPane } from '@/components/procedures/editor/list/StepListPane'
import { ScenePane } from '@/components/procedures/editor/scene/ScenePane'
import { VoicePill } from '@/components/voice/VoicePill'
import { EDITOR_PANES } from '@/lib/procedures/editor/useTouchNavigation'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { AddStepButton } from './AddStepButton'
import type { EditorPaneProps } from './editorProps'
import { PublishButton } from './PublishButton'
import { StepPager } from './StepPager'
import { UndoRedoButtons } from './UndoRedoButtons'

interface RetainedPaneProps {
  isActive: boolean
  children: ReactNode
}

/**
 * Mounts when first shown and then stays, which keeps the alignment and the scroll position. A
 * change of `zIndex` would detach and reinsert the native view, which ends AR tracking on Android.
 */
function RetainedPane({ isActive, children }: RetainedPaneProps): ReactNode {
  const [isMounted, setIsMounted] = useState(isActive)
  if (isActive && !isMounted) setIsMounted(true)
  return (
    <View
      collapsable={false}
      aria-hidden={!isActive}
      className={mergeClasses('absolute inset-0 bg-background', !isActive && 'opacity-0')}
      style={!isActive && overlayStyles.ignoreTouches}
    >
      <PaneVisibilityContext value={isActive}>{isMounted && children}</PaneVisibilityContext>
    </View>
  )
}

export function PhoneEditorLayout(props: EditorPaneProps): ReactNode {
  const { t } = useTranslation('editor')
  const { session, navigation } = props
  const { pane } = navigation

  return (
    <>
      <CollapsibleHeader>
        <View className="flex-row items-center gap-1 pb-2 pl-3 pr-1">
          <SegmentedControl
            label={t('panes.label')}
            options={EDITOR_PANES.map((value) => ({ value, label: t(`panes.${value}`) }))}
            value={pane}
            className="flex-1"
            onChange={navigation.showPane}
          />
          <UndoRedoButtons session={session} />
        </View>
      </CollapsibleHeader>
      <View className="flex-1">
        <RetainedPane isActive={pane === 'scene'}>
          <ScenePane session={session} />
        </RetainedPane>
        <RetainedPane isActive={pane === 'list'}>
          <StepListPane {...props} />
        </RetainedPane>
        {pane === 'form' && (
          <View className="flex-1 bg-background">
            <StepFormPane {...props} />
          </View>
        )}
      </View>
      <VoicePill screenName="phoneEditor" className="px-3 py-1.5" />
      <View className="flex-row items-center gap-2 border-t border-border bg-surface p-3">
        <ToastAnchor />
        {pane === 'list' ? (
          <>
            <AddStepButton {...props} />
            <PublishButton {...props} size="large" className="flex-1" />
          </>
        ) : (
          <StepPager {...props} />
        )}
      </View>
    </>
  )
}
