import { DeviceMotion } from 'expo-sensors'
import { degToRad } from 'three/src/math/MathUtils.js'

import { expoMotionSensor } from '@/adapters/expoMotionSensor'

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() }
}))

function convertMeasurement(measurement) {
  const onDirection = jest.fn()
  expoMotionSensor.subscribeToDirection(onDirection)
  DeviceMotion.addListener.mock.lastCall[0](measurement)
  return onDirection.mock.lastCall?.[0]
}

it.each([
  ['portrait, turned right', [-20, 90, 0], 20, 0],
  ['portrait, tilted down', [0, 60, 0], 0, -30],
  ['landscape, turned right', [70, 0, -90], 20, 0],
  ['landscape, tilted up', [90, 0, -100], 0, 10],
  ['reverse landscape, tilted down', [-90, 0, 80], 0, -10]
])('converts a device in %s', (_name, anglesDeg, yawDeg, pitchDeg) => {
  const [alpha, beta, gamma] = anglesDeg.map(degToRad)

  expect(convertMeasurement({ rotation: { alpha, beta, gamma, timestamp: 1 } })).toEqual({
    yawDeg: expect.closeTo(yawDeg),
    pitchDeg: expect.closeTo(pitchDeg)
  })
})

it('ignores an Android measurement without a rotation', () => {
  expect(convertMeasurement({ interval: 16, orientation: 0 })).toBeUndefined()
})
