import { millisecondsInHour } from 'date-fns/constants'
import fc from 'fast-check'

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
} from '../addIncrements'
import { createCallContribution, listJobContributions } from '../contributions'
import {
  listDailyIncrements,
  listPersonIncrements,
  listSiteIncrements,
  listStepIncrements
} from '../increments'

const RUN_OPTIONS = { seed: 1, numRuns: 150 }
const STEP_ORDERS = [1, 2, 3]

/** Lord Howe shifts by 30 minutes, and Santiago shifts at midnight. */
const SITES = [
  { id: 'west', timeZone: 'America/Los_Angeles', clockChangeAt: Date.UTC(2026, 2, 8, 10) },
  { id: 'north', timeZone: 'Europe/London', clockChangeAt: Date.UTC(2026, 9, 25, 1) },
  { id: 'east', timeZone: 'Australia/Lord_Howe', clockChangeAt: Date.UTC(2026, 3, 4, 15) },
  { id: 'south', timeZone: 'America/Santiago', clockChangeAt: Date.UTC(2026, 3, 5, 3) }
]

const orders = fc.constantFrom(...STEP_ORDERS)
const finishTypes = fc.constantFrom(
  'stepCompleted',
  'stepCompleted',
  'stepCompleted',
  'stepSkipped'
)
const eventGroups = fc.oneof(
  fc.tuple(fc.constantFrom('stepStarted', 'stepReopened'), orders).map((event) => [event]),
  fc.tuple(finishTypes, orders).map(([type, order]) => [
    ['stepStarted', order],
    [type, order]
  ]),
  fc.constantFrom('jobPaused', 'jobResumed', 'problemReported').map((type) => [[type]]),
  fc
    .tuple(finishTypes, finishTypes, finishTypes)
    .map((types) => [...types.map((type, index) => [type, index + 1]), ['jobSignedOff']])
)
const submissions = fc.record({
  type: fc.constant('submit'),
  events: fc.array(eventGroups, { minLength: 1, maxLength: 2 }).map((groups) => groups.flat()),
  offlineHourCount: fc.constantFrom(0, 1, 30),
  deliveryCount: fc.integer({ min: 1, max: 2 })
})
const commands = fc.oneof(
  { weight: 10, arbitrary: submissions },
  {
    weight: 8,
    arbitrary: fc.record({ type: fc.constantFrom('call', 'reopen', 'reassign'), order: orders })
  },
  { weight: 1, arbitrary: fc.constant({ type: 'cancel' }) }
)
const jobScripts = fc.record({
  site: fc.constantFrom(...SITES),
  steps: fc.array(fc.record({ command: commands, delayMinuteCount: fc.nat(600) }), {
    minLength: 4,
    maxLength: 12
  })
})
const organisationScripts = fc.array(jobScripts, { minLength: 1, maxLength: 4 })

function addCounts(counts, keyPrefix, amounts) {
  for (const [name, amount] of Object.entries(amounts)) {
    const key = `${keyPrefix} ${name}`
    counts[key] = (counts[key] ?? 0) + amount
    if (counts[key] === 0) delete counts[key]
  }
}

function addDocuments(documentsById, increments, addIncrement) {
  for (const increment of increments) {
    const stored = documentsById[increment.id]
    documentsById[increment.id] = stored ? addIncrement(stored, increment) : increment
  }
}

/** Returns every counter of the documents that is not 0, by a key that says what it counts. */
function listCounts({ daily, people, steps, sites }) {
  const counts = {}
  for (const { siteId, userId = null, days } of [daily, people].flatMap(Object.values)) {
    for (const { date, totals } of days) addCounts(counts, `${siteId} ${date} ${userId}`, totals)
  }
  for (const { siteId, month, userId, finishedStepCount } of Object.values(people)) {
    addCounts(counts, `${siteId} ${month} ${userId}`, { finishedStepCount })
  }
  for (const { siteId, steps: stepTotals } of Object.values(steps)) {
    for (const { stepId, totals } of stepTotals) addCounts(counts, `${siteId} ${stepId}`, totals)
  }
  for (const { id, activeJobCount } of Object.values(sites)) {
    addCounts(counts, id, { activeJobCount })
  }
  return counts
}

