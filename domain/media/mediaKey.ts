import Joi from 'joi'

import type { MediaContentType, MediaPurpose } from './types'

export interface MediaKeyParts {
  orgId: string
  uploaderId: string
  purpose: MediaPurpose
  fileId: string
  contentType: MediaContentType
}

const PURPOSES: MediaPurpose[] = ['map', 'keyframe', 'step', 'evidence', 'message']

const CONTENT_TYPES: Record<string, MediaContentType> = {
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  json: 'application/json'
}

const SEGMENT = '([\\w-]{1,128})'
const MEDIA_KEY_PATTERN = new RegExp(
  `^${SEGMENT}/${SEGMENT}/(${PURPOSES.join('|')})/${SEGMENT}\\.(${Object.keys(CONTENT_TYPES).join('|')})$`
)

export const mediaKeySchema = Joi.string().pattern(MEDIA_KEY_PATTERN, 'media key')

export function createMediaKey(parts: MediaKeyParts): string {
  const { orgId, uploaderId, purpose, fileId, contentType } = parts
  const extension = Object.keys(CONTENT_TYPES).find((name) => CONTENT_TYPES[name] === contentType)
  return `${orgId}/${uploaderId}/${purpose}/${fileId}.${extension}`
}

export function parseMediaKey(key: string): MediaKeyParts {
  const [, orgId, uploaderId, purposeName, fileId, extension] = MEDIA_KEY_PATTERN.exec(key) ?? []
  const purpose = PURPOSES.find((candidate) => candidate === purposeName)
  const contentType = extension && CONTENT_TYPES[extension]
  if (!orgId || !uploaderId || !purpose || !fileId || !contentType) {
    throw new TypeError(`key (${key}) is not a media key`)
  }
  return { orgId, uploaderId, purpose, fileId, contentType }
}

/** The id of the `media` document of `key`; a document id cannot contain `/`. */
export function getMediaDocumentId(key: string): string {
  return key.replaceAll('/', ':')
}

/** Every photo and video has a small JPEG under this key. */
export function getThumbnailKey(key: string): string {
  return key.replace(/\.\w+$/, '-thumbnail.jpg')
}

export function isVideoKey(key: string): boolean {
  return parseMediaKey(key).contentType.startsWith('video/')
}

/** The keys of all files that make up `key`. The thumbnail is first, as it is uploaded first. */
export function listFileKeys(key: string): string[] {
  return parseMediaKey(key).contentType === 'application/json' ? [key] : [getThumbnailKey(key), key]
}
