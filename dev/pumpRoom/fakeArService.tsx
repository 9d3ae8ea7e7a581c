import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'

import type { ArCameraProps, ArService } from '@/services/arCamera'
import { useDevSettings } from '@dev/menu/devSettings'

import { createPumpRoomHandle } from './pumpRoomHandle'
import { RoomSession } from './RoomSession'

const MOUNT_COUNT_KEY = 'stepmark-pump-room-mounts'

/** The mount count gives every mount its own world origin, also under a fixed `noiseSeed`. */
function createMountSeed(): string {
  const mountCount = Number(sessionStorage.getItem(MOUNT_COUNT_KEY)) + 1
  sessionStorage.setItem(MOUNT_COUNT_KEY, String(mountCount))
  return `${useDevSettings.getState().noiseSeed ?? Math.random()}/${mountCount}`
}

function FakeArCamera({ ref, ...props }: ArCameraProps): ReactElement {
  const viewRef = useRef<HTMLDivElement>(null)
  const sessionRef = useRef<RoomSession>(null)
  const createSession = useEffectEvent(
    (view: HTMLElement) => new RoomSession(view, props, createMountSeed())
  )

  useEffect(() => {
    if (!viewRef.current) return
    const session = createSession(viewRef.current)
    const handle = createPumpRoomHandle(session)
    sessionRef.current = session
    window.pumpRoom = handle
    return () => {
      if (window.pumpRoom === handle) delete window.pumpRoom
      sessionRef.current = null
      session.dispose()
    }
  }, [props.equipmentId])

  useEffect(() => sessionRef.current?.setProps(props))

  useImperativeHandle(
    ref,
    () => ({
      performHitTest: async (point) => sessionRef.current?.performHitTest(point) ?? [],
      async capturePhoto() {
        if (!sessionRef.current) throw new Error('capturePhoto requires a mounted ArCamera')
        return sessionRef.current.capturePhoto()
      }
    }),
    []
  )

  return <div ref={viewRef} data-testid="pump-room" style={{ position: 'absolute', inset: 0 }} />
}

export const fakeArService: ArService = {
  ArCamera: FakeArCamera,
  isSupported: async () => !useDevSettings.getState().isArUnsupported
}
