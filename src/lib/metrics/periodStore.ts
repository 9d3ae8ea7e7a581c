import { create } from 'zustand'

import type { PeriodSelection } from '@domain/metrics/period'

interface PeriodState {
  selection: PeriodSelection
  selectPeriod(selection: PeriodSelection): void
}

/** Shared by the dashboard's levels, so that a drill-down keeps the period. */
export const usePeriodStore = create<PeriodState>((set) => ({
  selection: { type: 'rolling', dayCount: 30 },
  selectPeriod: (selection) => set({ selection })
}))
