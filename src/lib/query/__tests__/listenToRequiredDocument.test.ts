import { FirebaseError } from 'firebase/app'
import { onSnapshot } from 'firebase/firestore'

import { getErrorCode } from '@/lib/query/getErrorCode'
import { listenToRequiredDocument } from '@/lib/query/listeners'

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn() }))

it.each([
  ['permission-denied', 'common.not_found'],
  ['unavailable', 'common.unreachable']
])('reports %s as %s', (firestoreCode, expectedCode) => {
  const onError = jest.fn()
  onSnapshot.mockImplementation((_reference, _options, observer) =>
    observer.error(new FirebaseError(firestoreCode, firestoreCode))
  )

  listenToRequiredDocument({ path: 'jobs/job1' }, { onData: jest.fn(), onError })

  expect(getErrorCode(onError.mock.calls[0][0])).toBe(expectedCode)
})
