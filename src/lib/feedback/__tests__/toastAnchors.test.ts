import { act, renderHook } from '@testing-library/react-native'

import { setAnchorFrame, useAnchorFrame } from '@/lib/feedback/toastAnchors'

const FOOTER_FRAME = { x: 0, y: 760, width: 390, height: 84 }
const SHEET_FRAME = { x: 0, y: 400, width: 390, height: 444 }

beforeEach(() => {
  setAnchorFrame('footer', FOOTER_FRAME)
  setAnchorFrame('sheet', SHEET_FRAME)
})

it('returns the frame of the topmost anchor', () => {
  expect(renderHook(useAnchorFrame).result.current).toEqual(SHEET_FRAME)
})

it('returns the next frame once the topmost anchor is removed', () => {
  const { result } = renderHook(useAnchorFrame)

  act(() => setAnchorFrame('sheet', null))

  expect(result.current).toEqual(FOOTER_FRAME)
})

it('skips an anchor above minY', () => {
  expect(renderHook(() => useAnchorFrame(SHEET_FRAME.y + 1)).result.current).toEqual(FOOTER_FRAME)
})
