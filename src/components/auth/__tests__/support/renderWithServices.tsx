import { render } from '@testing-library/react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { createUserFixture } from '@/__tests__/support/organisationFixture'
import { OverlayHost } from '@/components/core/Overlay'
import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { AppProviders } from '@/providers/AppProviders'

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
