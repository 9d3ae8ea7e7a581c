import { loadSyncEngine } from '@/lib/sync/syncEngine'
import { submitJobEventsCallable } from '@domain/jobs/callables'

it("refuses to send queued work under another user's token", async () => {
  const auth = { authStateReady: jest.fn(), currentUser: { uid: 'operator-b' } }
  const services = { auth, callFunction: jest.fn() }
  const engine = await loadSyncEngine(services, {}, { id: 'operator-a', orgId: 'org-1' })

  await expect(engine.callFunction(submitJobEventsCallable, {})).rejects.toMatchObject({
    code: 'common.unauthenticated'
  })
  expect(services.callFunction).not.toHaveBeenCalled()
})
