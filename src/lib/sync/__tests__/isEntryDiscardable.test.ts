import { isEntryDiscardable } from '@/lib/sync/isEntryDiscardable'

it.each([
  ['draftSave', 'common.permission_denied', 0, true],
  ['draftSave', 'common.unreachable', 0, false],
  ['jobEvent', 'common.permission_denied', 0, false],
  ['spatialMap', 'spatial.uploads_pending', 1, false],
  ['spatialMap', 'spatial.uploads_pending', 0, true]
])('%s with %s and %i queued uploads gives %s', (kind, errorCode, uploadCount, expected) => {
  const uploads = Array(uploadCount).fill({ ownerId: 'stream' })
  const state = { streamErrorCodes: { stream: errorCode }, uploads }

  expect(isEntryDiscardable(state, { kind, streamId: 'stream' })).toBe(expected)
})
