import { rawTimeZones } from '@vvo/tzdb'
import { getCalendars } from 'expo-localization'

import { getTimeZoneCity } from '@/lib/time/siteDate'
import { splitIntoWords } from '@domain/common/search'
import { timeZoneSchema } from '@domain/equipment/schemas'

interface TimeZoneOption {
  /** The IANA name. */
  id: string
  /** The country and its main cities. */
  region: string
  searchWords: string[]
}

export function listTimeZoneOptions(): TimeZoneOption[] {
  const options = rawTimeZones.map((zone) => {
    const region = [zone.countryName, zone.mainCities.join(', ')].filter(Boolean).join(' · ')
    const names = [region, zone.name, zone.alternativeName, zone.abbreviation, ...zone.group]
    return { id: zone.name, region, searchWords: splitIntoWords(names.join(' ')) }
  })
  return [...options, { id: 'UTC', region: '', searchWords: ['utc', 'gmt'] }]
}

export function filterTimeZones(options: TimeZoneOption[], searchText: string): TimeZoneOption[] {
  const terms = splitIntoWords(searchText)
  return options.filter(({ searchWords }) =>
    terms.every((term) => searchWords.some((word) => word.startsWith(term)))
  )
}

/** For example "Berlin · Central European Time". */
export function formatTimeZone(timeZone: string): string {
  const zone = rawTimeZones.find(({ name, group }) => name === timeZone || group.includes(timeZone))
  return [getTimeZoneCity(timeZone), zone?.alternativeName].filter(Boolean).join(' · ')
}

/** Returns null if the device reports a fixed offset, or a name that the server would refuse. */
export function getDeviceTimeZone(): string | null {
  const { error, value: timeZone } = timeZoneSchema.required().validate(getCalendars()[0].timeZone)
  return error ? null : timeZone
}
