import { router } from 'expo-router'

import { pressButton } from '@/__tests__/support/interactions'
import { createUserFixture } from '@/__tests__/support/organisationFixture'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { IdleCard } from '@/components/home/IdleCard'

it.each([
  ['operator', 'Find a job', '/board'],
  ['manager', 'New job', '/jobs/new'],
  ['expert', 'Open procedures', '/procedures'],
  ['trainee', 'Start practising', '/training']
])('offers the %s "%s", which opens %s', async (role, label, expectedPath) => {
  const push = jest.spyOn(router, 'push').mockReturnValue()
  await renderWithServices(<IdleCard />, { user: { ...createUserFixture(), roles: [role] } })

  await pressButton(label)

  expect(push).toHaveBeenLastCalledWith(expectedPath)
})
