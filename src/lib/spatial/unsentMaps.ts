import type { OutboxChannel } from '@/lib/sync/Outbox'
import type { SaveSpatialMapRequest } from '@domain/spatial/callables'
import type { Point3 } from '@domain/spatial/types'

/** A saved map that waits in the outbox, with the fields that it will set on its equipment. */
export interface UnsentMap extends SaveSpatialMapRequest {
  gravity: Point3
  coverMediaKey: string
  /** The map file and its keyframes. */
  mediaKeys: string[]
}

/** The `streamId` of an entry is its `equipmentId`. */
export const SPATIAL_MAP_CHANNEL: OutboxChannel<UnsentMap> = { kind: 'spatialMap', maxBatchSize: 1 }
