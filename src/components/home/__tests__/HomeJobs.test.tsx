import { screen } from '@testing-library/react-native'

import { pressButton } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { HomeJobs } from '@/components/home/HomeJobs'
import { useMyJobs } from '@/lib/jobs/offline/useMyJobs'
import { useMyAssignments } from '@/lib/training/useAssignments'

jest.mock('@/lib/jobs/offline/useMyJobs')
jest.mock('@/lib/training/useAssignments')

function renderWithoutJobs(assignments) {
  useMyJobs.mockReturnValue({ status: 'ready', data: [] })
  useMyAssignments.mockReturnValue({
    data: assignments.map((fields) => ({ siteTimeZone: 'Europe/London', ...fields }))
  })
  return renderWithServices(<HomeJobs />)
}

it('offers a retry when the jobs fail to load', async () => {
  const retry = jest.fn()
  useMyJobs.mockReturnValue({ status: 'error', retry })
  await renderWithServices(<HomeJobs />)

  await pressButton('Retry')

  expect(retry).toHaveBeenCalledTimes(1)
})

it('offers the training that is due first when there is no job', async () => {
  await renderWithoutJobs([
    { status: 'open', dueDate: '2199-02-01', procedureTitle: 'Pump service' },
    { status: 'open', dueDate: '2199-01-01', procedureTitle: 'Isolator test' }
  ])

  expect(screen.getByText('Isolator test')).toBeOnTheScreen()
})

it('shows an empty state when there is no job and no training', async () => {
  await renderWithoutJobs([])

  expect(screen.getByText('No current job')).toBeOnTheScreen()
})

it('offers no training that is passed', async () => {
  await renderWithoutJobs([{ status: 'passed', dueDate: '2199-01-01' }])

  expect(screen.queryByRole('button')).toBeNull()
})
