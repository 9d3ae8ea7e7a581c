import { idSchema } from '@domain/common/schemas'

/** Distinguishes a tag from the serial numbers and other QR codes on a machine. */
const TAG_PAYLOAD_PREFIX = 'stepmark://equipment/'

export function createTagPayload(equipmentId: string): string {
  return TAG_PAYLOAD_PREFIX + equipmentId
}

/** Returns the equipment id, or null if `text` is not the payload of a tag. */
export function parseTagPayload(text: string): string | null {
  const payload = text.trim()
  if (!payload.startsWith(TAG_PAYLOAD_PREFIX)) return null
  const equipmentId = payload.slice(TAG_PAYLOAD_PREFIX.length)
  return idSchema.validate(equipmentId).error ? null : equipmentId
}
