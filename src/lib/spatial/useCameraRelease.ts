import { useCallback, useEffect, useState } from 'react'

/** The native AR session has no event for closing the camera after its view unmounts. */
export const CAMERA_CLOSE_DELAY_MS = 300

export interface CameraRelease {
  isCameraReleased: boolean
  /** Unmounts the AR camera, runs `task`, and mounts it again. The session then re-aligns. */
  runWithCameraReleased<Result>(task: () => Promise<Result>): Promise<Result>
}

export function useCameraRelease(): CameraRelease {
  const [request, setRequest] = useState<{ onReleased(): void } | null>(null)

  useEffect(() => {
    if (!request) return
    const timer = setTimeout(request.onReleased, CAMERA_CLOSE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [request])

  const runWithCameraReleased = useCallback(<Result>(task: () => Promise<Result>) => {
    const release = new Promise<void>((onReleased) => setRequest({ onReleased }))
    return release.then(task).finally(() => setRequest(null))
  }, [])

  return { isCameraReleased: request !== null, runWithCameraReleased }
}
