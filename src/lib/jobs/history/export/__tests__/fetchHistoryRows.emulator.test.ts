import { randomUUID } from 'node:crypto'

import { fetchHistoryRows } from '@/lib/jobs/history/export/fetchHistoryRows'
import { describeHistory } from '@/lib/jobs/history/historyFilters'
import {
  CREATED_AT,
  createEvent,
  createJobRecordFixture,
  createStepEvent
} from '@domain/jobs/__tests__/fixtures'
import { createEvidence } from '@domain/jobs/documents'
import { clients, ORG_ID, seedDocuments } from '@functions/__tests__/rules/rulesEnvironment'

/** More than one page, newest first. */
const JOB_IDS = Array.from({ length: 35 }, () => randomUUID())

function createNoteDocument(text, rejectionReason) {
  const event = createStepEvent('evidenceAdded', 2, { evidence: { kind: 'note', text } })
  const note = createEvidence({ orgId: ORG_ID, jobId: JOB_IDS[0] }, event, rejectionReason)
  return [`evidence/${note.id}`, note]
}

function fetchRows(maxJobCount = JOB_IDS.length) {
  const description = describeHistory({ scope: 'closed' }, 'UTC')
  return fetchHistoryRows(
    { firestore: clients.manager, orgId: ORG_ID, description, maxJobCount },
    jest.fn()
  )
}

beforeAll(() => {
  const { job, state } = createJobRecordFixture({ events: [createEvent('jobCancelled')] })
  const jobDocuments = JOB_IDS.flatMap((id, index) => [
    [
      `jobs/${id}`,
      { ...job, id, orgId: ORG_ID, tagCode: `P${index}`, closedAt: CREATED_AT - index }
    ],
    [`jobs/${id}/state/current`, { ...state, jobId: id, orgId: ORG_ID }]
  ])
  const noteDocuments = [
    createNoteDocument('=Válvula "B"\nmañana', null),
    createNoteDocument('Too late', 'job_cancelled')
  ]
  return seedDocuments(Object.fromEntries([...jobDocuments, ...noteDocuments]))
})

it('returns the jobs of every page in list order', async () => {
  const rows = await fetchRows()

  const tagCodes = rows.map(([reference]) => reference.split('-')[0])
  expect(tagCodes).toEqual(JOB_IDS.map((_id, index) => `P${index}`))
})

it('includes only the applied notes of a job', async () => {
  const [firstRow] = await fetchRows()

  expect(firstRow).toContain('Step 2: =Válvula "B"\nmañana')
})

it('rejects more than maxJobCount jobs and names the limit', async () => {
  const expectedError = { code: 'jobs.export_too_large', params: { limit: 34 } }

  await expect(fetchRows(34)).rejects.toMatchObject(expectedError)
})
