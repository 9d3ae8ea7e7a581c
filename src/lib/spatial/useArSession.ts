import { useIsFocused } from 'expo-router'
import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'

import { usePermission } from '@/lib/permissions/usePermission'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'
import type { Equipment } from '@domain/equipment/types'
import type { Alignment } from '@domain/spatial/alignment'
import type { TrackingState } from '@domain/spatial/types'

import { type ArActions, createArActions } from './arActions'
import { ArController, selectAlignment } from './ArController'
import { useBackgroundInterruption } from './useBackgroundInterruption'
import { type CameraRelease, useCameraRelease } from './useCameraRelease'
import { useEquipmentMap, useUnsentMap } from './useSpatialMap'

export type ArUnavailableReason = 'camera_denied' | 'unsupported' | 'tag_moved'

export type ArStatus =
  | { type: ArUnavailableReason }
  /** `paused` means that the screen has lost focus, or that the camera is released. */
  | { type: 'starting' | 'paused' }
  | { type: 'searching' | 'aligning' }
  | { type: 'aligned'; alignment: Alignment }

export interface ArSession extends ArActions, Pick<CameraRelease, 'runWithCameraReleased'> {
  equipment: Equipment
  controller: ArController
  status: ArStatus
  trackingState: TrackingState
  isAligned: boolean
  /** AR cannot run, so the screen offers its 2D fallback. */
  isUnavailable: boolean
}

interface ArSessionOptions {
  /** Aligns to a tag that is reported as moved, in order to measure its new pose. */
  isMovedTagAllowed?: boolean
}

export function getUnavailableReason({ type }: ArStatus): ArUnavailableReason | null {
  return type === 'camera_denied' || type === 'unsupported' || type === 'tag_moved' ? type : null
}

function useArController(equipment: Equipment): ArController {
  const { tagPose } = equipment
  const unsentMap = useUnsentMap(equipment.id)
  const gravity = equipment.gravity ?? unsentMap?.gravity ?? null
  const map = useEquipmentMap(equipment).data ?? null
  const [controller] = useState(() => new ArController({ gravity, tagPose }))
  // Every snapshot has a new `tagPose` object, but only a new value invalidates the lock.
  const tagPoseJson = JSON.stringify(tagPose, ['position', 'rotation', 'x', 'y', 'z', 'w'])

  useEffect(() => controller.setMap(map), [controller, map])
  useEffect(() => controller.setTagFrame({ gravity, tagPose }), [controller, gravity, tagPose])
  useEffect(() => controller.resetAlignment(), [controller, tagPoseJson])
  useBackgroundInterruption(() => controller.resetAlignment())

  return controller
}

/** Requests the camera permission on mount. The camera runs while an `ArView` shows the session. */
export function useArSession(
  equipment: Equipment,
  { isMovedTagAllowed = false }: ArSessionOptions = {}
): ArSession {
  const { ar } = useServices()
  const { mediaImporter } = useSyncEngine()
  const isFocused = useIsFocused()
  const permission = usePermission('camera')
  const support = useFetchedData({ queryKey: ['isArSupported'] }, () => ar.isSupported())
  const { isCameraReleased, runWithCameraReleased } = useCameraRelease()
  const controller = useArController(equipment)
  const alignmentStatus = useStore(controller.store, (state) => state.alignmentState.status)
  const alignment = useStore(controller.store, selectAlignment)
  const trackingState = useStore(controller.store, (state) => state.trackingState)
  const actions = useMemo(
    () => createArActions(controller, mediaImporter),
    [controller, mediaImporter]
  )

  function getStatus(): ArStatus {
    if (equipment.isTagMoved && !isMovedTagAllowed) return { type: 'tag_moved' }
    if (support.status === 'loading') return { type: 'starting' }
    if (!support.data) return { type: 'unsupported' }
    if (permission === 'undetermined') return { type: 'starting' }
    if (permission === 'denied') return { type: 'camera_denied' }
    if (!isFocused || isCameraReleased) return { type: 'paused' }
    if (alignment) return { type: 'aligned', alignment }
    return { type: alignmentStatus === 'collecting' ? 'aligning' : 'searching' }
  }

  const status = getStatus()
  return {
    ...actions,
    runWithCameraReleased,
    equipment,
    controller,
    status,
    trackingState,
    isAligned: status.type === 'aligned',
    isUnavailable: getUnavailableReason(status) !== null
  }
}
