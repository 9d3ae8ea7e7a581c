import { connectCall, drawStroke, selectTool, waitForCapture } from './support/fakeCallServer'

import { CANNED_FRAME_URI } from '@dev/calls/fakeCallService'

describe('annotating', () => {
  it("undoes the participant's own latest stroke on both devices", async () => {
    const { caller, expert } = await connectCall()
    await selectTool(expert, 'freeze')
    drawStroke(expert)
    drawStroke(caller)

    expert.getSession().annotator.undoAnnotation()

    expect(caller.getShared().annotations).toMatchObject([{ authorRole: 'caller' }])
    expect(expert.getShared()).toEqual(caller.getShared())
  })

  it('uses the saved map for markers when the caller has no AR', async () => {
    const { expert } = await connectCall()

    await selectTool(expert, 'marker')

    expect(expert.getShared().surface.type).toBe('map')
  })

  it("saves the expert's snapshot on the caller's step", async () => {
    const { expert, jobRun } = await connectCall()

    expert.getSession().annotator.requestSnapshot()
    await waitForCapture()

    expect(jobRun.saveSnapshot).toHaveBeenCalledWith(CANNED_FRAME_URI)
  })
})
