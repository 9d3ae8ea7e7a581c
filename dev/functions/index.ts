import { getFunctions } from 'firebase-admin/functions'

import { FUNCTIONS_REGION } from '@dev/environment'
import { createCloudTaskScheduler } from '@functions/adapters/cloudTaskScheduler'
import { createFunctions } from '@functions/createFunctions'

import { createDevDependencies } from './createDevDependencies'
import { createDelayedTaskScheduler } from './delayedTaskScheduler'

module.exports = createFunctions({
  ...createDevDependencies(),
  taskScheduler: createDelayedTaskScheduler(
    createCloudTaskScheduler(getFunctions(), () => FUNCTIONS_REGION)
  )
})
