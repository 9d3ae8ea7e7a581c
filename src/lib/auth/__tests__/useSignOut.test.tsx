import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'

import { connectCall, waitForCapture } from '@/lib/calls/__tests__/support/fakeCallServer'
import { CallsContext } from '@/lib/calls/useCalls'
import { ServicesContext } from '@/services/services'

import { useSignOut } from '../useSignOut'

jest.mock('@/lib/push/useRemovePushToken', () => ({ useRemovePushToken: () => jest.fn() }))
jest.mock('../useUnsentCount', () => ({ useUnsentCount: () => 0 }))

it('ends a call while the user is still signed in', async () => {
  const { server, caller } = await connectCall()
  const auth = { signOut: jest.fn(() => server.call.status) }
  const queryClient = new QueryClient()
  const { result } = renderHook(useSignOut, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={{ auth }}>
          <CallsContext value={caller.manager}>{children}</CallsContext>
        </ServicesContext>
      </QueryClientProvider>
    )
  })

  act(() => result.current.signOut())
  await act(waitForCapture)

  expect(auth.signOut).toHaveReturnedWith('ended')
})
