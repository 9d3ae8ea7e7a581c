export type MediaErrorCode = 'media.photo_too_large'
