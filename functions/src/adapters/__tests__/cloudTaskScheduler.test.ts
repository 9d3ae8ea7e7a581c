import { createCloudTaskScheduler } from '../cloudTaskScheduler'

it('enqueues a task in the queue of the configured region', async () => {
  const enqueue = jest.fn()
  const taskQueue = jest.fn(() => ({ enqueue }))
  const scheduler = createCloudTaskScheduler({ taskQueue }, () => 'europe-west1')

  await scheduler.scheduleTask({
    functionName: 'timeOutHelpCall',
    data: { callId: 'call' },
    runAtMs: 60_000
  })

  expect(taskQueue).toHaveBeenCalledWith('locations/europe-west1/functions/timeOutHelpCall')
  expect(enqueue).toHaveBeenCalledWith({ callId: 'call' }, { scheduleTime: new Date(60_000) })
})
