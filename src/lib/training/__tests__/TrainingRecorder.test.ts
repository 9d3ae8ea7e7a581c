import { createFakeDevice } from '@/lib/sync/__tests__/support/fakeDevice'
import { TRAINING_RUN_CHANNEL, TrainingRecorder } from '@/lib/training/TrainingRecorder'
import { createTrainingStore } from '@/lib/training/trainingStore'
import { createRunFixture } from '@domain/training/__tests__/fixtures'

const FINISHED = { run: createRunFixture(), procedureTitle: 'Pump service' }
const UNFINISHED = { ...FINISHED, run: createRunFixture({ isFinished: false }) }

let device

async function launchApp() {
  const app = { ...(await device.launchApp()), store: createTrainingStore(), writeRun: jest.fn() }
  const recorder = new TrainingRecorder(app)
  await recorder.recoverRuns()
  return { ...app, recorder }
}

async function listUnsentRunsAfterRestart() {
  return (await launchApp()).outbox.getPayloads(TRAINING_RUN_CHANNEL)
}

beforeEach(() => {
  device = createFakeDevice()
})

it('records a run that was in progress when the app stopped, once', async () => {
  const { recorder } = await launchApp()
  await recorder.saveCheckpoint(UNFINISHED)

  await launchApp()

  expect(await listUnsentRunsAfterRestart()).toEqual([UNFINISHED.run])
})

it('replaces the checkpoint of a run that ends', async () => {
  const { recorder } = await launchApp()

  await Promise.all([recorder.saveCheckpoint(UNFINISHED), recorder.recordRun(FINISHED)])

  expect(await listUnsentRunsAfterRestart()).toEqual([FINISHED.run])
})

it('recovers an identical run when the app stops before the checkpoint is removed', async () => {
  const { recorder } = await launchApp()
  await recorder.saveCheckpoint(UNFINISHED)
  jest.spyOn(device.keyValueStorage, 'multiRemove').mockRejectedValueOnce(new Error('stopped'))

  await Promise.allSettled([recorder.recordRun(FINISHED)])

  expect(await listUnsentRunsAfterRestart()).toEqual([FINISHED.run, FINISHED.run])
})

it('keeps a sent run in the store', async () => {
  const { recorder, outbox, store } = await launchApp()
  await recorder.recordRun(FINISHED)

  recorder.startSending()
  await outbox.flushStream(`training/${FINISHED.run.procedureId}`)

  expect(store.getState().sentRuns).toEqual([FINISHED.run])
})
