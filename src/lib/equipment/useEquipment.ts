import type { Loadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import type { Equipment, Site } from '@domain/equipment/types'

export function useEquipment(equipmentId: string | undefined): Loadable<Equipment> {
  return useLiveDocument('equipment', equipmentId, { isPersisted: true })
}

export function useSite(siteId: string | undefined): Loadable<Site> {
  return useLiveDocument('sites', siteId, { isPersisted: true })
}
