import { millisecondsInHour } from 'date-fns/constants'
import fc from 'fast-check'

import { organisationScripts } from './support/arbitraries'
import { JobSimulation } from './support/JobSimulation'

const RUN_OPTIONS = { seed: 1, numRuns: 150 }

function addCounts(counts, keyPrefix, amounts) {
  for (const [name, amount] of Object.entries(amounts)) {
    const key = `${keyPrefix} ${name}`
    counts[key] = (counts[key] ?? 0) + amount
    if (counts[key] === 0) delete counts[key]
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
