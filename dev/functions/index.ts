import { createFunctions } from '@functions/createFunctions'

import { createDevDependencies } from './createDevDependencies'

module.exports = createFunctions(createDevDependencies())
