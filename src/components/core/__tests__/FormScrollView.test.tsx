import { fireEvent, render, screen } from '@testing-library/react-native'
import { ScrollView, TextInput } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'

import { FormScrollView } from '@/components/core/FormScrollView'

const VIEWPORT_HEIGHT = 200

it.each([
  ['scrolls to a field behind the keyboard', { top: 400, height: 50 }, 282],
  ['leaves a visible field in its position', { top: 60, height: 50 }, 0],
  ['shows the top of a field that is taller than the viewport', { top: 400, height: 240 }, 368]
])('%s', (_title, { top, height }, expectedOffset) => {
  render(
    <FormScrollView>
      <TextInput aria-label="Note" />
    </FormScrollView>
  )
  const field = screen.getByLabelText('Note')
  const measureLayout = (_ancestor, onSuccess) => onSuccess(0, top, 300, height)
  fireEvent(field, 'focus', { target: { measureLayout } })

  KeyboardController.isVisible.mockReturnValueOnce(true)
  fireEvent(field, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } })

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: expectedOffset,
    animated: false
  })
})
