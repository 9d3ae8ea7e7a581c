import type { ReactNode } from 'react'

import { TextEntrySheet, type TextEntrySheetProps } from '@/components/core/TextEntrySheet'
import { useInputDraft } from '@/lib/jobs/offline/useInputDraft'
import { hasContent, type InputDraft, type InputKey } from '@/lib/sync/inputDraft'

import { PhotoField, type PhotoFieldProps } from './PhotoField'

export interface DraftSheetProps extends Pick<
  TextEntrySheetProps,
  'title' | 'field' | 'initialText' | 'submitButton' | 'children' | 'onClose'
> {
  inputKey: InputKey
  /** Offers a photo, which makes the text optional. */
  photoField?: Omit<PhotoFieldProps, 'input'>
  onSubmit(draft: InputDraft): Promise<unknown>
}

/** A `TextEntrySheet` whose content is stored on the device until it is submitted or discarded. */
export function DraftSheet({
  inputKey,
  photoField,
  initialText,
  submitButton,
  children,
  onSubmit,
  onClose,
  ...sheetProps
}: DraftSheetProps): ReactNode {
  const input = useInputDraft(inputKey)
  const { draft } = input

  function closeSheet(): void {
    input.removeDraft()
    onClose()
  }

  return (
    <TextEntrySheet
      {...sheetProps}
      initialText={draft.text || initialText}
      isOptional={draft.mediaKey !== null}
      hasUnsavedChanges={hasContent(draft)}
      submitButton={{ ...submitButton, disabled: input.isAttaching }}
      onTextChange={input.setText}
      onSubmit={(text) => onSubmit({ ...draft, text })}
      onClose={closeSheet}
    >
      {children}
      {photoField && <PhotoField {...photoField} input={input} />}
    </TextEntrySheet>
  )
}
