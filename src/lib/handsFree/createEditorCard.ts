import { i18n } from '@/lib/i18n/i18n'
import type { Paragraph } from '@/lib/voice/voiceScope'
import type { Step } from '@domain/procedures/types'

import type { HudTextContent } from './hudContent'

function describeAnchor(step: Step | null): Paragraph {
  if (!step?.anchor) return { text: i18n.t('editor:list.notPlaced'), color: 'caution' }
  if (!step.isAnchorConfirmed) return { text: i18n.t('editor:list.unconfirmed'), color: 'caution' }
  return { text: i18n.t('handsFree:editor.placed'), color: 'success' }
}

function describeRequirements({ warning, evidenceRequired, reading, mediaKeys }: Step): Paragraph {
  const t = i18n.getFixedT(null, ['handsFree', 'jobs', 'jobRun'])
  const facts = [
    warning !== 'none' && t(`jobs:warning.${warning}`),
    evidenceRequired !== 'none' && t(`editor.evidence.${evidenceRequired}`),
    reading && t('jobRun:reading.label', { unit: reading.unit }),
    mediaKeys.length > 0 && t('editor.mediaCount', { count: mediaKeys.length })
  ]
  const color = warning === 'none' ? 'info' : warning
  return { text: facts.filter(Boolean).join(' · '), variant: 'strong', color }
}

function getAdvice(step: Step | null, isMapped: boolean): string {
  if (step?.title.trim()) return ''
  return i18n.t(
    step?.anchor || !isMapped ? 'handsFree:editor.noteAdvice' : 'handsFree:editor.placeAdvice'
  )
}

function describeStep(step: Step): Paragraph[] {
  return [
    { text: step.title, variant: 'title' },
    describeRequirements(step),
    // A note of one sentence is also the title.
    { text: step.body === step.title ? '' : step.body }
  ]
}

/** `step` is null for a draft without steps, whose first step appears with the first command. */
export function createEditorCard(
  step: Step | null,
  { stepCount, isMapped }: { stepCount: number; isMapped: boolean }
): HudTextContent {
  const position = { order: step?.order ?? 1, total: Math.max(stepCount, 1) }
  return {
    type: 'card',
    key: step?.id ?? 'empty',
    heading: i18n.t('editor:stepPosition', position),
    status: describeAnchor(step),
    tone: step?.warning === 'danger' ? 'danger' : undefined,
    paragraphs: [{ text: getAdvice(step, isMapped) }, ...(step ? describeStep(step) : [])]
  }
}
