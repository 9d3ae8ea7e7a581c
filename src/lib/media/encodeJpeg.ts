import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
  type SaveOptions
} from 'expo-image-manipulator'

const JPEG_OPTIONS: SaveOptions = { format: SaveFormat.JPEG, compress: 0.8 }

async function saveResizedImage(
  sourceUri: string,
  maxSidePx: number,
  options: SaveOptions
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri)
  const original = await context.renderAsync()
  const scale = Math.min(1, maxSidePx / Math.max(original.width, original.height))
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync()
  const result = await resized.saveAsync(options)
  // Decoded bitmaps are large, and the garbage collector would free them too late.
  for (const nativeObject of [original, resized, context]) nativeObject.release()
  return result
}

/** Returns the URI of a temporary JPEG whose longer side is at most `maxSidePx`. */
export async function encodeJpeg(sourceUri: string, maxSidePx: number): Promise<string> {
  return (await saveResizedImage(sourceUri, maxSidePx, JPEG_OPTIONS)).uri
}

/** As `encodeJpeg`, but returns a `data:` URI, because iOS cannot print a local file in HTML. */
export async function encodeJpegDataUri(sourceUri: string, maxSidePx: number): Promise<string> {
  const { base64 } = await saveResizedImage(sourceUri, maxSidePx, { ...JPEG_OPTIONS, base64: true })
  return `data:image/jpeg;base64,${base64}`
}
