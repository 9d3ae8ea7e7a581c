import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { TAG_SIZE_MM } from '@domain/equipment/tag/tagImage'
import type { Equipment } from '@domain/equipment/types'
import type { Procedure, ProcedureVersion, PublishedStep } from '@domain/procedures/types'
import { calculateDistance } from '@domain/spatial/pose'

const TAG_RADIUS_M = TAG_SIZE_MM / 2 / 1000

/**
 * The steps of one of the equipment's published procedures. Their anchors are more precise
 * references than a tap on a photo. A step that was placed at the tag marks no fixed part.
 */
export function useReferenceSteps({ id, tagPose }: Equipment): PublishedStep[] {
  const procedure = useLiveQuery<Procedure>(
    {
      collectionPath: 'procedures',
      filters: [
        ['equipmentId', '==', id],
        ['status', '==', 'published']
      ]
    },
    { maxCount: 1 }
  ).data?.[0]
  const version = useLiveDocument<ProcedureVersion>(
    `procedures/${procedure?.id}/versions`,
    procedure && String(procedure.version)
  )
  const steps = version.data?.steps ?? []
  return steps.filter(({ anchor }) => calculateDistance(anchor, tagPose.position) > TAG_RADIUS_M)
}
