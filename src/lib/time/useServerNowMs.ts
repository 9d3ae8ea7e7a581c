import { millisecondsInMinute } from 'date-fns/constants'

import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { useFetchedData } from '@/lib/query/useFetchedData'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { getServerTimeCallable } from '@domain/time/callables'

import { useNowMs } from './useNowMs'

const OFFSET_STALE_TIME_MS = 5 * millisecondsInMinute

/** The server's time, updated every `intervalMs`. Offline, it uses the last known offset. */
export function useServerNowMs(intervalMs: number): number {
  const { callFunction } = useServices()
  const { clock } = useJobsEngine()
  const isOnline = useIsOnline()

  async function sampleServerTime(): Promise<void> {
    const sentAt = Date.now()
    const { serverTimeMs } = await callFunction(getServerTimeCallable, {})
    await clock.recordSample(sentAt, serverTimeMs)
  }

  const offsetMs = useFetchedData(
    { queryKey: ['serverClockOffset'], staleTimeMs: OFFSET_STALE_TIME_MS },
    async () => {
      if (isOnline) await sampleServerTime().catch(console.warn)
      return clock.getNowMs() - Date.now()
    }
  )
  return useNowMs(intervalMs) + (offsetMs.data ?? 0)
}
