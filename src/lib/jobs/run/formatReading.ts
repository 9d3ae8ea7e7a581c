import { i18n } from '@/lib/i18n/i18n'
import { formatDecimal } from '@domain/jobs/formatDecimal'
import type { ReadingRequirement } from '@domain/procedures/types'

export function formatReadingValue(value: number): string {
  return formatDecimal(value, i18n.language)
}

/** For example "0.1 bar". */
export function formatReading(value: number, unit: string): string {
  return i18n.t('reading.value', { ns: 'jobRun', value: formatReadingValue(value), unit })
}

/** For example "0 to 0.2 bar" or "At most 80 °C". Null for a reading without limits. */
export function formatReadingLimits({ min, max, unit }: ReadingRequirement): string | null {
  const t = i18n.getFixedT(null, 'jobRun')
  if (min !== null && max !== null) {
    return t('reading.between', { min: formatReadingValue(min), max: formatReading(max, unit) })
  }
  if (min !== null) return t('reading.atLeast', { min: formatReading(min, unit) })
  return max === null ? null : t('reading.atMost', { max: formatReading(max, unit) })
}
