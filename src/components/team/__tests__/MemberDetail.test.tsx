import { screen } from '@testing-library/react-native'

import { pressControl } from '@/__tests__/support/interactions'
import { createUserFixture } from '@/__tests__/support/organisationFixture'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { MemberDetail } from '@/components/team/MemberDetail'
import { setUserRolesCallable } from '@domain/team/callables'

jest.mock('@/lib/team/useMember', () => ({ useMember: () => ({ status: 'loading' }) }))

const TRAINEE = createUserFixture({ id: 'user-2', roles: ['trainee'] })

async function renderMember(member) {
  const callFunction = jest.fn(async () => ({}))
  await renderWithServices(<MemberDetail initialMember={member} />, { services: { callFunction } })
  return callFunction
}

it('adds manager together with admin', async () => {
  const callFunction = await renderMember(TRAINEE)

  await pressControl('checkbox', 'Admin')
  await pressControl('button', 'Save roles')

  expect(callFunction).toHaveBeenCalledWith(setUserRolesCallable, {
    userId: TRAINEE.id,
    roles: ['admin', 'manager', 'trainee']
  })
})

it('disables saving when no role is chosen', async () => {
  await renderMember(TRAINEE)

  await pressControl('checkbox', 'Trainee')

  expect(screen.getByText('Choose at least one.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save roles' })).toBeDisabled()
})

it('can confirm a new member as a trainee', async () => {
  await renderMember({ ...TRAINEE, isAwaitingRole: true })

  expect(screen.getByRole('button', { name: 'Save roles' })).toBeEnabled()
})

it('shows roles that another admin saves meanwhile', async () => {
  await renderMember(TRAINEE)

  screen.rerender(<MemberDetail initialMember={{ ...TRAINEE, roles: ['expert'] }} />)

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Expert/)
})

it('warns admins who remove their own admin role', async () => {
  await renderMember(createUserFixture())

  await pressControl('checkbox', 'Admin')

  expect(screen.getByText('You will lose access to Team')).toBeOnTheScreen()
})
