import { i18n } from '@/lib/i18n/i18n'
import { formatReadingLimits } from '@/lib/jobs/run/formatReading'
import type { Paragraph } from '@/lib/voice/voiceScope'
import { isReadingOutOfLimits } from '@domain/jobs/selectors'
import type { ReadingRequirement } from '@domain/procedures/types'

/** Compares `value` with the limits. The result is empty for a reading without limits. */
export function describeReadingLimits(
  requirement: ReadingRequirement,
  value: number | null
): Paragraph[] {
  const t = i18n.getFixedT(null, 'jobRun')
  const limits = formatReadingLimits(requirement)
  if (!limits) return []
  if (value === null) return [{ text: t('reading.expected', { limits }), color: 'info' }]
  return isReadingOutOfLimits(requirement, value)
    ? [{ text: t('reading.outOfLimits', { limits }), color: 'danger' }]
    : [{ text: t('reading.withinLimits', { limits }), color: 'success' }]
}
