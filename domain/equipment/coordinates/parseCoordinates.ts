import type { CoordinatesErrorCode } from '@domain/equipment/errorCodes'
import { type Coordinates, MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '@domain/equipment/types'

import { type AnglePair, listAnglePairs } from './listAnglePairs'
import { extractCoordinateText, findLink } from './mapLink'
import type { Angle } from './parseAngle'

/** `coordinates` is null for blank text, because a site's location is optional. */
type CoordinatesResult = { coordinates: Coordinates | null } | { errorCode: CoordinatesErrorCode }

const TEXT_MAX_LENGTH = 2000
/** Six decimals of a degree are about 11 cm. */
const DECIMAL_PLACES = 6
/** `51,9` is either one number or two. */
const SINGLE_COMMA_PATTERN = /^\D*\d+,\d+\D*$/

function isLatitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'N' || hemisphere === 'S'
}

function isSouthOrWest({ hemisphere }: Angle): boolean {
  return hemisphere === 'S' || hemisphere === 'W'
}

function hasHemisphereConflict([first, second]: AnglePair): boolean {
  if (!first.hemisphere) return false
  return (
    isLatitude(first) === isLatitude(second) ||
    [first, second].some((angle) => angle.sign === (isSouthOrWest(angle) ? '+' : '-'))
  )
}

/** Adding 0 converts -0 to 0. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(DECIMAL_PLACES)) + 0
}

function convertToDegrees(angle: Angle): number {
  const magnitude = angle.degrees + angle.minutes / 60 + angle.seconds / 3600
  return roundDegrees(angle.sign === '-' || isSouthOrWest(angle) ? -magnitude : magnitude)
}

function convertToCoordinates(pair: AnglePair): CoordinatesResult {
  if (hasHemisphereConflict(pair)) return { errorCode: 'equipment.hemisphere_conflict' }
  if (pair.some(({ minutes, seconds }) => minutes >= 60 || seconds >= 60)) {
    return { errorCode: 'equipment.minutes_out_of_range' }
  }
  const [first, second] = pair
  const lat = convertToDegrees(isLatitude(second) ? second : first)
  const lng = convertToDegrees(isLatitude(second) ? first : second)
  if (Math.abs(lat) > MAX_LATITUDE_DEG) return { errorCode: 'equipment.latitude_out_of_range' }
  if (Math.abs(lng) > MAX_LONGITUDE_DEG) return { errorCode: 'equipment.longitude_out_of_range' }
  return { coordinates: { lat, lng } }
}

/**
 * Parses decimal degrees, degrees with minutes and seconds, or a map link. The latitude comes
 * first unless hemisphere letters say otherwise.
 */
export function parseCoordinates(text: string): CoordinatesResult {
  const trimmedText = text.trim()
  if (trimmedText === '') return { coordinates: null }
  if (trimmedText.length > TEXT_MAX_LENGTH)
    return { errorCode: 'equipment.coordinates_unrecognised' }

  const link = findLink(trimmedText)
  const coordinateText = link ? extractCoordinateText(link) : trimmedText
  if (coordinateText === null) return { errorCode: 'equipment.link_without_coordinates' }

  const [pair, alternativePair] = listAnglePairs(coordinateText)
  if (!pair) return { errorCode: 'equipment.coordinates_unrecognised' }
  if (alternativePair || SINGLE_COMMA_PATTERN.test(coordinateText)) {
    return { errorCode: 'equipment.coordinates_ambiguous' }
  }
  return convertToCoordinates(pair)
}

/** Returns text that `parseCoordinates` reads back. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${roundDegrees(lat)}, ${roundDegrees(lng)}`
}
