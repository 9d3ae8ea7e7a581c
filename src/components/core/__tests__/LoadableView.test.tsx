import { screen } from '@testing-library/react-native'

import { getButton, pressButton } from '@/__tests__/support/interactions'
import { renderWithServices } from '@/__tests__/support/renderWithServices'
import { LoadableView } from '@/components/core/LoadableView'
import { DomainError } from '@domain/common/errors'

function renderError(code, retry = jest.fn()) {
  const error = new DomainError(code, code)
  return renderWithServices(<LoadableView loadable={{ status: 'error', error, retry }} />)
}

it('offers a way back instead of a retry for a missing document', async () => {
  await renderError('common.not_found')

  expect(screen.getAllByRole('button')).toEqual([getButton('Go back')])
})

it('retries after any other error', async () => {
  const retry = jest.fn()
  await renderError('common.unreachable', retry)

  await pressButton('Retry')

  expect(retry).toHaveBeenCalledTimes(1)
})
