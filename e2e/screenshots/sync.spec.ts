import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { addJob } from '@dev/seed/builders/jobs'
import { uploadImage } from '@dev/seed/builders/media'
import { cancelJobCallable } from '@domain/jobs/callables'
import { parseMediaKey } from '@domain/media/mediaKey'
import { getProcedureVersionReference } from '@functions/procedures/references'

import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'
import { waitUntilAssignmentToastHidden } from '../support/waitUntilAssignmentToastHidden'

const SYNC_PATH = '/settings/sync'
const JOB_TITLE = 'P-101 · Quarterly pump service'
const LONG_TITLE =
  'P-101 · Annual overhaul of the mechanical seal, bearings, coupling and discharge valve'

/** Restarts the app with `records`, by `<store name>/<id>`, added to the user's storage. */
async function restartWithRecords(page, userId, records) {
  await page.evaluate(
    ([prefix, values]) => {
      for (const [key, value] of Object.entries(values)) {
        localStorage.setItem(`${prefix}/${key}`, JSON.stringify({ formatVersion: 1, value }))
      }
    },
    [`stepmark/${userId}`, records]
  )
  await page.reload()
}

function createOutboxRecords(jobId, actorId, payloads) {
  const createdAt = Date.now()
  const entries = payloads.map((fields, sequenceNumber) => {
    const id = randomUUID()
    const payload = { ...fields, id, actorId, occurredAt: createdAt, seenRevision: 1 }
    const entry = { id, sequenceNumber, kind: 'jobEvent', streamId: jobId, payload, createdAt }
    return [`outbox/${sequenceNumber}-${id}`, { ...entry, title: JOB_TITLE }]
  })
  return Object.fromEntries(entries)
}

function createUploadRecord({ keyframe: { mediaKey } }, fields = {}) {
  const upload = { mediaKey, ownerId: 'job', title: JOB_TITLE, failureCount: 0, createdAt: 0 }
  return { [`uploads/${mediaKey}`]: { ...upload, ...fields } }
}

async function readSteps({ server }, procedureId) {
  return (await getProcedureVersionReference(server.firestore, procedureId, 1).get()).data().steps
}

test('downloads and unsent work', async ({ organisation, pump: { procedureId }, openApp }) => {
  const { operator } = organisation.members
  const steps = await readSteps(organisation, procedureId)
  const page = await openApp(operator, { path: SYNC_PATH })
  await expect(page.getByText('Jobs you accept are downloaded here')).toBeVisible()
  await captureScreen(page, 'sync-empty')

  await page.route('**/map/*', (route) => route.abort())
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await expect(page.getByText('Not downloaded')).toBeVisible()
  await waitUntilAssignmentToastHidden(page)
  await captureScreen(page, 'sync-download-failed')

  await page.unrouteAll()
  await expect(page.getByText('Ready offline')).toBeVisible({ timeout: 30_000 })
  await captureScreen(page, 'sync-synced')

  // These requests get no response, so that their entries stay queued.
  await page.route(/signUpload|submitJobEvents/, () => undefined)
  await restartWithRecords(page, operator.id, {
    ...createOutboxRecords(jobId, operator.id, [
      { type: 'stepStarted', stepId: steps[0].id },
      { type: 'jobPaused' }
    ]),
    ...createUploadRecord(steps[0], { failureCount: 4, title: LONG_TITLE }),
    ...createUploadRecord(steps[1])
  })
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeAttached()
  await captureScreen(page, 'sync-uploading')

  await page.context().setOffline(true)
  await expect(page.getByText('Syncing continues when you are connected')).toBeVisible()
  await captureScreen(page, 'sync-offline')
  await page.setViewportSize(VIEWPORTS.smallPhone)
  await captureScreen(page, 'sync-offline')
})

test('rejected and unreadable work', async ({ organisation, pump: { procedureId }, openApp }) => {
  const { operator, manager } = organisation.members
  const [{ id: stepId, keyframe }] = await readSteps(organisation, procedureId)
  const fileKey = await uploadImage(organisation, {
    uploader: operator,
    purpose: 'evidence',
    fileName: `${parseMediaKey(keyframe.mediaKey).fileId}.jpg`
  })
  const text = 'The isolator is stiff. My padlock, number 14, is still fitted.'
  const jobId = await addJob(organisation, { procedureId, assigneeId: operator.id })
  await manager.callFunction(cancelJobCallable, { jobId, reason: 'The pump is needed today.' })

  const page = await openApp(operator, { path: SYNC_PATH })
  await restartWithRecords(page, operator.id, {
    ...createOutboxRecords(jobId, operator.id, [
      { type: 'evidenceAdded', stepId, evidence: { kind: 'photo', fileKey } },
      { type: 'evidenceAdded', stepId, evidence: { kind: 'note', text } },
      { type: 'stepCompleted', stepId }
    ]),
    'outbox/unreadable': {}
  })
  const toast = page.getByText('3 changes were not applied').filter({ visible: true })
  await expect(toast).toBeVisible()
  await captureScreen(page, 'sync-not-applied-toast')
  await expect(toast).toBeHidden()
  await captureScreen(page, 'sync-not-applied')

  await page.getByRole('button', { name: 'Clear' }).click()
  await page.getByRole('button', { name: 'Delete' }).click()
  await captureScreen(page, 'sync-delete-unreadable')
})
