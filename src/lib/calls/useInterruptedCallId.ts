import Joi from 'joi'
import { useCallback, useEffect, useMemo, useState } from 'react'

import type { RecordFormat } from '@/lib/sync/UserStorage'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { CallRequest } from '@domain/calls/callables'

import { useCallsState } from './useCalls'

const RECORD_ID = 'latest'
/** Keeps the write from competing with the connection set-up. */
const WRITE_DELAY_MS = 1000

/** @storedFormat */
export const OPEN_CALL_FORMAT: RecordFormat<CallRequest> = {
  name: 'openCall',
  version: 1,
  schema: Joi.object({ callId: Joi.string() })
}

interface InterruptedCallId {
  callId: string | null
  clearCallId(): void
}

/** A speaker's call id is stored while the call lasts, so one found at launch was interrupted. */
export function useInterruptedCallId(): InterruptedCallId {
  const { storage } = useSyncEngine()
  const session = useCallsState((state) => state.session)
  const records = useMemo(() => storage.openStore(OPEN_CALL_FORMAT), [storage])
  const [callId, setCallId] = useState<string | null>(null)
  if (session && callId) setCallId(null)

  const clearCallId = useCallback(() => {
    setCallId(null)
    records.removeRecords([RECORD_ID]).catch(console.warn)
  }, [records])

  useEffect(() => {
    records.readRecord(RECORD_ID).then((record) => setCallId(record?.callId ?? null), console.warn)
  }, [records])

  useEffect(() => {
    if (!session || session.role === 'viewer') return
    const record = { callId: session.store.getState().call.id }
    const timer = setTimeout(
      () => records.writeRecord(RECORD_ID, record).catch(console.warn),
      WRITE_DELAY_MS
    )
    return () => {
      clearTimeout(timer)
      clearCallId()
    }
  }, [clearCallId, records, session])

  return { callId, clearCallId }
}
