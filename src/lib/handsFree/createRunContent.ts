import { i18n } from '@/lib/i18n/i18n'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { formatReading } from '@/lib/jobs/run/formatReading'
import type { RunStep } from '@/lib/jobs/run/runSteps'
import { describeReadingLimits } from '@/lib/voice/jobRun/describeReadingLimits'
import type { Paragraph } from '@/lib/voice/voiceScope'
import { PREREQUISITE_CATEGORIES } from '@domain/procedures/types'

import type { HudTextContent } from './hudContent'

function describeReading({ reading, readingValue }: RunStep): Paragraph[] {
  if (!reading) return []
  const text = readingValue === null ? '' : formatReading(readingValue, reading.unit)
  return [{ text, variant: 'strong' }, ...describeReadingLimits(reading, readingValue)]
}

export function createStepCard(step: RunStep, stepCount: number): HudTextContent {
  const { order, warning, evidence } = step
  const tone = warning === 'none' ? undefined : warning
  const evidenceText = i18n.t('handsFree:run.evidenceCount', { count: evidence.length })
  return {
    type: 'card',
    key: step.id,
    heading: i18n.t('jobRun:stepPosition', { order, stepCount }),
    status: tone && { text: i18n.t(`jobs:warning.${tone}`), color: tone },
    tone,
    paragraphs: [
      { text: step.title, variant: 'title' },
      { text: step.body },
      ...describeReading(step),
      { text: evidence.length > 0 ? evidenceText : '', color: 'success' }
    ]
  }
}

function describeSection(label: string, text: string): Paragraph[] {
  return text === '' ? [] : [{ text: label, variant: 'strong', color: 'primary' }, { text }]
}

export function createBriefingPage({ job, version }: JobWork): HudTextContent {
  const t = i18n.getFixedT(null, ['jobRun', 'jobs'])
  const count = job.dangerStepCount
  return {
    type: 'page',
    key: 'briefing',
    heading: t('jobs:prerequisites.title'),
    paragraphs: [
      { text: `${job.procedureTitle} · ${job.tagCode}`, variant: 'title' },
      {
        text: count > 0 ? t('briefing.dangerSteps', { count }) : '',
        variant: 'strong',
        color: 'danger'
      },
      ...describeSection(t('briefing.note'), job.note),
      ...PREREQUISITE_CATEGORIES.flatMap((category) =>
        describeSection(
          t(`jobs:prerequisites.${category}`),
          version.prerequisites[category].join(' · ')
        )
      )
    ]
  }
}
