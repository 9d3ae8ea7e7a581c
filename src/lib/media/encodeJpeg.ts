import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const JPEG_QUALITY = 0.8

/** Returns the URI of a temporary JPEG whose longer side is at most `maxSidePx`. */
export async function encodeJpeg(sourceUri: string, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri)
  const original = await context.renderAsync()
  const scale = Math.min(1, maxSidePx / Math.max(original.width, original.height))
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync()
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  // Decoded bitmaps are large, and the garbage collector would free them too late.
  for (const nativeObject of [original, resized, context]) nativeObject.release()
  return uri
}
