import { parseChannelMessage } from '../channelMessages'
import { applyChannelMessage, INITIAL_SHARED_STATE } from '../sharedState'
import { createMarkerFixture, createStrokeFixture } from './fixtures'

const FRAME = { id: 'frame-1', uri: 'data:image/jpeg;base64,AA==', width: 720, height: 1280 }
const FREEZE_MESSAGE = {
  type: 'surfaceChanged',
  surface: { type: 'frame', tool: 'freeze', frame: FRAME }
}

function createUpdateMessage(annotation) {
  return { type: 'annotationUpdated', annotation, isFinal: true }
}

function createStatusMessage(fields = {}) {
  const status = {
    video: 'screen',
    videoSize: { width: 390, height: 844 },
    stepOrder: 1,
    stepTitle: 'Lock out'
  }
  return { type: 'callerStatusChanged', status: { ...status, ...fields } }
}

function applyMessages(...messages) {
  return messages.reduce(
    (state, message) => applyChannelMessage(state, message, 'caller'),
    INITIAL_SHARED_STATE
  )
}

const STROKE_MESSAGE = createUpdateMessage(createStrokeFixture())

describe('applyChannelMessage', () => {
  it('replaces a growing stroke and counts it once', () => {
    const longerStroke = createStrokeFixture({ coordinates: [0.75, 0.5, 0.8, 0.6] })

    const state = applyMessages(STROKE_MESSAGE, createUpdateMessage(longerStroke))

    expect(state).toMatchObject({ annotations: [longerStroke], annotationCount: 1 })
  })

  it('keeps markers but no strokes when the surface changes', () => {
    const state = applyMessages(
      STROKE_MESSAGE,
      createUpdateMessage(createMarkerFixture()),
      FREEZE_MESSAGE
    )

    expect(state.annotations).toEqual([createMarkerFixture()])
  })

  it('ignores a video stroke that arrives after the frame froze', () => {
    expect(applyMessages(FREEZE_MESSAGE, STROKE_MESSAGE).annotations).toEqual([])
  })

  it.each([
    ['removes', 'rotates', { videoSize: { width: 844, height: 390 } }, 0],
    ['removes', 'changes the video source', { video: 'camera' }, 0],
    ['keeps', 'opens another step', { stepOrder: 2 }, 1]
  ])('%s video strokes when the caller %s', (_effect, _cause, fields, expectedCount) => {
    const state = applyMessages(createStatusMessage(), STROKE_MESSAGE, createStatusMessage(fields))

    expect(state.annotations).toHaveLength(expectedCount)
  })
})

describe('parseChannelMessage', () => {
  it("accepts the caller's whole state", () => {
    const state = applyMessages(
      createStatusMessage(),
      FREEZE_MESSAGE,
      createUpdateMessage(createMarkerFixture())
    )
    const message = { type: 'stateSynced', state }

    expect(parseChannelMessage(JSON.stringify(message), 'caller')).toEqual(message)
  })

  it.each([
    ['an annotation from a viewer', STROKE_MESSAGE, 'viewer'],
    ['a surface from the expert', FREEZE_MESSAGE, 'expert'],
    [
      'a point outside the frame',
      createUpdateMessage(createStrokeFixture({ coordinates: [2, 0] })),
      'expert'
    ],
    [
      'a stroke of 101 points',
      createUpdateMessage(createStrokeFixture({ coordinates: Array(200).fill(0) })),
      'expert'
    ],
    [
      'a frame with a remote address',
      {
        ...FREEZE_MESSAGE,
        surface: {
          ...FREEZE_MESSAGE.surface,
          frame: { ...FRAME, uri: 'https://example.com/a.jpg' }
        }
      },
      'caller'
    ]
  ])('rejects %s', (_name, message, senderRole) => {
    expect(() => parseChannelMessage(JSON.stringify(message), senderRole)).toThrow(
      expect.objectContaining({ code: 'common.invalid_request' })
    )
  })
})
