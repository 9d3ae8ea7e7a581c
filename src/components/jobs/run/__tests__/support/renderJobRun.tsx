import { act, render, screen } from '@testing-library/react-native'

import { advanceTime, pressButton, typeText } from '@/__tests__/support/interactions'
import { EQUIPMENT, startDevice } from '@/lib/spatial/__tests__/support/device'

import { OverlayHost } from '@/components/core/Overlay'
import { JobRunScreen } from '@/components/jobs/run/JobRunScreen'
import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { JOB_EVENT_CHANNEL } from '@/lib/jobs/offline/JobEventQueue'
import { loadJobsEngine } from '@/lib/jobs/offline/jobsEngine'
import { JobsEngineContext } from '@/lib/jobs/offline/useJobsEngine'
import { CONFIRMATION_DURATION_MS } from '@/lib/jobs/run/useRunActions'
import {
  createJobRecordFixture,
  JOB_ID,
  OPERATOR_ID,
  ORG_ID
} from '@domain/jobs/__tests__/fixtures'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'

jest.mock('@/components/spatial/EquipmentViewer', () => ({}))
jest.mock('@/lib/jobs/offline/jobListeners', () => ({ listenToJob: () => () => undefined }))
jest.mock('@/lib/messages/useThreads', () => ({ useJobThread: () => undefined }))

const OPERATOR = { id: OPERATOR_ID, orgId: ORG_ID, roles: ['operator'] }

beforeEach(() => jest.clearAllMocks())

export function waitForConfirmationEnd() {
  return advanceTime(CONFIRMATION_DURATION_MS)
}

export async function submitText(fieldLabel, text, buttonName) {
  await typeText(fieldLabel, text)
  await pressButton(buttonName)
}

/**
 * Launches Job run as a step list, over the real outbox and without a server. `events` are those
 * that the server has applied. A second call in one test is a restart of the same device.
 */
export async function renderJobRun({
  steps = 3,
  events = [],
  version = {},
  stepId = undefined,
  expectedText = /^(Step \d+ of|Before you start)/
} = {}) {
  const { services, engine, callManager, wrapper } = await startDevice()
  services.ar.isSupported.mockResolvedValue(false)
  const jobsEngine = await loadJobsEngine(services, engine, OPERATOR_ID)

  function storeServerState(serverEvents) {
    const { job, state } = createJobRecordFixture({ steps, events: serverEvents })
    return jobsEngine.cache.storeDocuments(JOB_ID, {
      job,
      state: { ...state, log: { ...state.log, entryCount: serverEvents.length } },
      version: createDraftFixture({ steps, ...version }),
      equipment: EQUIPMENT,
      evidence: []
    })
  }

  await storeServerState(events)
  render(
    <CurrentUserContext value={OPERATOR}>
      <JobsEngineContext value={jobsEngine}>
        <OverlayHost>
          <JobRunScreen jobId={JOB_ID} stepId={stepId} />
        </OverlayHost>
      </JobsEngineContext>
    </CurrentUserContext>,
    { wrapper }
  )
  await screen.findByText(expectedText, { includeHiddenElements: true })
  await waitForConfirmationEnd()

  return {
    services,
    callManager,
    inputDrafts: jobsEngine.inputDrafts,
    notAppliedLog: jobsEngine.notAppliedLog,
    listQueuedEvents: (type) =>
      engine.outbox.getPayloads(JOB_EVENT_CHANNEL).filter((event) => event.type === type),
    receiveEvent: (event) => act(() => storeServerState([...events, event]))
  }
}
