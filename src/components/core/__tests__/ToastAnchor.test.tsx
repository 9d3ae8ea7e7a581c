import { render, renderHook } from '@testing-library/react-native'

import { PaneVisibilityContext, ToastAnchor } from '@/components/core/ToastAnchor'
import { useAnchorFrame } from '@/lib/feedback/toastAnchors'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))

function renderDuringToast(isPaneVisible) {
  renderHook(() => useAnchorFrame())
  return render(
    <PaneVisibilityContext value={isPaneVisible}>
      <ToastAnchor />
    </PaneVisibilityContext>
  )
}

it('renders a view to measure in a visible pane', () => {
  expect(renderDuringToast(true).toJSON()).toMatchObject({ type: 'View' })
})

it('renders nothing in a hidden pane', () => {
  expect(renderDuringToast(false).toJSON()).toBeNull()
})
