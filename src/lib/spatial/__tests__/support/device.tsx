import '@/lib/i18n/i18n'

import { QueryClientProvider } from '@tanstack/react-query'

import { createFakeServices } from '@/__tests__/support/createFakeServices'
import { createEquipmentFixture } from '@/__tests__/support/organisationFixture'
import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { CallManager } from '@/lib/calls/CallManager'
import { CallsContext } from '@/lib/calls/useCalls'
import { createQueryClient } from '@/lib/query/createQueryClient'
import { loadSyncEngine } from '@/lib/sync/syncEngine'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { ServicesContext } from '@/services/services'

jest.mock('firebase/firestore', () => ({}))
jest.mock('@/lib/sync/presence', () => ({ createHeartbeatTransport: () => ({}) }))
jest.mock('@/lib/media/encodeJpeg', () => ({
  async encodeJpeg(sourceUri) {
    const { expoFileStore } = jest.requireActual('@/adapters/expoFileStore')
    return (await expoFileStore.writeText('encoded.jpg', sourceUri)).uri
  }
}))

const USER = { id: 'user', orgId: 'org', roles: ['expert'] }

export const EQUIPMENT = createEquipmentFixture()

/** Starts the app's queues on fake hardware. A second call in one test is a restart. */
export async function startDevice() {
  const { camera, services } = createFakeServices(USER.id)
  const queryClient = createQueryClient()
  const engine = await loadSyncEngine(services, queryClient, USER)
  const callManager = new CallManager({ services, userId: USER.id, flushJob: jest.fn() })

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <CurrentUserContext value={USER}>
            <SyncEngineContext value={engine}>
              <CallsContext value={callManager}>{children}</CallsContext>
            </SyncEngineContext>
          </CurrentUserContext>
        </QueryClientProvider>
      </ServicesContext>
    )
  }

  return { camera, services, queryClient, engine, callManager, wrapper: Providers }
}
