import type { ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CollapsibleHeader } from '@/components/core/CollapsibleHeader'
import { EditorSheets } from '@/components/procedures/editor/sheets/EditorSheets'
import { EditorVoice } from '@/components/voice/EditorVoice'
import { useLayout } from '@/lib/layout/useLayout'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useTouchNavigation } from '@/lib/procedures/editor/useTouchNavigation'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { EditorHeader } from './EditorHeader'
import { PhoneEditorLayout } from './PhoneEditorLayout'
import { TabletEditorLayout } from './TabletEditorLayout'

/** The view of an editor session for phones and tablets. */
export function TouchEditor({ session }: { session: EditorSession }): ReactNode {
  const { isTablet } = useLayout()
  const insets = useSafeAreaInsets()
  const paneProps = { session, navigation: useTouchNavigation(session) }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View
        className={mergeClasses('flex-1', isTablet ? 'bg-surface' : 'bg-background')}
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <EditorVoice {...paneProps}>
          <CollapsibleHeader>
            <EditorHeader {...paneProps} />
          </CollapsibleHeader>
          {isTablet ? <TabletEditorLayout {...paneProps} /> : <PhoneEditorLayout {...paneProps} />}
        </EditorVoice>
        <View className="bg-surface" style={{ height: insets.bottom }} />
      </View>
      <EditorSheets {...paneProps} />
    </KeyboardAvoidingView>
  )
}
