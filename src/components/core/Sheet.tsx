import { type ReactNode, useState } from 'react'

import { DiscardSheet } from './DiscardSheet'
import { Overlay } from './Overlay'
import { SheetFrame, type SheetFrameProps } from './SheetFrame'

interface SheetProps extends SheetFrameProps {
  /** Asks before closing, so that typed text is not lost. */
  hasUnsavedChanges?: boolean
}

/** Open while mounted. Pass data in as props: the content does not see the screen's contexts. */
export function Sheet({ hasUnsavedChanges = false, onClose, ...props }: SheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  return (
    <>
      <Overlay>
        <SheetFrame
          {...props}
          onClose={() => (hasUnsavedChanges ? setIsConfirmingDiscard(true) : onClose())}
        />
      </Overlay>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  )
}
