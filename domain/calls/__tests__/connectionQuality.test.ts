import { isConnectionWeak } from '../connectionQuality'

function createReport({ currentRoundTripTime = 0.05, fractionLost = 0 }) {
  return [
    { id: 'transport', type: 'transport', selectedCandidatePairId: 'selected' },
    { id: 'unused', type: 'candidate-pair', currentRoundTripTime: 3 },
    { id: 'selected', type: 'candidate-pair', currentRoundTripTime },
    { id: 'audio', type: 'remote-inbound-rtp', fractionLost }
  ]
}

it.each([
  ['a slow candidate pair that is not selected', {}, false],
  ['a long round trip', { currentRoundTripTime: 0.8 }, true],
  ['packet loss', { fractionLost: 0.2 }, true]
])('isConnectionWeak judges %s', (_name, fields, expectedResult) => {
  expect(isConnectionWeak(createReport(fields))).toBe(expectedResult)
})
