import type { JobEvent, JobLogEntry } from '@domain/jobs/events'
import { isNotAppliedWork } from '@domain/jobs/jobLog'

/** Log entries that a record lists under a heading of their own. */
export interface LogSection {
  name: 'notApplied' | 'problems' | 'reopenings' | 'handoffs'
  entries: JobLogEntry[]
}

const APPLIED_SECTIONS: { name: LogSection['name']; eventTypes: JobEvent['type'][] }[] = [
  { name: 'problems', eventTypes: ['problemReported'] },
  { name: 'reopenings', eventTypes: ['stepReopened'] },
  {
    name: 'handoffs',
    eventTypes: [
      'handoffOffered',
      'handoffAccepted',
      'handoffDeclined',
      'handoffWithdrawn',
      'handoffExpired',
      'stepsReassigned'
    ]
  }
]

/** `listLogSections` needs the entries of these types, and every rejected entry. */
export const SECTION_EVENT_TYPES = APPLIED_SECTIONS.flatMap(({ eventTypes }) => eventTypes)

/** Returns the sections that have entries, each in log order. */
export function listLogSections(entries: JobLogEntry[]): LogSection[] {
  const log = [...entries].sort((first, second) => first.sequenceNumber - second.sequenceNumber)
  const sections: LogSection[] = [
    { name: 'notApplied', entries: log.filter(isNotAppliedWork) },
    ...APPLIED_SECTIONS.map(({ name, eventTypes }) => ({
      name,
      entries: log.filter(
        ({ status, event }) => status === 'applied' && event && eventTypes.includes(event.type)
      )
    }))
  ]
  return sections.filter((section) => section.entries.length > 0)
}
