import type { ReactNode } from 'react'
import FlashMessage from 'react-native-flash-message'

import { Snackbar } from '@/components/core/Snackbar'
import { HudToast } from '@/components/handsFree/hud/HudToast'
import type { Toast } from '@/lib/feedback/toast'
import { useIsHudShown } from '@/lib/handsFree/handsFreeMode'

const FULL_WINDOW_POSITION = { top: 0, bottom: 0 }

function ToastMessage({ message }: { message: Toast }): ReactNode {
  return useIsHudShown() ? <HudToast toast={message} /> : <Snackbar toast={message} />
}

export function ToastHost(): ReactNode {
  return (
    <FlashMessage
      position={FULL_WINDOW_POSITION}
      MessageComponent={ToastMessage}
      // The end of the hide animation would also remove a toast that was shown during it.
      animated={false}
    />
  )
}
