import { calculateMetric } from './formulas'
import { sumTotals, type Totals } from './totals'
import type { StepMetrics } from './types'

export const STEP_RANKINGS = ['duration', 'skips', 'calls'] as const
export type StepRanking = (typeof STEP_RANKINGS)[number]

export interface RankedStep extends Pick<
  StepMetrics,
  'procedureId' | 'procedureTitle' | 'tagCode'
> {
  key: string
  title: string
  totals: Totals
  /** The mean duration in milliseconds, or the number of skips or calls. */
  value: number
}

const VALUE_GETTERS: Record<StepRanking, (totals: Totals) => number> = {
  duration: (totals) => calculateMetric('averageStepTime', totals) ?? 0,
  skips: (totals) => totals.skippedStepCount,
  calls: (totals) => totals.helpCallCount
}

/** Returns the steps whose value is above 0, highest first. */
export function rankSteps(documents: StepMetrics[], ranking: StepRanking): RankedStep[] {
  return documents
    .flatMap(({ id, procedureId, procedureTitle, tagCode, steps }) =>
      Object.entries(steps).map(([stepId, { title, totals: storedTotals }]) => {
        const totals = sumTotals([storedTotals])
        const value = VALUE_GETTERS[ranking](totals)
        return {
          key: `${id}/${stepId}`,
          procedureId,
          procedureTitle,
          tagCode,
          title,
          totals,
          value
        }
      })
    )
    .filter(({ value }) => value > 0)
    .sort((first, second) => second.value - first.value || first.key.localeCompare(second.key))
}
