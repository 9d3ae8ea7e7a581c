import { listProcedureMediaKeys } from '@domain/procedures/draft'

import { createDraftFixture, createKeyframeFixture } from './support/fixtures'

describe('listProcedureMediaKeys', () => {
  it('lists each attachment and close-up once', () => {
    const steps = [
      { mediaKeys: ['photo'], keyframe: createKeyframeFixture('close-up') },
      { mediaKeys: ['photo', 'video'] }
    ]

    expect(listProcedureMediaKeys(createDraftFixture({ steps }))).toEqual([
      'photo',
      'close-up',
      'video'
    ])
  })
})
