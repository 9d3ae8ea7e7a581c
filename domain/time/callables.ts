import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'

/** Lets a device with a wrong clock show countdowns and elapsed times. */
export const getServerTimeCallable: CallableDefinition<EmptyObject, { serverTimeMs: number }> = {
  name: 'getServerTime',
  access: 'member',
  requestSchema: Joi.object({})
}
