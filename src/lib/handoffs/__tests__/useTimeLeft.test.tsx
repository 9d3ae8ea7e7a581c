import { renderHook, waitFor } from '@testing-library/react-native'

import { useTimeLeft } from '@/lib/handoffs/useTimeLeft'
import { ServerClock } from '@/lib/jobs/offline/ServerClock'
import { JobsEngineContext } from '@/lib/jobs/offline/useJobsEngine'
import { UserStorage } from '@/lib/sync/UserStorage'
import { QueryProvider } from '@/providers/QueryProvider'
import { ServicesContext } from '@/services/services'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'
import { MINUTE_MS } from '@domain/jobs/__tests__/fixtures'

jest.useFakeTimers()

it.each([
  ['12 min', -60, 12],
  [null, 60, 0]
])(
  'returns %p when the server clock differs by %i minutes',
  async (expectedText, offsetMinutes, minutesLeft) => {
    const serverTimeMs = Date.now() + offsetMinutes * MINUTE_MS
    const services = { callFunction: async () => ({ serverTimeMs }) }
    const engine = { clock: new ServerClock(new UserStorage(createFakeKeyValueStorage(), 'ana')) }

    const { result } = renderHook(
      () => useTimeLeft({ expiresAt: serverTimeMs + minutesLeft * MINUTE_MS }),
      {
        wrapper: ({ children }) => (
          <QueryProvider>
            <ServicesContext value={services}>
              <JobsEngineContext value={engine}>{children}</JobsEngineContext>
            </ServicesContext>
          </QueryProvider>
        )
      }
    )

    await waitFor(() => expect(result.current).toBe(expectedText))
  }
)
