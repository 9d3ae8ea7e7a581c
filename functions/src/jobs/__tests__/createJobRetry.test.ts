import { randomUUID } from 'node:crypto'

import { acceptJobCallable } from '@domain/jobs/callables'
import {
  addJob,
  getResultCode,
  setUpAssignedJob,
  setUpOpenJob
} from '@functions/__tests__/support/jobs'
import { readDocument } from '@functions/__tests__/support/members'

function retryCreation(setup, fields) {
  return getResultCode(addJob(setup, { jobId: setup.jobId, ...fields }))
}

it('applies details that were edited after the first attempt', async () => {
  const setup = await setUpOpenJob()
  const details = { priority: 'high', note: 'Bring a ladder' }

  await retryCreation(setup, details)

  expect(await readDocument(`jobs/${setup.jobId}`)).toMatchObject(details)
})

it('assigns the job to a user who was chosen after the first attempt', async () => {
  const setup = await setUpOpenJob()

  await retryCreation(setup, { assigneeId: setup.operator.id })

  expect((await readDocument(`jobs/${setup.jobId}`)).assigneeIds).toEqual([setup.operator.id])
})

it('accepts an unchanged retry of an assigned job', async () => {
  const setup = await setUpAssignedJob()

  expect(await retryCreation(setup, { assigneeId: setup.operator.id })).toBe('ok')
})

it('accepts an unchanged retry after an operator has taken the job', async () => {
  const setup = await setUpOpenJob()
  await setup.operator.callFunction(acceptJobCallable, { jobId: setup.jobId })

  expect(await retryCreation(setup, {})).toBe('ok')
})

it('refuses a retry with another assignee', async () => {
  const setup = await setUpAssignedJob()

  expect(await retryCreation(setup, { assigneeId: setup.teammate.id })).toBe('jobs.already_created')
})

it('refuses a retry with another procedure', async () => {
  const setup = await setUpOpenJob()

  expect(await retryCreation(setup, { procedureId: randomUUID() })).toBe('jobs.already_created')
})
