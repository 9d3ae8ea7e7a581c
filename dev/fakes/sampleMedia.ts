/** Renders of the pump room in `dev/public`, which the preview serves from its root. */
export const SAMPLE_FILE_NAMES = {
  cameraPhoto: 'sample-camera-photo.jpg',
  libraryPhoto: 'sample-library-photo.jpg',
  clip: 'sample-clip.mp4'
}

export const SAMPLE_CLIP_DURATION_MS = 3000
