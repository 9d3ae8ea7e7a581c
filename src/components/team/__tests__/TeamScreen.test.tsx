import { screen } from '@testing-library/react-native'

import { pressButton, pressControl } from '@/__tests__/support/interactions'
import { createUserFixture } from '@/__tests__/support/organisationFixture'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { Button } from '@/components/core/Button'
import { TeamScreen } from '@/components/team/TeamScreen'

jest.mock('@/components/core/DiscardGuard', () => ({ DiscardGuard: () => null }))
jest.mock('@/lib/layout/useLayout', () => ({ useLayout: () => ({ isTablet: true }) }))
jest.mock('@/lib/team/useMember', () => ({ useMember: () => ({ status: 'loading' }) }))
jest.mock('@/components/team/MemberList', () => ({
  MemberList: (props) => mockRenderMemberList(props)
}))

function mockRenderMemberList({ onSelect }) {
  const member = createUserFixture({ id: 'user-2', email: 'ben@example.com', roles: ['trainee'] })
  return <Button label="Select Ben" onPress={() => onSelect(member)} />
}

describe('choosing another member on a tablet', () => {
  beforeEach(() => renderWithServices(<TeamScreen />))

  it('opens the member at once without unsaved roles', async () => {
    await pressButton('Select Ben')

    expect(screen.getByText('ben@example.com')).toBeOnTheScreen()
  })

  it('keeps the pane while roles are unsaved', async () => {
    await pressControl('checkbox', 'Expert')

    await pressButton('Select Ben')

    expect(screen.queryByText('ben@example.com', { hidden: true })).toBeNull()
  })

  it('opens the member once the unsaved roles are discarded', async () => {
    await pressControl('checkbox', 'Expert')
    await pressButton('Select Ben')

    await pressButton('Discard')

    expect(screen.getByText('ben@example.com')).toBeOnTheScreen()
  })
})
