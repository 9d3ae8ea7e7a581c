export type MediaContentType = 'image/jpeg' | 'video/mp4' | 'video/quicktime' | 'application/json'

export type MediaPurpose = 'map' | 'keyframe' | 'step' | 'evidence' | 'message'

/** A file on this device. */
export interface LocalFile {
  uri: string
  contentType: MediaContentType
  sizeBytes: number
}

/** A temporary file from a camera or the photo library. A photo may be in any image format. */
export type CapturedMedia =
  | { kind: 'photo'; uri: string }
  | { kind: 'video'; uri: string; contentType: 'video/mp4' | 'video/quicktime'; durationMs: number }

/** The `media` document, which exists once the server has confirmed an upload. */
export interface MediaDocument {
  orgId: string
  key: string
  uploadedBy: string
  contentType: MediaContentType
  sizeBytes: number
  /** Measured from the file of a step's video. Null for other files, and if it is unreadable. */
  durationMs: number | null
  confirmedAt: number
}