/** Runs one job as the server does, and adds the increments of each transaction to `aggregates`. */
class JobSimulation {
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

function simulateJobs(scripts) {
  const aggregates = { daily: {}, people: {}, steps: {}, sites: {} }
  const simulations = scripts.map(({ site, steps }) => {
    const simulation = new JobSimulation(site, aggregates)
    for (const { command, delayMinuteCount } of steps) {
      simulation.nowMs += delayMinuteCount * 60_000
      simulation.runCommand(command)
    }
    return simulation
  })
  return { aggregates: listCounts(aggregates), simulations }
}

/** Reads only the final jobs, step runs and calls, and shares no code with the aggregates. */
function calculateDirectly(simulations) {
  const counts = {}
  for (const { record, calls } of simulations) {
    const { siteId, siteTimeZone, status, doneAt, signedOffBy } = record.job
    const { steps } = record.state

    function addDatedCounts(timeMs, userId, amounts) {
      const date = new Date(timeMs).toLocaleDateString('sv', { timeZone: siteTimeZone })
      const { finishedStepCount = 0 } = amounts
      for (const scope of [siteId, null]) {
        addCounts(counts, `${scope} ${date} null`, amounts)
        addCounts(counts, `${scope} ${date} ${userId}`, amounts)
        addCounts(counts, `${scope} ${date.slice(0, 7)} ${userId}`, { finishedStepCount })
      }
    }

    addCounts(counts, siteId, {
      activeJobCount: Number(status !== 'done' && status !== 'cancelled')
    })
    for (const step of steps.filter((stepRun) => stepRun.status !== 'pending')) {
      const amounts = {
        finishedStepCount: 1,
        skippedStepCount: Number(step.status === 'skipped'),
        stepDurationMs: step.doneAt - step.startedAt
      }
      addDatedCounts(step.doneAt, step.doneBy, amounts)
      addCounts(counts, `${siteId} ${step.stepId}`, amounts)
    }
    for (const call of calls) {
      addDatedCounts(call.startedAt, call.callerId, { helpCallCount: 1 })
      addCounts(counts, `${siteId} step-${call.stepOrder}`, { helpCallCount: 1 })
    }
    if (status === 'done') {
      const hasSkip = steps.some((step) => step.status === 'skipped')
      const hasCall = calls.length > 0
      addDatedCounts(doneAt, signedOffBy, {
        firstTimeRightJobCount: Number(!hasSkip && !hasCall),
        skipOnlyJobCount: Number(hasSkip && !hasCall),
        callOnlyJobCount: Number(!hasSkip && hasCall),
        skipAndCallJobCount: Number(hasSkip && hasCall)
      })
    }
  }
  return counts
}

it('the aggregates equal a direct calculation from jobs and step runs, for any events', () => {
  const property = fc.property(organisationScripts, (scripts) => {
    const { aggregates, simulations } = simulateJobs(scripts)

    expect(aggregates).toEqual(calculateDirectly(simulations))
  })

  fc.assert(property, RUN_OPTIONS)
})

describe('the generated events', () => {
  const { aggregates, simulations } = simulateJobs(
    fc.sample(organisationScripts, RUN_OPTIONS).flat()
  )
  const appliedEntries = simulations
    .flatMap(({ entries }) => entries)
    .filter(({ status }) => status === 'applied')

  it.each([
    'firstTimeRightJobCount',
    'skipOnlyJobCount',
    'callOnlyJobCount',
    'skipAndCallJobCount'
  ])('increase %s', (counterName) => {
    expect(Object.keys(aggregates)).toContainEqual(expect.stringContaining(counterName))
  })

  it.each(['stepReopened', 'stepsReassigned', 'jobCancelled'])('include an applied %s', (type) => {
    expect(appliedEntries.map(({ event }) => event.type)).toContain(type)
  })

  it('include applied work that arrives more than a day late', () => {
    const delaysMs = appliedEntries.map(({ receivedAt, event }) => receivedAt - event.occurredAt)

    expect(Math.max(...delaysMs)).toBeGreaterThan(24 * millisecondsInHour)
  })
})
