import { useRef, useState } from 'react'

import { getErrorCode } from '@/lib/query/getErrorCode'
import type { ErrorCode } from '@domain/common/errors'
import { parseTagPayload } from '@domain/equipment/tag/tagPayload'

import { useEquipment } from './useEquipment'

/** A code that is reported again within this interval is still in view. */
const REPEAT_SCAN_INTERVAL_MS = 2000

const UNKNOWN_TAG_ERROR_CODES: ErrorCode[] = ['common.not_found', 'common.permission_denied']

type TagScanStatus =
  | { type: 'searching' | 'loading' | 'not_a_tag' | 'unknown_tag' | 'offline' }
  | { type: 'error'; retry(): void }
  | { type: 'found'; equipmentId: string }

interface TagScan {
  status: TagScanStatus
  handleScan(text: string): void
}

/** Reduces the camera's repeated reports to one status, which changes only for a new code. */
export function useTagScan(): TagScan {
  const lastScanTimesMs = useRef(new Map<string, number>())
  const [equipmentId, setEquipmentId] = useState<string>()
  const [isLatestCodeInvalid, setIsLatestCodeInvalid] = useState(false)
  const equipment = useEquipment(equipmentId)

  function handleScan(text: string): void {
    const nowMs = performance.now()
    const lastScanTimeMs = lastScanTimesMs.current.get(text) ?? -Infinity
    lastScanTimesMs.current.set(text, nowMs)
    if (nowMs - lastScanTimeMs < REPEAT_SCAN_INTERVAL_MS) return

    const scannedId = parseTagPayload(text)
    setIsLatestCodeInvalid(scannedId === null)
    // Another code beside the tag must not cancel the tag's lookup.
    if (scannedId) setEquipmentId(scannedId)
  }

  function getStatus(): TagScanStatus {
    if (equipment.status === 'ready') return { type: 'found', equipmentId: equipment.data.id }
    if (equipmentId && equipment.status === 'loading') return { type: 'loading' }
    if (isLatestCodeInvalid) return { type: 'not_a_tag' }
    if (!equipmentId) return { type: 'searching' }
    if (equipment.status !== 'error') return { type: 'offline' }
    if (UNKNOWN_TAG_ERROR_CODES.includes(getErrorCode(equipment.error)))
      return { type: 'unknown_tag' }
    return { type: 'error', retry: equipment.retry }
  }

  return { status: getStatus(), handleScan }
}
