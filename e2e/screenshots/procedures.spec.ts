import { expect } from '@playwright/test'

import { addEquipment, addSite } from '@dev/seed/builders/equipment'
import type { SeedOrganisation } from '@dev/seed/builders/organisation'
import { addDraft, addPublishedProcedure } from '@dev/seed/builders/procedures'
import { WALK_ROUND } from '@dev/seed/procedures/inspections'
import { SEAL_REPLACEMENT } from '@dev/seed/procedures/sealReplacement'
import { publishProcedureCallable } from '@domain/procedures/callables'
import { getProcedureReference } from '@functions/procedures/references'

import { ProceduresPage } from '../pages/ProceduresPage'
import { captureScreen } from '../support/captureScreen'
import { test } from '../support/fixtures'

const LONGEST_TITLE =
  'Replace the mechanical shaft seal and inspect the sleeve, gland and flush lines'

async function addSecondVersionAndEdit({ server, members }: SeedOrganisation, procedureId: string) {
  const reference = getProcedureReference(server.firestore, procedureId)
  await reference.update({ draftRevision: 2 })
  await members.expert.callFunction(publishProcedureCallable, {
    procedureId,
    expectedDraftRevision: 2,
    changeNote: 'Added the pressure check before the casing is opened.'
  })
  await reference.update({ draftRevision: 3 })
}

test('procedures: list and detail', async ({
  organisation,
  pump: { equipmentId, procedureId },
  openApp
}) => {
  const { admin } = organisation.members
  await addDraft(organisation, { equipmentId, template: SEAL_REPLACEMENT })
  await addPublishedProcedure(organisation, { equipmentId, template: WALK_ROUND })
  await addSecondVersionAndEdit(organisation, procedureId)
  const page = await openApp(admin, { path: '/procedures' })
  const procedures = new ProceduresPage(page)
  await procedures.getRow('Weekly walk-round').locator('img').waitFor()
  await captureScreen(page, 'procedures-list')

  await procedures.getRow('Quarterly pump service').click()
  await procedures.getButton('Pin 2').waitFor()
  await captureScreen(page, 'procedure-steps')
  await procedures.getButton('Pin 2').click()
  await captureScreen(page, 'procedure-step-selected')
  await procedures.chooseOption('Details')
  await captureScreen(page, 'procedure-details')
  await procedures.chooseOption('Versions')
  await procedures.getText('First version.').waitFor()
  await captureScreen(page, 'procedure-versions')
  await procedures.chooseOption('Version 1')
  await captureScreen(page, 'procedure-old-version')

  await procedures.getButton('More actions').click()
  await captureScreen(page, 'procedure-menu')
  await procedures.getRow('Duplicate').click()
  await captureScreen(page, 'procedure-duplicate')
  await procedures.getButton('Close').click()
  await procedures.getButton('Show latest').click()

  await procedures.chooseMenuAction('Transfer authorship')
  await procedures.chooseOption(admin.displayName)
  await captureScreen(page, 'procedure-transfer')
  await procedures.submitSheet('Transfer authorship')
  await procedures.getButton('Edit').waitFor()
  await captureScreen(page, 'procedure-own')

  await procedures.chooseMenuAction('Archive')
  await page.getByRole('button', { name: 'Undo' }).click()
  await procedures.getText('Procedure restored').waitFor()
  await procedures.chooseMenuAction('Archive')
  await procedures.getButton('Restore').waitFor()
  await captureScreen(page, 'procedure-archived')
})

test('procedures: empty list and form', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.members.expert, { path: '/procedures' })
  const procedures = new ProceduresPage(page)
  await procedures.getHeading('No procedures yet').waitFor()
  await procedures.getButton('Add equipment first').waitFor()
  await captureScreen(page, 'procedures-no-equipment')
  await addEquipment(organisation, { siteId: await addSite(organisation) })
  await procedures.getButton('New procedure').waitFor()
  await captureScreen(page, 'procedures-empty')
  await procedures.getButton('New procedure').click()
  await procedures.getButton('Start writing').click()
  await captureScreen(page, 'procedure-form-invalid')
})

test('procedures: an offline draft with the longest title', async ({
  organisation,
  pump,
  openApp
}) => {
  const page = await openApp(organisation.members.expert, {
    path: `/procedures?equipmentId=${pump.equipmentId}`,
    device: 'smallPhone'
  })
  const procedures = new ProceduresPage(page)
  await expect(procedures.getRow('Quarterly pump service').locator('img')).toBeVisible()
  await page.context().setOffline(true)
  await procedures.createProcedure({ title: LONGEST_TITLE })
  await procedures.getButton('Redo').waitFor()
  await procedures.goBack()
  await captureScreen(page, 'procedures-offline-long')
  await procedures.getRow(LONGEST_TITLE).click()
  await captureScreen(page, 'procedure-offline-long')
})
