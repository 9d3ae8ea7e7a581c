import {
  getCoverKeyframe,
  MAX_MAP_DEPTH_RAYS,
  MAX_MAP_FILE_LENGTH,
  MAX_MAP_POINTS,
  parseMapFile,
  serializeMapFile
} from '@domain/spatial/mapFile'

import { createMapFixture, ORIGIN } from './support/fixtures'
import sampleMap from './support/mapFormat1.json'

function createMapText(overrides = {}) {
  return JSON.stringify({ ...sampleMap, ...overrides })
}

it('opens a format 1 file', () => {
  expect(parseMapFile(createMapText())).toEqual(sampleMap)
})

it('writes a format 1 file', () => {
  expect(JSON.parse(serializeMapFile(sampleMap))).toEqual(sampleMap)
})

it('rounds points to 1 mm', () => {
  const text = serializeMapFile(createMapFixture({ points: [0.12345, -1.9996, 2] }))

  expect(parseMapFile(text).points).toEqual([0.123, -2, 2])
})

it('opens a file at the point limit', () => {
  const points = Array(3 * MAX_MAP_POINTS).fill(-11.111)

  expect(parseMapFile(createMapText({ points })).points).toHaveLength(points.length)
})

it('opens a file at the limits of both points and depth rays', () => {
  const points = Array(3 * MAX_MAP_POINTS).fill(-11.11111)
  const depthRays = Array(6 * MAX_MAP_DEPTH_RAYS).fill(-11.11111)

  const text = serializeMapFile(createMapFixture({ points, depthRays }))

  expect(parseMapFile(text).depthRays).toHaveLength(depthRays.length)
})

it('reports a newer format whatever its content', () => {
  expect(() => parseMapFile('{"formatVersion":2,"mesh":[]}')).toThrow(
    expect.objectContaining({ code: 'spatial.unsupported_map_version' })
  )
})

it.each([
  ['empty text', ''],
  ['truncated text', createMapText().slice(0, 100)],
  ['oversized text', createMapText().padEnd(MAX_MAP_FILE_LENGTH + 1)],
  ['null', 'null'],
  ['a missing formatVersion', createMapText({ formatVersion: undefined })],
  ['an incomplete point', createMapText({ points: [1, 2] })],
  ['a null coordinate', createMapText({ points: [1, 2, null] })],
  ['too many points', createMapText({ points: Array(3 * MAX_MAP_POINTS + 3).fill(0) })],
  ['an incomplete depth ray', createMapText({ depthRays: [1, 2, 3] })],
  ['too many depth rays', createMapText({ depthRays: Array(6 * MAX_MAP_DEPTH_RAYS + 6).fill(0) })],
  ['zero gravity', createMapText({ gravity: ORIGIN })],
  ['no keyframes', createMapText({ keyframes: [] })]
])('reports %s as corrupt', (_name, text) => {
  expect(() => parseMapFile(text)).toThrow(expect.objectContaining({ code: 'spatial.corrupt_map' }))
})

it.each([
  ['all_round', 'first'],
  ['against_wall', 'middle']
])('selects the cover of a scan in mode %s from the %s keyframe', (scanMode, expectedKey) => {
  const keyframes = ['first', 'middle', 'last'].map((mediaKey) => ({ mediaKey }))

  expect(getCoverKeyframe({ scanMode, keyframes }).mediaKey).toBe(expectedKey)
})
