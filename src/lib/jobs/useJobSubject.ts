import { useEquipment, useSite } from '@/lib/equipment/useEquipment'
import { combineLoadables, type Loadable, mapLoadable } from '@/lib/query/loadable'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import type { Job } from '@domain/jobs/types'
import type { Procedure } from '@domain/procedures/types'

export type JobSubject = Pick<
  Job,
  'procedureTitle' | 'equipmentName' | 'tagCode' | 'coverMediaKey' | 'siteName' | 'siteTimeZone'
>

/** The fields that a new job for `procedureId` gets. Stays `loading` while the id is empty. */
export function useJobSubject(procedureId: string): Loadable<JobSubject> {
  const procedure = useLiveDocument<Procedure>('procedures', procedureId)
  const equipment = useEquipment(procedure.data?.equipmentId)
  const site = useSite(equipment.data?.siteId)

  return mapLoadable(
    combineLoadables(procedure, combineLoadables(equipment, site)),
    ([
      { title, publishedSummary },
      [{ name, tagCode, coverMediaKey }, { name: siteName, timeZone }]
    ]) => ({
      procedureTitle: publishedSummary?.title ?? title,
      equipmentName: name,
      tagCode,
      coverMediaKey,
      siteName,
      siteTimeZone: timeZone
    })
  )
}
