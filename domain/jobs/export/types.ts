/** Every string in a report is plain, translated text. */
export interface Report {
  language: string
  organisationName: string
  /** For example "Job report". */
  documentName: string
  /** Repeated at the foot of each page. */
  reference: string
  title: string
  subtitle: string
  outcome: ReportCallout
  /** Summarises the exceptions on the first page. */
  badges: ReportBadge[]
  facts: ReportFact[]
  /** A section without items is omitted. */
  sections: ReportSection[]
  closingNote: string
}

export type ReportSection = { title: string } & (
  { type: 'steps'; items: ReportStep[] } | { type: 'entries'; items: ReportEntry[] }
)

export type ReportTone = 'neutral' | 'info' | 'success' | 'caution' | 'danger'

export interface ReportBadge {
  label: string
  tone: ReportTone
}

export interface ReportCallout {
  title: string
  message: string
  tone: ReportTone
}

export interface ReportFact {
  label: string
  value: string
}

export interface ReportMedia {
  mediaKey: string
  caption: string
}

export interface ReportStep {
  order: number
  title: string
  instructions: string
  /** Who did the step, and when. */
  result: string
  badges: ReportBadge[]
  callouts: ReportCallout[]
  media: ReportMedia[]
}

export interface ReportEntry {
  time: string
  text: string
  badge: ReportBadge | null
  /** Secondary lines below `text`. */
  details: string[]
  /** Text that a user attached to the entry. */
  note: string | null
  media: ReportMedia | null
}

export interface ReportImages {
  dataUrisByMediaKey: Map<string, string>
  /** Replaces an image that is not in `dataUrisByMediaKey`. */
  missingLabel: string
}
