import { screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { pressControl } from '@/__tests__/support/interactions'
import { createUserFixture } from '@/__tests__/support/organisationFixture'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { SetupChecklistCard } from '@/components/home/SetupChecklistCard'
import { useSetupChecklist } from '@/lib/home/useSetupChecklist'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import { UserStorage } from '@/lib/sync/UserStorage'
import { createFakeKeyValueStorage } from '@dev/fakes/fakeKeyValueStorage'

jest.mock('@/lib/query/useLiveQuery')

const TITLE = 'Get to your first job'

function createEngine() {
  return { storage: new UserStorage(createFakeKeyValueStorage(new Map()), 'user-1') }
}

function Checklist() {
  const checklist = useSetupChecklist()
  return checklist && <SetupChecklistCard checklist={checklist} />
}

function renderChecklist(documentCounts, options = {}) {
  useLiveQuery.mockImplementation(({ collectionPath }, { isEnabled }) => {
    if (!isEnabled) return { status: 'loading' }
    const data = Array(documentCounts[collectionPath] ?? 0).fill({ id: `${collectionPath}-1` })
    return { status: 'ready', data }
  })
  return renderWithServices(<Checklist />, { engine: createEngine(), ...options })
}

it('counts the steps whose documents exist', async () => {
  await renderChecklist({ users: 1, sites: 1, equipment: 1 })

  expect(screen.getByText('2 of 6 done')).toBeOnTheScreen()
})

it('opens the first equipment item for mapping', async () => {
  const push = jest.spyOn(router, 'push').mockReturnValue()
  await renderChecklist({ sites: 1, equipment: 1 })

  await pressControl('button', 'Map the equipment')

  expect(push).toHaveBeenCalledWith('/equipment/equipment-1')
})

it('stays complete after the only procedure is archived', async () => {
  await renderChecklist({ users: 2, sites: 1, equipment: 1, spatialMaps: 1, jobs: 1 })

  expect(screen.queryByText(TITLE)).toBeNull()
})

it('disables its queries once every step is done', async () => {
  await renderChecklist({ users: 2, sites: 1, equipment: 1, spatialMaps: 1, jobs: 1 })

  await waitFor(() => expect(useLiveQuery.mock.lastCall[1].isEnabled).toBe(false))
})

it('is absent for a member who is not an admin', async () => {
  await renderChecklist({}, { user: createUserFixture({ roles: ['manager'] }) })

  expect(screen.queryByText(TITLE)).toBeNull()
})

it('stays hidden after a restart', async () => {
  const engine = createEngine()
  await renderChecklist({}, { engine })
  await pressControl('button', 'Hide checklist')

  await renderChecklist({}, { engine })

  expect(screen.queryByText(TITLE)).toBeNull()
})
