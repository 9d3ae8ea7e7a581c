import { clamp } from 'three/src/math/MathUtils.js'

import { compareNames } from '@/lib/i18n/compareNames'
import { i18n } from '@/lib/i18n/i18n'
import { calculateMetric } from '@domain/metrics/formulas'
import type { PersonTotals } from '@domain/metrics/report'
import { type CounterName, type Totals, ZERO_TOTALS } from '@domain/metrics/totals'

import { formatMetric } from './formatMetric'

export const VALUE_COLUMNS = [
  'jobsCompleted',
  'firstTimeRight',
  'averageStepTime',
  'finishedStepCount',
  'skippedStepCount',
  'helpCallCount',
  'trainingCompletion'
] as const
type ValueColumn = (typeof VALUE_COLUMNS)[number]
export type PeopleColumn = ValueColumn | 'userName'

export interface PeopleOrder {
  column: PeopleColumn
  isDescending: boolean
}

export const VALUE_COLUMN_WIDTH = 88

/** The number of whole value columns that fit into `availableWidth`, and at least 1. */
export function countVisibleColumns(availableWidth: number): number {
  return clamp(Math.floor(availableWidth / VALUE_COLUMN_WIDTH), 1, VALUE_COLUMNS.length)
}

function isCounterName(column: string): column is CounterName {
  return column in ZERO_TOTALS
}

function getCellValue(column: ValueColumn, totals: Totals): number | null {
  return isCounterName(column) ? totals[column] : calculateMetric(column, totals)
}

/** Null for a cell without data. */
export function formatCell(column: ValueColumn, totals: Totals): string | null {
  const value = getCellValue(column, totals)
  if (value === null) return null
  return isCounterName(column)
    ? i18n.t('dashboard:units.count', { value })
    : formatMetric(column, totals)
}

/** People without data come last in both directions, and ties are ordered by name. */
export function sortPeople(
  people: PersonTotals[],
  { column, isDescending }: PeopleOrder
): PersonTotals[] {
  const sign = isDescending ? -1 : 1
  return [...people].sort((first, second) => {
    const nameOrder = compareNames(first.userName, second.userName)
    if (column === 'userName') return sign * nameOrder

    const firstValue = getCellValue(column, first.totals)
    const secondValue = getCellValue(column, second.totals)
    if (firstValue === secondValue) return nameOrder
    if (firstValue === null || secondValue === null) return firstValue === null ? 1 : -1
    return sign * (firstValue - secondValue)
  })
}
