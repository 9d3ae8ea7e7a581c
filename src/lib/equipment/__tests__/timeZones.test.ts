import { getCalendars } from 'expo-localization'

import {
  filterTimeZones,
  formatTimeZone,
  getDeviceTimeZone,
  listTimeZoneOptions
} from '@/lib/equipment/timeZones'
import { timeZoneSchema } from '@domain/equipment/schemas'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))

const options = listTimeZoneOptions()

it.each([
  ['rotterdam', 'Europe/Amsterdam'],
  [' NORWAY ', 'Europe/Oslo'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['calcutta', 'Asia/Kolkata']
])('finds %j as %s', (searchText, expectedId) => {
  expect(filterTimeZones(options, searchText).map(({ id }) => id)).toEqual([expectedId])
})

it('offers only zones that the server accepts', () => {
  expect(options.filter(({ id }) => timeZoneSchema.validate(id).error)).toEqual([])
})

it('formats a zone as its city and its common name', () => {
  expect(formatTimeZone('America/Los_Angeles')).toBe('Los Angeles · Pacific Time')
})

it.each([
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['GMT+01:00', null],
  ['Etc/GMT+5', null],
  ['Antarctica/New_Station', null],
  [undefined, null],
  [null, null]
])('converts the device zone %j to %j', (timeZone, expectedTimeZone) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }])

  expect(getDeviceTimeZone()).toBe(expectedTimeZone)
})
