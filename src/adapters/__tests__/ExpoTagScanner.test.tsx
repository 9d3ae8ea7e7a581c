import { fireEvent, render, screen } from '@testing-library/react-native'

import { ExpoTagScanner } from '@/adapters/ExpoTagScanner'

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }))

const CODE_TEXT = 'WIFI:S:Plant;;'

it.each([
  ['iOS', { type: 'qr', data: CODE_TEXT }],
  ['Android', { type: 'qr', data: 'Plant', raw: CODE_TEXT }]
])('reports the complete text of a code on %s', (_platform, result) => {
  const onScan = jest.fn()
  render(<ExpoTagScanner onScan={onScan} />)

  fireEvent(screen.root, 'barcodeScanned', result)

  expect(onScan).toHaveBeenCalledWith(CODE_TEXT)
})
