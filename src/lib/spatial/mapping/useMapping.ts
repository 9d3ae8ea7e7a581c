import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showError, showToast } from '@/lib/feedback/toast'
import { useIsForeground } from '@/lib/lifecycle/useIsForeground'
import type { ArSession } from '@/lib/spatial/useArSession'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { type ScanSnapshot, summarizeSnapshot } from '@domain/spatial/scanSnapshot'
import type { NormalizedPoint, ScanMode } from '@domain/spatial/types'

import { saveMap } from './saveMap'
import { type ScanProgress, ScanRecorder } from './ScanRecorder'
import { useScanCheckpoint } from './useScanCheckpoint'

export interface Mapping {
  /** An earlier, unsaved scan, until it is resumed or discarded. Undefined while it is read. */
  storedScan: ScanSnapshot | null | undefined
  /** Null until the expert has chosen one. */
  scanMode: ScanMode | null
  /** Null until the expert has tapped the centre. */
  progress: ScanProgress | null
  /** The percentage that `discardScan` would lose. */
  coverage: number
  isSaving: boolean
  isSaved: boolean
  selectScanMode(scanMode: ScanMode): void
  /** Starts the scan around the surface at `point` of the camera view. */
  startScan(point: NormalizedPoint): void
  resumeScan(): void
  /** Resolves once the scan is on the device, to be resumed later. */
  storeScan(): Promise<void>
  discardScan(): void
  saveScan(): void
}

export function useMapping({ controller, equipment }: ArSession): Mapping {
  const { t } = useTranslation('spatial')
  const engine = useSyncEngine()
  const checkpoint = useScanCheckpoint(equipment.id)
  const isForeground = useIsForeground()
  const [storedScan, setStoredScan] = useState<ScanSnapshot | null>()
  const [scanMode, setScanMode] = useState<ScanMode | null>(null)
  const [recorder, setRecorder] = useState<ScanRecorder | null>(null)
  const [progress, setProgress] = useState<ScanProgress | null>(null)
  const dependencies = { controller, mediaImporter: engine.mediaImporter }
  const keyframeCount = progress?.keyframes.length ?? 0

  const save = useMutation({
    async mutationFn(finishedRecorder: ScanRecorder) {
      await saveMap(engine, equipment, await finishedRecorder.buildMap())
      await checkpoint.removeSnapshot()
    },
    onSuccess() {
      const description = engine.connection.isOnline() ? undefined : t('mapping.savedOffline')
      showToast({ message: t('mapping.saved'), description })
      playSuccessHaptic()
    },
    onError: showError
  })

  async function storeScan(): Promise<void> {
    if (recorder && !save.isPending && !save.isSuccess) {
      await checkpoint.writeSnapshot(recorder.createSnapshot())
    }
  }

  const readStoredScan = useEffectEvent(() => checkpoint.readSnapshot().catch(showError))
  const storeScanInBackground = useEffectEvent(() => storeScan().catch(showError))

  useEffect(() => void readStoredScan().then((snapshot) => setStoredScan(snapshot ?? null)), [])
  useEffect(() => recorder?.startRecording(setProgress), [recorder])
  useEffect(() => {
    if (keyframeCount > 0) void storeScanInBackground()
  }, [keyframeCount, isForeground])

  async function startScan(point: NormalizedPoint): Promise<void> {
    if (!scanMode || recorder) return
    const center = await controller.findWorldPoint(point)
    const alignment = controller.getAlignment()
    if (!center || !alignment) {
      showToast({ type: 'warning', message: t('noSurface') })
      return
    }
    setRecorder(new ScanRecorder(dependencies, { alignment, scanMode, center }))
    playSuccessHaptic()
  }

  return {
    storedScan,
    scanMode,
    progress: recorder && progress,
    coverage: (storedScan ? summarizeSnapshot(storedScan) : progress)?.coverage ?? 0,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    selectScanMode: setScanMode,
    startScan: (point) => void startScan(point),
    resumeScan() {
      if (!storedScan) return
      setScanMode(storedScan.scanMode)
      setRecorder(new ScanRecorder(dependencies, storedScan))
      setStoredScan(null)
    },
    storeScan,
    discardScan() {
      checkpoint.removeSnapshot().catch(showError)
      setStoredScan(null)
      setScanMode(null)
      setRecorder(null)
      setProgress(null)
    },
    saveScan() {
      if (recorder) save.mutate(recorder)
    }
  }
}
