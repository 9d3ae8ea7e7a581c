import { type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'

import { overlayStyles } from './overlayStyles'

const GUARD_DURATION_MS = 400

/** Ignores touches just after mounting, for a button that appears where another was just tapped. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isActive, setIsActive] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS)
    return () => clearTimeout(timer)
  }, [])

  return <View style={isActive && overlayStyles.ignoreTouches}>{children}</View>
}
