import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import type { TouchNavigation } from '@/lib/procedures/editor/useTouchNavigation'
import type { Step, StepText } from '@domain/procedures/types'

export interface EditorPaneProps {
  session: EditorSession
  navigation: TouchNavigation
}

export interface EditorSheetProps {
  session: EditorSession
  /** Closes the sheet and keeps its text. */
  onHide(): void
  onClose(): void
}

/** Excludes the text, so that typing it does not render the other sections of the form. */
export type StepSettings = Omit<Step, keyof StepText>

export interface StepSectionProps {
  session: EditorSession
  step: StepSettings
}
