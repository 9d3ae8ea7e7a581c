import { SplashScreen, Stack } from 'expo-router'
import { type ReactNode, useEffect } from 'react'

import { OverlayHost } from '@/components/core/Overlay'
import { ToastHost } from '@/components/shell/ToastHost'
import { useStackOptions } from '@/lib/navigation/useStackOptions'
import { useAppFonts } from '@/lib/theme/useAppFonts'
import { useSessionStore } from '@/state/sessionStore'

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen'

void SplashScreen.preventAutoHideAsync()

export default function RootLayout(): ReactNode {
  const status = useSessionStore(({ session }) => session.status)
  const stackOptions = useStackOptions()
  const isReady = useAppFonts() && status !== 'restoring'

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <>
      <OverlayHost>
        <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
          <Stack.Protected guard={status === 'active'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'loadingUser' || status === 'noOrganisation'}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'deactivated'}>
            <Stack.Screen name="deactivated" />
          </Stack.Protected>
        </Stack>
      </OverlayHost>
      <ToastHost />
    </>
  )
}
