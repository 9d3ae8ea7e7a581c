import fc from 'fast-check'

export const STEP_ORDERS = [1, 2, 3]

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
export const organisationScripts = fc.array(jobScripts, { minLength: 1, maxLength: 4 })
