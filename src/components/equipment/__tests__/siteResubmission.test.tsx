import { screen } from '@testing-library/react-native'

import { pressButton, typeText } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { startDevice } from '@/lib/spatial/__tests__/support/device'

import { SiteFormSheet } from '@/components/equipment/forms/SiteFormSheet'

/** Returns the mock of `callFunction`, which never responds. */
async function launchForm() {
  const device = await startDevice()
  device.services.callFunction.mockReturnValue(new Promise(() => undefined))
  await renderWithServices(<SiteFormSheet onClose={jest.fn()} />, device)
  return device.services.callFunction
}

async function restartDuringSave() {
  const firstCallFunction = await launchForm()
  await typeText('Site name', 'South plant')
  await pressButton('Save site')
  screen.unmount()
  return { firstRequest: firstCallFunction.mock.lastCall[1], callFunction: await launchForm() }
}

it('warns that the restored site may exist', async () => {
  await restartDuringSave()

  expect(screen.getByText(/It may already be saved/)).toBeVisible()
})

it('sends an edit of the restored site under the first siteId', async () => {
  const { firstRequest, callFunction } = await restartDuringSave()

  await typeText('Site name', 'South works')
  await pressButton('Save site')

  expect(callFunction.mock.lastCall[1]).toEqual({ ...firstRequest, name: 'South works' })
})
