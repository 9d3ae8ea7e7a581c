import { act, fireEvent, screen } from '@testing-library/react-native'
import FlashMessage from 'react-native-flash-message'

import { advanceTime, pressButton } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { Snackbar } from '@/components/core/Snackbar'
import { showToast } from '@/lib/feedback/toast'

const MESSAGE = 'Step 2 deleted'

async function showUndoToast() {
  const onPress = jest.fn()
  await renderWithServices(
    <FlashMessage
      animated={false}
      MessageComponent={({ message }) => <Snackbar toast={message} />}
    />
  )
  act(() => showToast({ message: MESSAGE, action: { label: 'Undo', onPress } }))
  return onPress
}

it('runs the action from its button', async () => {
  const onPress = await showUndoToast()

  await pressButton('Undo')

  expect(onPress).toHaveBeenCalledTimes(1)
})

it('closes on a tap without running the action', async () => {
  const onPress = await showUndoToast()

  fireEvent.press(screen.getByText(MESSAGE))

  expect(screen.queryByText(MESSAGE)).toBeNull()
  expect(onPress).not.toHaveBeenCalled()
})

it('stays for more than five seconds when it has an action', async () => {
  await showUndoToast()

  await advanceTime(6000)

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen()
})
