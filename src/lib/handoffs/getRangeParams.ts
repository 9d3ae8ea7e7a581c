import type { StepRange } from '@domain/handoffs/types'

/** Translation parameters for a text that reads "step 2" or "steps 2–3". */
export function getRangeParams({
  fromOrder,
  toOrder
}: StepRange): Record<keyof StepRange | 'count', number> {
  return { fromOrder, toOrder, count: toOrder - fromOrder + 1 }
}
