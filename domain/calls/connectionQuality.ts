const MAX_ROUND_TRIP_SEC = 0.5
const MAX_LOSS_FRACTION = 0.08

/** The fields of an `RTCStats` entry that indicate a connection's quality. */
export interface ConnectionStats {
  id: string
  type: string
  selectedCandidatePairId?: string
  currentRoundTripTime?: number
  fractionLost?: number
}

export function isConnectionWeak(report: ConnectionStats[]): boolean {
  const pairId = report.find(({ type }) => type === 'transport')?.selectedCandidatePairId
  const roundTripSec = report.find(({ id }) => id === pairId)?.currentRoundTripTime ?? 0
  const hasPacketLoss = report.some(({ fractionLost = 0 }) => fractionLost > MAX_LOSS_FRACTION)
  return roundTripSec > MAX_ROUND_TRIP_SEC || hasPacketLoss
}
