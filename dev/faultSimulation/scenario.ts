import type { StepDefinition } from '@dev/faultSimulation/model/modelJob'
import { createJobRecord, type JobRecord } from '@domain/jobs/jobDocument'
import { decideAction } from '@domain/jobs/jobLog'
import { createEmptyDraft, createEmptyStep } from '@domain/procedures/draft'
import type { PublishedStep } from '@domain/procedures/types'
import { IDENTITY_POSE } from '@domain/spatial/types'

export const JOB_ID = 'job'
export const ORG_ID = 'organisation'
export const MANAGER_ID = 'manager'

/** The first user accepts the job. */
export const USER_IDS = ['operator-a', 'operator-b', 'operator-c'] as const

export const STEPS: StepDefinition[] = [
  { id: 'step-1', isDanger: true, requiresNote: false, maxReading: 1 },
  { id: 'step-2', isDanger: false, requiresNote: true, maxReading: null },
  { id: 'step-3', isDanger: false, requiresNote: false, maxReading: 1 },
  { id: 'step-4', isDanger: false, requiresNote: false, maxReading: null }
]

function createStep(
  { id, isDanger, requiresNote, maxReading }: StepDefinition,
  index: number
): PublishedStep {
  return {
    ...createEmptyStep(id),
    order: index + 1,
    anchor: IDENTITY_POSE.position,
    warning: isDanger ? 'danger' : 'none',
    evidenceRequired: requiresNote ? 'note' : 'none',
    reading: maxReading === null ? null : { unit: 'bar', min: null, max: maxReading }
  }
}

export function createAcceptedJob(): JobRecord {
  const common = { orgId: ORG_ID, createdAt: 0 }
  const { job, state } = createJobRecord({
    id: JOB_ID,
    details: { priority: 'normal', dueSiteTime: null, note: '' },
    version: {
      ...createEmptyDraft('Pump service'),
      orgId: ORG_ID,
      procedureId: 'procedure',
      version: 1,
      equipmentId: 'pump',
      spatialMapId: 'map',
      steps: STEPS.map(createStep),
      changeNote: '',
      publishedBy: 'expert',
      publishedAt: 0
    },
    equipment: {
      ...common,
      id: 'pump',
      siteId: 'site',
      siteName: 'Riverside',
      name: 'Feed pump',
      model: '',
      tagCode: 'P-101',
      tagCodeKey: 'p101',
      tagLocation: '',
      spatialMapId: 'map',
      coverMediaKey: null,
      gravity: null,
      tagPose: IDENTITY_POSE,
      isTagMoved: false,
      searchPrefixes: []
    },
    site: { ...common, id: 'site', name: 'Plant', timeZone: 'UTC', lat: null, lng: null },
    creator: { id: MANAGER_ID, displayName: 'Manager' },
    createdAt: 0,
    recentDurationsSec: []
  })
  const metadata = { id: 'acceptance', actorId: USER_IDS[0], occurredAt: 0 }
  return { job, state: decideAction(state, { type: 'jobAccepted', ...metadata }).state }
}
