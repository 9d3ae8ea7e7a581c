import { ViroARSceneNavigator } from '@reactvision/react-viro'
import { useCallback, useEffect, useImperativeHandle, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { scheduleWakeLockRenewal, useScreenWakeLock } from '@/lib/lifecycle/screenWakeLock'
import type { ArCameraProps } from '@/services/arCamera'

import { ArScene, ArSceneContext } from './ArScene'
import { createArSession, type ArSession } from './arSession'
import { capturePhoto } from './capturePhoto'
import { registerMarkerMaterials } from './markerMaterials'
import { performHitTest } from './performHitTest'
import { trackFieldOfView } from './trackFieldOfView'

const INITIAL_SCENE = { scene: ArScene }

/**
 * On Android, removing Viro's view restores the orientation lock from the time of its creation.
 * The delay lets a screen that mounts in the same commit apply its own lock first.
 */
export const MOUNT_DELAY_MS = 100

const styles = StyleSheet.create({
  // On iOS, Viro's own pan recogniser would prevent the swipes of an enclosing gesture detector.
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' }
})

/** Materials must exist before the first commit, which is earlier than any effect. */
function startArSession(): ArSession {
  registerMarkerMaterials()
  return createArSession()
}

export function ViroArCamera({ ref, ...sceneProps }: ArCameraProps): ReactElement {
  const [session] = useState(startArSession)
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false)
  useEffect(() => trackFieldOfView(session), [session])
  useScreenWakeLock()

  useEffect(() => {
    const timer = setTimeout(() => setIsNavigatorMounted(true), MOUNT_DELAY_MS)
    return () => {
      clearTimeout(timer)
      scheduleWakeLockRenewal()
    }
  }, [])

  useImperativeHandle(
    ref,
    () => ({
      performHitTest: (point) => performHitTest(session, point),
      capturePhoto: () => capturePhoto(session)
    }),
    [session]
  )

  const setNavigator = useCallback(
    (component: ViroARSceneNavigator | null) =>
      session.setState({ navigator: component?.arSceneNavigator ?? null }),
    [session]
  )

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    session.setState({ viewSize: { width: layout.width, height: layout.height } })
  }

  return (
    <View style={styles.container} collapsable={false} onLayout={handleLayout}>
      <ArSceneContext value={{ ...sceneProps, session }}>
        {isNavigatorMounted && (
          <ViroARSceneNavigator
            ref={setNavigator}
            initialScene={INITIAL_SCENE}
            provider="none"
            autofocus
            numberOfTrackedImages={1}
            // Without LiDAR, depth on iOS needs a machine-learning model that the app does not ship.
            depthEnabled={Platform.OS === 'android'}
          />
        )}
      </ArSceneContext>
    </View>
  )
}
