import type { TrainingRun } from './types'

export const MAX_SCORE = 100
export const PENALTY_POINTS = { wrong_tap: 10, hint: 5 }

export type MistakeType = keyof typeof PENALTY_POINTS

/** `firestore.rules` checks the same formula. */
export function calculateScore({
  wrongTapCount,
  hintCount
}: Pick<TrainingRun, 'wrongTapCount' | 'hintCount'>): number {
  const penalty = wrongTapCount * PENALTY_POINTS.wrong_tap + hintCount * PENALTY_POINTS.hint
  return Math.max(0, MAX_SCORE - penalty)
}

/** Returns null if none of `runs` is finished. */
export function findBestScore(runs: TrainingRun[]): number | null {
  const scores = runs.filter(({ isFinished }) => isFinished).map(({ score }) => score)
  return scores.length > 0 ? Math.max(...scores) : null
}
