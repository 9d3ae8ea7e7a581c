import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showError, showToast } from '@/lib/feedback/toast'
import type { ArSession } from '@/lib/spatial/useArSession'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { NormalizedPoint, ScanMode } from '@domain/spatial/types'

import { saveMap } from './saveMap'
import { type ScanProgress, ScanRecorder } from './ScanRecorder'

export interface Mapping {
  /** Null until the expert has chosen one. */
  scanMode: ScanMode | null
  /** Null until the expert has tapped the centre. */
  progress: ScanProgress | null
  isSaving: boolean
  isSaved: boolean
  selectScanMode(scanMode: ScanMode): void
  /** Starts the scan around the surface at `point` of the camera view. */
  startScan(point: NormalizedPoint): void
  discardScan(): void
  saveScan(): void
}

export function useMapping({ controller, equipment }: ArSession): Mapping {
  const { t } = useTranslation('spatial')
  const engine = useSyncEngine()
  const [scanMode, setScanMode] = useState<ScanMode | null>(null)
  const [recorder, setRecorder] = useState<ScanRecorder | null>(null)
  const [progress, setProgress] = useState<ScanProgress | null>(null)

  useEffect(() => recorder?.start(setProgress), [recorder])

  const save = useMutation({
    mutationFn: async (finishedRecorder: ScanRecorder) =>
      saveMap(engine, equipment, await finishedRecorder.buildMap()),
    onSuccess() {
      const description = engine.connection.isOnline() ? undefined : t('mapping.savedOffline')
      showToast({ message: t('mapping.saved'), description })
      playSuccessHaptic()
    },
    onError: showError
  })

  async function startScan(point: NormalizedPoint): Promise<void> {
    if (!scanMode || recorder) return
    const center = await controller.findWorldPoint(point)
    const alignment = controller.getAlignment()
    if (!center || !alignment) {
      showToast({ type: 'warning', message: t('noSurface') })
      return
    }
    const dependencies = { controller, mediaImporter: engine.mediaImporter }
    setRecorder(new ScanRecorder(dependencies, { alignment, scanMode, center }))
    playSuccessHaptic()
  }

  return {
    scanMode,
    progress: recorder && progress,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    selectScanMode: setScanMode,
    startScan: (point) => void startScan(point),
    discardScan() {
      setScanMode(null)
      setRecorder(null)
      setProgress(null)
    },
    saveScan() {
      if (recorder) save.mutate(recorder)
    }
  }
}
