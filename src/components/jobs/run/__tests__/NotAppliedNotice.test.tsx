import { render, screen } from '@testing-library/react-native'

import { NotAppliedNotice } from '@/components/jobs/run/NotAppliedNotice'
import '@/lib/i18n/i18n'

jest.mock('expo-router', () => ({}))
jest.mock('@/lib/jobs/offline/useNotAppliedWork', () => ({
  useNotAppliedWork: () => [{ rejectionReason: 'steps_changed' }]
}))

it.each([
  ['in_progress', /sign off again/],
  ['done', /stays in the job’s history/]
])('explains a rejected sign-off on a job that is %s', (status, expectedText) => {
  render(<NotAppliedNotice job={{ id: 'job-1', status }} />)

  expect(screen.getByText(expectedText)).toBeVisible()
})
