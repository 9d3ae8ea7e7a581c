// Run `npx tsx dev/seed/assetRenderer/renderSeedAssets.ts` after a change to the pump room.

import { writeFile } from 'node:fs/promises'
import path from 'node:path'

import { chromium, type Page } from '@playwright/test'
import { build } from 'esbuild'

import { SAMPLE_CLIP_DURATION_MS, SAMPLE_FILE_NAMES } from '@dev/fakes/sampleMedia'
import { PART_NAMES } from '@dev/pumpRoom/model/layout'
import { createRoomModel } from '@dev/pumpRoom/model/roomModel'
import {
  type AlignedDevice,
  createAlignedDevice,
  measureSurface,
  scanRoom
} from '@dev/pumpRoom/scanRoom'
import {
  getOverviewViewpoint,
  getPartViewpoint,
  type Viewpoint
} from '@dev/pumpRoom/view/viewpoint'
import { getLaunchOptions } from '@dev/scripts/chromium'
import {
  getSeedAssetPath,
  getThumbnailFileName,
  MANIFEST_FILE_NAME,
  MAP_FILE_NAME
} from '@dev/seed/assets/seedAssets'
import { serializeMapFile } from '@domain/spatial/mapFile'
import { transformViewToTag, transformWorldToTag } from '@domain/spatial/pose'
import { VIEW_CENTER } from '@domain/spatial/projection'
import type { Size } from '@domain/spatial/types'

const PHOTO_SIZE: Size = { width: 1024, height: 768 }
const CLIP_SIZE: Size = { width: 640, height: 480 }
const CLIP_FRAME_COUNT = 45
const PUBLIC_DIRECTORY = path.join(__dirname, '../../public')

async function writeDataUrl(filePath: string, dataUrl: string): Promise<void> {
  await writeFile(filePath, dataUrl.slice(dataUrl.lastIndexOf(',') + 1), 'base64')
}

function renderPhoto(
  page: Page,
  viewpoint: Viewpoint
): Promise<{ photo: string; thumbnail: string }> {
  return page.evaluate((view) => window.assetRenderer.renderPhoto(view), {
    viewpoint,
    size: PHOTO_SIZE
  })
}

async function writeSeedImage(page: Page, fileName: string, viewpoint: Viewpoint): Promise<void> {
  const { photo, thumbnail } = await renderPhoto(page, viewpoint)
  await writeDataUrl(getSeedAssetPath(fileName), photo)
  await writeDataUrl(getSeedAssetPath(getThumbnailFileName(fileName)), thumbnail)
}

async function writeMap(page: Page, device: AlignedDevice): Promise<void> {
  const { map, viewpoints } = scanRoom(device)
  await writeFile(getSeedAssetPath(MAP_FILE_NAME), serializeMapFile(map))
  for (const [fileName, viewpoint] of viewpoints) await writeSeedImage(page, fileName, viewpoint)
}

async function writeParts(
  page: Page,
  { camera, sensors, alignment }: AlignedDevice
): Promise<void> {
  const entries = []
  for (const partName of PART_NAMES) {
    const fileName = `part-${partName}.jpg`
    const viewpoint = getPartViewpoint(partName)
    camera.setViewpoint(viewpoint)
    const position = measureSurface(sensors, VIEW_CENTER)
    if (!position) throw new Error(`The hit test for partName (${partName}) found no surface`)

    const anchor = transformWorldToTag(position, alignment.originPose)
    const view = transformViewToTag(sensors.getCameraView(), alignment.originPose)
    entries.push([partName, { anchor, keyframe: { ...view, mediaKey: fileName } }])
    await writeSeedImage(page, fileName, viewpoint)
  }
  const manifest = { parts: Object.fromEntries(entries) }
  await writeFile(getSeedAssetPath(MANIFEST_FILE_NAME), `${JSON.stringify(manifest, null, 2)}\n`)
}

async function writeSampleMedia(page: Page): Promise<void> {
  const closeUp = getPartViewpoint('casingBolts')
  const cameraPhoto = await renderPhoto(page, closeUp)
  const libraryPhoto = await renderPhoto(page, getOverviewViewpoint(PHOTO_SIZE))
  const clip = await page.evaluate((options) => window.assetRenderer.recordClip(options), {
    viewpoints: Array.from({ length: CLIP_FRAME_COUNT }, (_, index) => ({
      ...closeUp,
      azimuthDeg: index - 30
    })),
    size: CLIP_SIZE,
    durationMs: SAMPLE_CLIP_DURATION_MS
  })
  await writeDataUrl(path.join(PUBLIC_DIRECTORY, SAMPLE_FILE_NAMES.cameraPhoto), cameraPhoto.photo)
  await writeDataUrl(
    path.join(PUBLIC_DIRECTORY, SAMPLE_FILE_NAMES.libraryPhoto),
    libraryPhoto.photo
  )
  await writeDataUrl(path.join(PUBLIC_DIRECTORY, SAMPLE_FILE_NAMES.clip), clip)
}

async function renderSeedAssets(): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'browserEntry.ts')],
    bundle: true,
    write: false
  })
  const browser = await chromium.launch(getLaunchOptions())
  try {
    const page = await browser.newPage()
    for (const { text } of outputFiles) await page.addScriptTag({ content: text })
    const device = createAlignedDevice(createRoomModel(), {
      seed: 'seed-assets',
      size: PHOTO_SIZE,
      gravity: null
    })
    await writeMap(page, device)
    await writeParts(page, device)
    await writeSampleMedia(page)
  } finally {
    await browser.close()
  }
}

void renderSeedAssets()
