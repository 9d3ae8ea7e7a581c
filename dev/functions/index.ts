import { getFunctions } from 'firebase-admin/functions'

import { FUNCTIONS_REGION } from '@dev/environment'
import { createCloudTaskScheduler } from '@functions/adapters/cloudTaskScheduler'
import { createFunctions } from '@functions/createFunctions'

import { createDevDependencies } from './createDevDependencies'

module.exports = createFunctions({
  ...createDevDependencies(),
  taskScheduler: createCloudTaskScheduler(getFunctions(), () => FUNCTIONS_REGION)
})
