import { millisecondsInHour } from 'date-fns/constants'

import {
  createEvent,
  createOpenJobRecord,
  createStepEvent,
  MANAGER_ID,
  OPERATOR_ID,
  ORG_ID,
  TEAMMATE_ID
} from '@domain/jobs/__tests__/fixtures'
import { decideWorkBatch } from '@domain/jobs/decideWorkBatch'
import { applyDecisionToJob } from '@domain/jobs/jobDocument'
import { logEvent } from '@domain/jobs/jobLog'
import { isJobClosed } from '@domain/jobs/selectors'
import {
  addDatedMetrics,
  addPersonMetrics,
  addSiteWorkload,
  addStepMetrics
} from '@domain/metrics/addIncrements'
import { createCallContribution, listJobContributions } from '@domain/metrics/contributions'
import {
  listDailyIncrements,
  listPersonIncrements,
  listSiteIncrements,
  listStepIncrements
} from '@domain/metrics/increments'

import { STEP_ORDERS } from './arbitraries'

function addDocuments(documentsById, increments, addIncrement) {
  for (const increment of increments) {
    const stored = documentsById[increment.id]
    documentsById[increment.id] = stored ? addIncrement(stored, increment) : increment
  }
}

/** Runs one job as the server does, and adds the increments of each transaction to `aggregates`. */
export class JobSimulation {
  entries = []
  calls = []
  record = null

  constructor(site, aggregates) {
    this.aggregates = aggregates
    this.nowMs = site.clockChangeAt - 10 * millisecondsInHour
    this.holderId = OPERATOR_ID
    this.commitRecord(
      createOpenJobRecord({ site: { ...site, name: site.id }, createdAt: this.nowMs })
    )
    this.applyAction('jobAccepted')
  }

  addIncrements(job, change) {
    const { daily, people, steps } = this.aggregates
    addDocuments(daily, listDailyIncrements(ORG_ID, change), addDatedMetrics)
    addDocuments(people, listPersonIncrements(ORG_ID, change), addPersonMetrics)
    addDocuments(steps, listStepIncrements(job, change, this.nowMs), addStepMetrics)
  }

  commitRecord(record) {
    const before = this.record ? listJobContributions(this.record) : []
    this.addIncrements(record.job, { before, after: listJobContributions(record) })
    const siteIncrements = listSiteIncrements(this.record?.job ?? null, record.job)
    addDocuments(this.aggregates.sites, siteIncrements, addSiteWorkload)
    this.record = record
  }

  commitDecision({ state, entries }) {
    this.entries.push(...entries)
    this.commitRecord({ state, job: applyDecisionToJob(this.record.job, { state, entries }) })
  }

  applyAction(type, fields = {}) {
    const event = createEvent(type, { occurredAt: this.nowMs, ...fields })
    const { state, entry } = logEvent(this.record.state, event, this.nowMs)
    this.commitDecision({ state, entries: [entry] })
  }

  submitEvents(caller, inputs) {
    this.commitDecision(
      decideWorkBatch({
        state: this.record.state,
        inputs,
        loggedEntries: this.entries,
        caller: { ...caller, orgId: ORG_ID },
        receivedAt: this.nowMs
      })
    )
  }

  submitWork({ events, offlineHourCount, deliveryCount }) {
    const inputs = events.map(([type, order], index) => {
      const occurredAt = this.nowMs - offlineHourCount * millisecondsInHour + index * 250_000
      return order
        ? createStepEvent(type, order, { occurredAt })
        : createEvent(type, { occurredAt })
    })
    for (let attempt = 0; attempt < deliveryCount; attempt++) {
      this.submitEvents({ id: this.holderId, roles: ['operator'] }, inputs)
    }
  }

  startCall(stepOrder) {
    const { job, state } = this.record
    if (isJobClosed(state)) return
    const call = { callerId: this.holderId, startedAt: this.nowMs, stepOrder }
    this.calls.push(call)
    this.addIncrements(job, {
      before: [],
      after: [createCallContribution(this.record, call)]
    })
    this.commitRecord({ state, job: { ...job, helpCallCount: job.helpCallCount + 1 } })
  }

  runCommand(command) {
    switch (command.type) {
      case 'submit':
        return this.submitWork(command)
      case 'call':
        return this.startCall(command.order)
      case 'reopen':
        return this.submitEvents({ id: MANAGER_ID, roles: ['manager'] }, [
          createStepEvent('stepReopened', command.order, { occurredAt: this.nowMs })
        ])
      case 'reassign':
        this.holderId = this.holderId === OPERATOR_ID ? TEAMMATE_ID : OPERATOR_ID
        return this.applyAction('stepsReassigned', {
          stepIds: STEP_ORDERS.map((order) => `step-${order}`),
          assigneeId: this.holderId
        })
      case 'cancel':
        return this.applyAction('jobCancelled')
    }
  }
}
