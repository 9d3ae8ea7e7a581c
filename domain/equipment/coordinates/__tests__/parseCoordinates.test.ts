import fc from 'fast-check'

import { formatCoordinates, parseCoordinates } from '@domain/equipment/coordinates/parseCoordinates'

describe('parseCoordinates', () => {
  it.each([
    '51.92, -4.48',
    '51.92,-4.48',
    ' (51.92\t−4.48)\n',
    '\u200e+51.92 / –4.48.',
    'Latitude: 51.92, Longitude: -4.48',
    '51,92 -4,48',
    '51,92; -4,48',
    '51,92, -4,48',
    '51,92,-4,48',
    '51.92° N, 4.48° W',
    '51,92º n 4,48º w',
    'N51.92 W4.48',
    '51.92N4.48W',
    '4.48 W, 51.92 N',
    '51.92 N, -4.48 W',
    `51°55'12.0"N 4°28'48.0"W`,
    '51° 55′ 12″ N, 4° 28′ 48″ W',
    `51°55’12” -4°28'48''`,
    'N 51° 55.200 W 004° 28.800',
    '51 55 12 N 4 28 48 W',
    'geo:51.92,-4.48;u=30',
    'https://www.google.com/maps/@51.92,-4.48,15z',
    'https://www.google.de/maps/place/Plant/@50.1,-3.2,9z/data=!3m1!8m2!3d51.92!4d-4.48!16s',
    'https://www.google.com/maps/search/?api=1&query=51.92%2C-4.48',
    'https://www.google.com/maps/search/51.92,+-4.48',
    'North plant\nhttps://maps.apple.com/?ll=51.92,-4.48&q=Plant',
    'https://www.openstreetmap.org/?mlat=51.92&mlon=-4.48#map=9/50.1/-3.2',
    'https://www.openstreetmap.org/#map=17/51.92/-4.48',
    'https://www.bing.com/maps?cp=51.92%7E-4.48&lvl=11'
  ])('parses %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ coordinates: { lat: 51.92, lng: -4.48 } })
  })

  it('applies the sign of zero degrees to the minutes', () => {
    expect(parseCoordinates(`-0°30' -0°15'`)).toEqual({ coordinates: { lat: -0.5, lng: -0.25 } })
  })

  it('returns null coordinates for blank text', () => {
    expect(parseCoordinates(' \n')).toEqual({ coordinates: null })
  })

  it.each([
    ['51,92', 'coordinates_ambiguous'],
    ['(51,92)', 'coordinates_ambiguous'],
    ['51,92,4', 'coordinates_ambiguous'],
    ['51.92', 'coordinates_unrecognised'],
    ['51° 55', 'coordinates_unrecognised'],
    ['51.92,4,12', 'coordinates_unrecognised'],
    ['51.92 - 4.48', 'coordinates_unrecognised'],
    ['51.92 N, 4.48 O', 'coordinates_unrecognised'],
    ['Rotterdam', 'coordinates_unrecognised'],
    ['51.92 N, 4.48 S', 'hemisphere_conflict'],
    ['-51.92 N, 4.48 E', 'hemisphere_conflict'],
    ['-118.24, 34.05', 'latitude_out_of_range'],
    ['51.92, 184.48', 'longitude_out_of_range'],
    [`51°61'N 4°28'E`, 'minutes_out_of_range'],
    ['https://maps.app.goo.gl/a1B2c3', 'link_without_coordinates'],
    ['geo:0,0?q=Rotterdam', 'link_without_coordinates'],
    ['https://yandex.com/maps/?ll=4.48,51.92', 'link_without_coordinates']
  ])('rejects %j with %s', (text, expectedCode) => {
    expect(parseCoordinates(text)).toEqual({ errorCode: `equipment.${expectedCode}` })
  })

  it('reads back formatted coordinates', () => {
    const createDegreesArbitrary = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6)
    const arbitrary = fc.record({
      lat: createDegreesArbitrary(90),
      lng: createDegreesArbitrary(180)
    })

    fc.assert(
      fc.property(arbitrary, (coordinates) => {
        expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({ coordinates })
      }),
      { seed: 1 }
    )
  })
})
