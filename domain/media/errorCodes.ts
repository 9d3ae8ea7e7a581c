export type MediaErrorCode =
  | 'media.photo_too_large'
  | 'media.video_too_large'
  | 'media.video_too_long'
  | 'media.map_too_large'
  | 'media.upload_pending'
  | 'media.upload_failed'
  | 'media.download_failed'
  | 'media.already_confirmed'
