import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'
import { router } from 'expo-router'

import { advanceTime } from '@/__tests__/support/interactions'
import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { showToast } from '@/lib/feedback/toast'
import { listenToActiveJobs, listenToJob } from '@/lib/jobs/offline/jobListeners'
import { useJobDownload } from '@/lib/jobs/offline/useJobDownload'
import { useJobRecorder } from '@/lib/jobs/offline/useJobRecorder'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { createPendingPromise, PHOTO } from '@/lib/sync/__tests__/support/fakeDevice'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { JobsProvider } from '@/providers/JobsProvider'
import { ServicesContext } from '@/services/services'
import { useConnectionStore } from '@/state/connectionStore'
import { JOB_ID } from '@domain/jobs/__tests__/fixtures'

import { COMPLETE_FIRST_STEP, createJobDevice, createJobDocuments } from './support/jobDevice'

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }))
jest.mock('@/lib/feedback/toast', () => ({ showToast: jest.fn(), showError: jest.fn() }))
jest.mock('@/lib/jobs/offline/jobListeners')
jest.mock('@/lib/spatial/loadSpatialMap', () => ({
  loadSpatialMap: async () => ({ mediaKeys: [] })
}))

let context

function serveAssignedJob() {
  const documents = createJobDocuments()
  for (const [listener, data] of [
    [listenToActiveJobs, [documents.job]],
    [listenToJob, documents]
  ]) {
    listener.mockImplementation((_firestore, _target, { onData }) => {
      onData(data)
      return jest.fn()
    })
  }
}

function useJobHooks() {
  return {
    myJobs: useMyJobs(),
    work: useJobWork(JOB_ID),
    download: useJobDownload(JOB_ID),
    recorder: useJobRecorder(JOB_ID)
  }
}

async function renderProvider({ roles = ['operator'] } = {}) {
  useConnectionStore.setState({ hasNetwork: context.device.isOnline })
  const syncEngine = await context.launchSyncEngine()
  const queryClient = new QueryClient()
  const user = { ...syncEngine.user, roles }
  const { result } = renderHook(useJobHooks, {
    wrapper: ({ children }) => (
      <ServicesContext value={context.device}>
        <CurrentUserContext value={user}>
          <QueryClientProvider client={queryClient}>
            <SyncEngineContext value={syncEngine}>
              <JobsProvider>{children}</JobsProvider>
            </SyncEngineContext>
          </QueryClientProvider>
        </CurrentUserContext>
      </ServicesContext>
    )
  })
  await advanceTime(10)
  return result
}

beforeEach(() => {
  jest.clearAllMocks()
  context = createJobDevice()
  listenToActiveJobs.mockImplementation(() => jest.fn())
  listenToJob.mockImplementation(() => jest.fn())
})

it('downloads an assigned job, and retries by itself after a failure', async () => {
  serveAssignedJob()
  context.device.fileStore.downloadFile.mockRejectedValueOnce(new Error('503'))
  const result = await renderProvider()
  expect(result.current.download.status).toBe('failed')

  await advanceTime(1000)

  expect(result.current.download.status).toBe('ready')
})

it('serves the job, its pending progress and its download after an offline start', async () => {
  const app = await context.launchAppWithJob()
  await app.downloader.downloadJob(JOB_ID)
  context.device.isOnline = false
  await app.recordEvent(COMPLETE_FIRST_STEP)

  expect((await renderProvider()).current).toMatchObject({
    myJobs: { data: [{ job: { status: 'in_progress', finishedStepCount: 1 } }] },
    work: { data: { pendingEventCount: 1 } },
    download: { status: 'ready' }
  })
})

it('reports offline, not an empty list, when nothing was ever downloaded', async () => {
  context.device.isOnline = false

  expect((await renderProvider()).current.myJobs).toEqual({ status: 'offline' })
})

it('lists no jobs for a trainee, without a query', async () => {
  expect((await renderProvider({ roles: ['trainee'] })).current.myJobs.data).toEqual([])
  expect(listenToActiveJobs).not.toHaveBeenCalled()
})

it('shows the user why the server rejected their work', async () => {
  serveAssignedJob()
  const result = await renderProvider()
  context.server.cancelJob()

  await act(() => result.current.recorder.recordEvent(COMPLETE_FIRST_STEP))
  await advanceTime(0)

  expect(showToast.mock.calls).toMatchObject([
    [{ message: '1 change was not applied', description: 'This job has been cancelled.' }]
  ])
})

it('reopens the step whose capture was interrupted', async () => {
  const target = { jobId: JOB_ID, stepId: 'step-2' }
  const app = await context.launchAppWithJob()
  void app.captureRecorder.runCapture(target, createPendingPromise)
  context.device.mediaCapture.getPendingCapture.mockResolvedValue(PHOTO)

  await renderProvider()

  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/jobs/[jobId]/run', params: target })
})

it('stops keeping jobs on the device once the job roles are removed', async () => {
  await context.launchAppWithJob()

  await renderProvider({ roles: ['trainee'] })

  expect((await context.launchApp()).store.getState().activeJobIds).toEqual([])
})
