import { useEffect, useState } from 'react'

import type { Loadable } from '@/lib/query/loadable'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'

import { readRunPosition, type RunPosition } from './runPosition'

/** Reads the position once per mount. A failed read counts as no position. */
export function useStoredRunPosition(): Loadable<RunPosition | null> {
  const { storage } = useSyncEngine()
  const [position, setPosition] = useState<RunPosition | null>()

  useEffect(() => {
    readRunPosition(storage).then(setPosition, () => setPosition(null))
  }, [storage])

  return position === undefined ? { status: 'loading' } : { status: 'ready', data: position }
}
