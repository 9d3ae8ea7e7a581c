import { expoFileStore } from '@/adapters/expoFileStore'
import { getFakeMediaPath } from '@dev/fakes/fakeMediaStore'
import { createHandoff } from '@domain/handoffs/handoffDocument'
import {
  CREATED_AT,
  createJobRecordFixture,
  createOffer,
  createOfferEvent,
  createOpenJobRecord,
  JOB_ID,
  OPERATOR_ID,
  ORG_ID
} from '@domain/jobs/__tests__/fixtures'
import { listFileKeys } from '@domain/media/mediaKey'
import { sumTotals } from '@domain/metrics/totals'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'
import { createMapFixture } from '@domain/spatial/__tests__/support/fixtures'
import { serializeMapFile } from '@domain/spatial/mapFile'
import { IDENTITY_POSE } from '@domain/spatial/types'
import { ROLES } from '@domain/team/types'
import { createRunFixture } from '@domain/training/__tests__/fixtures'

/** The value of each dynamic route segment. */
export const ROUTE_PARAMS = {
  equipmentId: 'equipment-1',
  jobId: JOB_ID,
  procedureId: 'procedure-1',
  siteId: 'site-1'
}

const { equipmentId, procedureId, siteId } = ROUTE_PARAMS
const SITE = { name: 'North plant', timeZone: 'Europe/London', lat: 53.8, lng: -1.5 }
const MAP = createMapFixture()
const MAP_FILE_KEY = 'org/user/map/pump.json'
const PHOTO_KEY = MAP.keyframes[0].mediaKey
const STEPS = [
  { warning: 'danger', body: 'Lock the isolator.', mediaKeys: [PHOTO_KEY] },
  { evidenceRequired: 'photo' },
  { reading: { unit: 'bar', min: 2, max: 4 } }
]

export function createUserFixture(fields = {}) {
  return {
    id: 'user-1',
    orgId: ORG_ID,
    orgName: 'Clearwell Water',
    displayName: 'Amara Okafor',
    email: 'amara@example.com',
    roles: ['admin', 'manager'],
    active: true,
    language: 'en',
    isAwaitingRole: false,
    createdAt: 0,
    ...fields
  }
}

export function createEquipmentFixture(fields = {}) {
  return {
    id: equipmentId,
    siteId,
    siteName: 'Riverside plant',
    name: 'Feed pump',
    model: '',
    tagCode: 'P-101',
    tagLocation: '',
    spatialMapId: null,
    coverMediaKey: null,
    gravity: null,
    tagPose: IDENTITY_POSE,
    isTagMoved: false,
    ...fields
  }
}

function createPlantDocuments() {
  return {
    [`sites/${siteId}`]: SITE,
    [`equipment/${equipmentId}`]: createEquipmentFixture({
      spatialMapId: 'map-1',
      coverMediaKey: PHOTO_KEY,
      gravity: MAP.gravity
    }),
    'spatialMaps/map-1': { equipmentId, fileKey: MAP_FILE_KEY, coverage: 90 }
  }
}

function createProcedureDocuments() {
  const path = `procedures/${procedureId}`
  const { steps, ...draft } = createDraftFixture({ steps: STEPS, equipmentId, version: 1 })
  return {
    [path]: {
      ...draft,
      authorId: OPERATOR_ID,
      stepCount: steps.length,
      status: 'published',
      draftRevision: 1,
      publishedDraftRevision: 1,
      saveId: 'save-1',
      updatedAt: CREATED_AT
    },
    [`${path}/versions/1`]: {
      ...draft,
      procedureId,
      steps,
      spatialMapId: 'map-1',
      changeNote: '',
      publishedBy: OPERATOR_ID,
      publishedAt: CREATED_AT
    },
    ...Object.fromEntries(steps.map((step) => [`${path}/steps/${step.id}`, step]))
  }
}

function createJobDocuments() {
  const event = createOfferEvent(createOffer())
  const record = createJobRecordFixture({ steps: STEPS, events: [event] })
  const openRecord = createOpenJobRecord({ id: 'open-job', steps: STEPS })
  return {
    [`jobs/${JOB_ID}`]: record.job,
    [`jobs/${JOB_ID}/state/current`]: record.state,
    [`jobs/${JOB_ID}/events/${event.id}`]: {
      event,
      actorId: event.actorId,
      status: 'applied',
      sequenceNumber: 1,
      receivedAt: CREATED_AT
    },
    'jobs/open-job': openRecord.job,
    'jobs/open-job/state/current': openRecord.state,
    [`handoffs/${event.offer.id}`]: createHandoff(record, event),
    'messages/message-1': {
      jobId: JOB_ID,
      authorId: OPERATOR_ID,
      authorName: 'Ana',
      text: 'The seal is leaking',
      mediaKey: PHOTO_KEY
    }
  }
}

function createTrainingDocuments() {
  return {
    'trainingRuns/run-1': createRunFixture({ userId: OPERATOR_ID }),
    'trainingAssignments/assignment-1': {
      userId: OPERATOR_ID,
      userName: 'Ana',
      procedureId,
      procedureTitle: 'Replace the seal',
      equipmentName: 'Feed pump',
      tagCode: 'P-101',
      coverMediaKey: PHOTO_KEY,
      siteId,
      siteTimeZone: 'Europe/London',
      dueDate: '2027-01-11',
      passScore: 95,
      status: 'open',
      bestScore: 90,
      passedAt: null,
      isLatest: true,
      assignedByName: 'Mara',
      assignedAt: CREATED_AT
    }
  }
}

function createMetricsDocuments() {
  const totals = Object.fromEntries(Object.keys(sumTotals([])).map((name) => [name, 10]))
  const date = '2027-01-04'
  const days = [{ date, timeZone: SITE.timeZone, totals }]
  return {
    'dailyMetrics/today': { siteId: null, date, days },
    'personMetrics/operator': {
      siteId: null,
      userId: OPERATOR_ID,
      userName: 'Ana',
      month: '2027-01',
      periodKeys: ['2027-01', date],
      days
    },
    [`siteMetrics/${siteId}`]: { ...SITE, activeJobCount: 1 }
  }
}

/** Returns the Firestore documents by path. The user `OPERATOR_ID` has every role. */
export function createOrganisationDocuments() {
  const documents = {
    [`organisations/${ORG_ID}`]: { name: 'Clearwell Water', inviteCode: 'ABCD2345' },
    [`users/${OPERATOR_ID}`]: createUserFixture({ id: OPERATOR_ID, roles: ROLES }),
    'users/deactivated': createUserFixture({ id: 'deactivated', active: false }),
    ...createPlantDocuments(),
    ...createProcedureDocuments(),
    ...createJobDocuments(),
    ...createTrainingDocuments(),
    ...createMetricsDocuments()
  }
  return Object.fromEntries(
    Object.entries(documents).map(([path, fields]) => [
      path,
      { id: path.split('/').at(-1), orgId: ORG_ID, createdAt: CREATED_AT, ...fields }
    ])
  )
}

export async function storeOrganisationMedia() {
  await expoFileStore.writeText(getFakeMediaPath(MAP_FILE_KEY), serializeMapFile(MAP))
  for (const key of listFileKeys(PHOTO_KEY)) {
    await expoFileStore.writeText(getFakeMediaPath(key), 'JPEG')
  }
}
