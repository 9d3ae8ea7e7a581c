import { act, fireEvent, screen } from '@testing-library/react-native'

/** Requires fake timers. The default duration lets pending queries and their renders finish. */
export function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

export function pressButton(name) {
  return pressControl('button', name)
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}
