import type { Coordinates, Site } from '@domain/equipment/types'

export function getSiteCoordinates({ lat, lng }: Pick<Site, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng }
}
