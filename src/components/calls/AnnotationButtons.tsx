import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon'
import UndoIcon from '@hugeicons/core-free-icons/UndoIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { selectCanUndo, selectVideoSource } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'

import { CallButton, type CallButtonProps } from './CallButton'

interface AnnotationButtonsProps extends Pick<CallButtonProps, 'size'> {
  session: CallSession
  hasUndo?: boolean
}

/** Undo and Snapshot, for a parent that lays them out in a row. A viewer has neither. */
export function AnnotationButtons({
  session: { store, role, annotator },
  size,
  hasUndo = true
}: AnnotationButtonsProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'controls' })
  const videoSource = useStore(store, selectVideoSource)
  const canUndo = useStore(store, (state) => selectCanUndo(state, role))
  if (!annotator) return null

  return (
    <>
      {hasUndo && (
        <CallButton
          size={size}
          label={t('undo')}
          icon={UndoIcon}
          disabled={!canUndo}
          onPress={() => annotator.undoAnnotation()}
        />
      )}
      <CallButton
        size={size}
        label={t('snapshot')}
        icon={Camera01Icon}
        disabled={videoSource === null}
        onPress={() => annotator.requestSnapshot()}
      />
    </>
  )
}
