import { expect } from '@playwright/test'

import { TAG_POSITION } from '@dev/pumpRoom/model/layout'
import { addDraft } from '@dev/seed/builders/procedures'
import { calculateDistance } from '@domain/spatial/pose'

import { EditorPage, getEditorPath } from '../pages/EditorPage'
import { JobBoardPage } from '../pages/JobBoardPage'
import { JobHistoryPage } from '../pages/JobHistoryPage'
import { JobRunPage } from '../pages/JobRunPage'
import { JobSummaryPage } from '../pages/JobSummaryPage'
import { PumpRoom } from '../pages/PumpRoom'
import { test } from '../support/fixtures'

const TITLE = 'Isolate the discharge'
const MAX_MARKER_ERROR_M = 0.03

test('core job: a step placed on the valve is found there, done and filed with its photo', async ({
  organisation,
  pump,
  openApp
}) => {
  test.slow()
  const { expert, manager, operator } = organisation.members

  const valvePosition = await test.step('the expert places a step and publishes', async () => {
    const template = { title: TITLE, steps: [] }
    const procedureId = await addDraft(organisation, { equipmentId: pump.equipmentId, template })
    const devSettings = { noiseSeed: 'expert origin' }
    const page = await openApp(expert, { path: getEditorPath(procedureId), devSettings })
    const editor = new EditorPage(page)
    await editor.addStep({ title: 'Close the valve', evidence: 'Photo' })
    await editor.alignToTag()
    const position = await editor.placeByTap('valve')
    await editor.publish()
    expect(calculateDistance(position, TAG_POSITION)).toBeLessThan(1)
    return position
  })

  const managerPage = await openApp(manager, { path: '/board' })
  await test.step('the manager creates a job', async () => {
    const form = await new JobBoardPage(managerPage).openNewJobForm()
    await form.chooseProcedure(TITLE)
    await form.createJob()
  })

  const devSettings = { noiseSeed: 'operator origin' }
  const operatorPage = await openApp(operator, { path: '/board', devSettings })
  const run = new JobRunPage(operatorPage)
  await test.step('an operator with another world origin sees the marker on the valve', async () => {
    await new JobBoardPage(operatorPage).acceptJob(TITLE)
    await run.alignToTag()
    const markerPosition = await new PumpRoom(operatorPage).getMarkerRoomPosition('1')
    expect(calculateDistance(markerPosition, valvePosition)).toBeLessThan(MAX_MARKER_ERROR_M)
  })

  await test.step('the operator finishes with a photo and signs off', async () => {
    await run.addPhoto()
    await run.completeStep()
    await new JobSummaryPage(operatorPage).signOff()
  })

  await test.step('the manager opens the photo in the history', async () => {
    await managerPage.goto('/history')
    const history = new JobHistoryPage(managerPage)
    await history.openJob(TITLE)
    await expect(managerPage.getByText(`Signed off by ${operator.displayName}`)).toBeVisible()
    const photo = await history.openPhoto(1)
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0)
  })
})
