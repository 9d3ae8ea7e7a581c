import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import type { TouchNavigation } from '@/lib/procedures/editor/useTouchNavigation'
import type { Step } from '@domain/procedures/types'

export interface EditorPaneProps {
  session: EditorSession
  navigation: TouchNavigation
}

export interface EditorSheetProps {
  session: EditorSession
  onClose(): void
}

export interface StepSectionProps {
  session: EditorSession
  step: Step
}
