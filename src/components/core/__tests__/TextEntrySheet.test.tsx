import { fireEvent, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'
import { Commands } from 'react-native/Libraries/Components/TextInput/RCTMultilineTextInputNativeComponent'

import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'

jest.unmock('react-native/Libraries/Components/TextInput/TextInput')

function renderSheet() {
  return renderWithServices(
    <TextEntrySheet title="Add a note" field={{ label: 'Note' }} submitButton={{ label: 'Save' }} />
  )
}

it('does not rewrite the native text on a keystroke', async () => {
  const setTextAndSelection = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation()
  await renderSheet()

  fireEvent(screen.getByLabelText('Note'), 'change', { nativeEvent: { text: 'a', eventCount: 1 } })

  expect(screen.getByText(/^1 \//)).toBeOnTheScreen()
  expect(setTextAndSelection.mock.calls.map(([, , text]) => text)).toEqual([])
})

it('closes the keyboard of the field that it covers', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  await renderSheet()

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})
