import { screen } from '@testing-library/react-native'

import { pressButton, typeText } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { startDevice } from '@/lib/spatial/__tests__/support/device'

import { SiteFormSheet } from '@/components/equipment/forms/SiteFormSheet'

const SITE = { id: 'site', name: 'North plant', timeZone: 'Europe/London', lat: null, lng: null }

async function launchForm(site = SITE) {
  await renderWithServices(<SiteFormSheet site={site} onClose={jest.fn()} />, await startDevice())
}

function restartApp(site) {
  screen.unmount()
  return launchForm(site)
}

beforeEach(async () => {
  await launchForm()
  await typeText('Site name', 'South plant')
})

it('announces the text that it restores', async () => {
  await restartApp()

  expect(screen.getByText('Draft restored')).toBeVisible()
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('South plant')
})

it('returns to the saved text on "Start over"', async () => {
  await restartApp()

  await pressButton('Start over')

  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North plant')
})

it('announces a draft that newer server data replaced', async () => {
  await restartApp({ ...SITE, name: 'East plant' })

  expect(screen.getByText('Your draft is out of date')).toBeVisible()
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('East plant')
})

it.each([
  ['a save', ['Save site']],
  ['a confirmed discard', ['Close', 'Discard']]
])('restores nothing after %s', async (_title, buttonNames) => {
  for (const name of buttonNames) await pressButton(name)

  await restartApp()

  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North plant')
})
