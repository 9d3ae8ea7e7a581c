import { readFile } from 'node:fs/promises'

import { createHttpMediaStore } from '@/adapters/httpMediaStore'
import { getSeedAssetPath } from '@dev/seed/assets/seedAssets'
import { createMediaKey, getThumbnailKey, parseMediaKey } from '@domain/media/mediaKey'
import type { MediaPurpose } from '@domain/media/types'

import type { SeedAccount, SeedOrganisation } from './organisation'

export function uploadBytes(
  uploader: Pick<SeedAccount, 'callFunction'>,
  key: string,
  body: Uint8Array<ArrayBuffer>
): Promise<void> {
  const mediaStore = createHttpMediaStore(uploader.callFunction, ({ url, headers }) =>
    fetch(url, { method: 'PUT', headers, body })
  )
  const { contentType } = parseMediaKey(key)
  return mediaStore.put(key, { uri: key, contentType, sizeBytes: body.length })
}

interface ImageUpload {
  uploader: SeedAccount
  purpose: MediaPurpose
  /** A file in `dev/seed/assets`. */
  fileName: string
}

/** Uploads an image with its thumbnail, and returns its media key. */
export async function uploadImage(
  { id: orgId, uploads }: SeedOrganisation,
  { uploader, purpose, fileName }: ImageUpload
): Promise<string> {
  const fileId = fileName.replace('.jpg', '')
  const contentType = 'image/jpeg'
  const key = createMediaKey({ orgId, uploaderId: uploader.id, purpose, fileId, contentType })

  async function uploadFiles(): Promise<void> {
    const thumbnail = await readFile(getSeedAssetPath(getThumbnailKey(fileName)))
    await uploadBytes(uploader, getThumbnailKey(key), thumbnail)
    await uploadBytes(uploader, key, await readFile(getSeedAssetPath(fileName)))
  }

  if (!uploads.has(key)) uploads.set(key, uploadFiles())
  await uploads.get(key)
  return key
}
