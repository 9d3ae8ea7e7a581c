import type { Point3, Pose } from '@domain/spatial/types'

export interface Site {
  id: string
  orgId: string
  name: string
  /** IANA name, such as `Europe/Berlin`. */
  timeZone: string
  lat: number | null
  lng: number | null
  createdAt: number
}

export interface Equipment {
  id: string
  orgId: string
  siteId: string
  /** A copy of the site's name, so that a list costs one read per row. */
  siteName: string
  name: string
  model: string
  /** The readable asset number, such as P-101. */
  tagCode: string
  /** `tagCode` as returned by `createTagCodeKey`; unique within a site. */
  tagCodeKey: string
  /** Where the printed tag is mounted, such as "on the starter box". May be empty. */
  tagLocation: string
  spatialMapId: string | null
  /** Media key of the keyframe that represents the equipment in lists. */
  coverMediaKey: string | null
  /** Unit vector that points down, in the tag frame. The first map sets it. */
  gravity: Point3 | null
  /** Pose of the printed tag in the tag frame: the identity until the tag is moved. */
  tagPose: Pose
  /** True from "Tag was moved" until an expert stores the corrected `tagPose`. */
  isTagMoved: boolean
  searchPrefixes: string[]
  createdAt: number
}

/** A position on Earth in decimal degrees. */
export interface Coordinates {
  lat: number
  lng: number
}

export const MAX_LATITUDE_DEG = 90
export const MAX_LONGITUDE_DEG = 180
