import { render } from '@testing-library/react-native'

import { OverlayHost } from '@/components/core/Overlay'
import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { AppProviders } from '@/providers/AppProviders'

import { advanceTime } from './interactions'
import { createUserFixture } from './organisationFixture'

jest.useFakeTimers()

export async function renderWithServices(
  element,
  { services = {}, engine = null, user = createUserFixture() } = {}
) {
  function Wrapper({ children }) {
    return (
      <AppProviders services={services}>
        <CurrentUserContext value={user}>
          <SyncEngineContext value={engine}>
            <OverlayHost>{children}</OverlayHost>
          </SyncEngineContext>
        </CurrentUserContext>
      </AppProviders>
    )
  }
  render(element, { wrapper: Wrapper })
  await advanceTime()
}
