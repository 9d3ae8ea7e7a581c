import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { OverlayHost } from '@/components/core/Overlay'
import { CurrentUserContext } from '@/lib/auth/useCurrentUser'
import { SyncEngineContext } from '@/lib/sync/useSyncEngine'
import { AppProviders } from '@/providers/AppProviders'

jest.useFakeTimers()

export function createUserFixture(fields = {}) {
  return {
    id: 'user-1',
    orgId: 'org-1',
    orgName: 'Clearwell Water',
    displayName: 'Amara Okafor',
    email: 'amara@example.com',
    roles: ['admin', 'manager'],
    active: true,
    isAwaitingRole: false,
    createdAt: 0,
    ...fields
  }
}

export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(10))
}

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
  await flushUpdates()
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await flushUpdates()
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await flushUpdates()
}
