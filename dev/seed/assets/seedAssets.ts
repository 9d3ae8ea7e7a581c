import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { PartName } from '@dev/pumpRoom/model/layout'
import type { Keyframe, Point3, SpatialMapFile } from '@domain/spatial/types'

// `dev/seed/assetRenderer/renderSeedAssets.ts` writes the other files in this directory. In them,
// every `mediaKey` is the file name of an image, which the seed replaces with the uploaded key.

export const MAP_FILE_NAME = 'map.json'
export const MANIFEST_FILE_NAME = 'manifest.json'

/** Geometry is in the tag frame of the map. */
interface SeedManifest {
  parts: Record<PartName, { anchor: Point3; keyframe: Keyframe }>
}

export function getSeedAssetPath(fileName: string): string {
  return path.join(__dirname, fileName)
}

export function getThumbnailFileName(imageFileName: string): string {
  return imageFileName.replace('.jpg', '-thumbnail.jpg')
}

export function readSeedMap(): SpatialMapFile {
  return JSON.parse(readFileSync(getSeedAssetPath(MAP_FILE_NAME), 'utf8'))
}

export function readSeedManifest(): SeedManifest {
  return JSON.parse(readFileSync(getSeedAssetPath(MANIFEST_FILE_NAME), 'utf8'))
}
