import { isARSupportedOnDevice } from '@reactvision/react-viro'

import { waitForDuration } from '@/lib/time/waitForDuration'

const MAX_ATTEMPT_COUNT = 10
const RETRY_DELAY_MS = 200

/** Android rejects with ARCore's availability, of which only `UNSUPPORTED` is final. */
export async function isArSupported(): Promise<boolean> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    try {
      return (await isARSupportedOnDevice()).isARSupported
    } catch (error) {
      if (error instanceof Error && error.message === 'UNSUPPORTED') return false
      await waitForDuration(RETRY_DELAY_MS)
    }
  }
  return false
}
