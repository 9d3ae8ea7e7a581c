import { useState } from 'react'

import { getDeviceTimeZone } from '@/lib/equipment/timeZones'
import { useEquipment, useSite } from '@/lib/equipment/useEquipment'
import { getSiteDate } from '@/lib/time/siteDate'
import { useNowMs } from '@/lib/time/useNowMs'

import type { HistoryFilters } from './historyFilters'

export interface HistoryFilterState {
  filters: HistoryFilters
  /** Defines the days of the list: the site's zone, or the device's while it spans all sites. */
  timeZone: string
  isTimeZoneLoading: boolean
  /** In `timeZone`, as `YYYY-MM-DD`. */
  today: string
  changeFilters(changes: Partial<HistoryFilters>): void
  clearFilters(): void
}

export function useHistoryFilters(initialFilters: HistoryFilters): HistoryFilterState {
  const [filters, setFilters] = useState(initialFilters)
  const nowMs = useNowMs()
  const equipment = useEquipment(filters.equipmentId)
  const siteId = filters.siteId ?? equipment.data?.siteId
  const site = useSite(siteId)
  const timeZone = site.data?.timeZone ?? getDeviceTimeZone() ?? 'UTC'
  const isEquipmentLoading = filters.equipmentId !== undefined && equipment.status === 'loading'

  return {
    filters,
    timeZone,
    isTimeZoneLoading: isEquipmentLoading || (siteId !== undefined && site.status === 'loading'),
    today: getSiteDate(nowMs, timeZone),
    changeFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters({ scope: filters.scope })
  }
}
