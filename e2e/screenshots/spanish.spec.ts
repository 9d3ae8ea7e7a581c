import { expect } from '@playwright/test'

import { addJob, addStartedJob, workOnJob } from '@dev/seed/builders/jobs'
import { getUsersCollection } from '@functions/team/references'

import { getEditorPath } from '../pages/EditorPage'
import { HandsFreePage } from '../pages/HandsFreePage'
import { captureScreen } from '../support/captureScreen'
import { VIEWPORTS } from '../support/devices'
import { test } from '../support/fixtures'

const NO_AR = { isArUnsupported: true }

function getUserReference({ server }, account) {
  return getUsersCollection(server.firestore).doc(account.id)
}

async function captureOnPhones(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible()
  for (const device of ['smallPhone', 'phone']) {
    await page.setViewportSize(VIEWPORTS[device])
    await captureScreen(page, `spanish-${name}`)
  }
}

test('operator who selects Spanish offline', async ({ organisation, pump, openApp }) => {
  const { operator } = organisation.members
  const { procedureId } = pump
  const jobId = await addStartedJob(organisation, { procedureId, toOrder: 2 })
  await addJob(organisation, { procedureId, priority: 'urgent', dueSiteTime: '2026-09-30T09:30' })
  await addJob(organisation, { procedureId, dueSiteTime: '2036-09-30T09:30' })
  const page = await openApp(operator, { path: '/settings', devSettings: NO_AR })
  const spanishOption = page.getByRole('radio', { name: 'Español' })
  await spanishOption.waitFor()

  await page.context().setOffline(true)
  await spanishOption.click()
  await captureOnPhones(page, 'settings', 'Idioma')
  await page.context().setOffline(false)
  const userReference = getUserReference(organisation, operator)
  await expect.poll(async () => (await userReference.get()).get('language')).toBe('es')

  await page.getByRole('button', { name: 'Volver' }).click()
  await captureOnPhones(page, 'home', 'Continuar trabajo')
  await page.getByText('Tablón', { exact: true }).click()
  await captureOnPhones(page, 'board', 'de retraso')
  await page.goto(`/jobs/${jobId}/run`)
  await captureOnPhones(page, 'job-run', 'Paso 3 de 6')
})

test('editor in Spanish', async ({ organisation, pump, openApp }) => {
  const { expert } = organisation.members
  await getUserReference(organisation, expert).update({ language: 'es' })
  const page = await openApp(expert, { path: getEditorPath(pump.procedureId), devSettings: NO_AR })

  await captureOnPhones(page, 'editor-steps', 'Publicar')
  await page.getByRole('radio', { name: 'Escribir' }).click()
  await page.getByText('Evidencia requerida').scrollIntoViewIfNeeded()
  await captureOnPhones(page, 'editor-form', 'Evidencia requerida')
  await page.getByRole('radio', { name: 'Colocar' }).click()
  await captureOnPhones(page, 'editor-scene', 'Colocar')

  await page.setViewportSize(VIEWPORTS.smallHeadset)
  await page.goto('/hands-free')
  const headset = new HandsFreePage(page)
  await headset.getButton('Seleccionar 1').waitFor()
  await captureScreen(page, 'spanish-hands-free-procedures')
  await headset.sayText('seleccionar 1', 'Paso 1 de 6')
  await captureScreen(page, 'spanish-hands-free-editor')
})

test('dashboard in Spanish', async ({ organisation, pump, openApp }) => {
  const { manager, operator } = organisation.members
  const jobId = await addStartedJob(organisation, { procedureId: pump.procedureId, toOrder: 2 })
  await workOnJob(organisation, { jobId, worker: operator, skippedOrder: 4, isSignedOff: true })
  await getUserReference(organisation, manager).update({ language: 'es' })
  const page = await openApp(manager, { path: '/dashboard' })

  await captureOnPhones(page, 'dashboard', 'Bien a la primera')
  await page.getByText('Pasos que más frenan').evaluate((element) => element.scrollIntoView())
  await captureOnPhones(page, 'dashboard-steps', 'de media')
})

test('head-mounted job run in Spanish', async ({ organisation, pump, openApp }) => {
  const { operator } = organisation.members
  await addStartedJob(organisation, { procedureId: pump.procedureId, toOrder: 2 })
  await getUserReference(organisation, operator).update({ language: 'es' })
  const page = await openApp(operator, {
    path: '/hands-free',
    device: 'smallHeadset',
    devSettings: NO_AR
  })
  const headset = new HandsFreePage(page)

  await headset.getButton('Seleccionar 1').waitFor()
  await captureScreen(page, 'spanish-hands-free-jobs')
  await headset.sayText('seleccionar 1', 'Paso 3 de 6')
  await headset.sayText('ayuda', 'Qué puedes decir')
  await captureScreen(page, 'spanish-hands-free-help')
  await headset.sayText('cerrar')
  await captureScreen(page, 'spanish-hands-free-run')
  await page.setViewportSize(VIEWPORTS.headset)
  await captureScreen(page, 'spanish-hands-free-run')
})
