import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'

import { PUSH_PLATFORMS, type PushDevice } from './types'

const tokenSchema = Joi.string().max(4096)

export const registerPushTokenCallable: CallableDefinition<PushDevice, EmptyObject> = {
  name: 'registerPushToken',
  access: 'member',
  requestSchema: Joi.object({ token: tokenSchema, platform: Joi.string().valid(...PUSH_PLATFORMS) })
}

/** Open to any signed-in user, so that a deactivated member's sign-out removes the token too. */
export const unregisterPushTokenCallable: CallableDefinition<
  Pick<PushDevice, 'token'>,
  EmptyObject,
  'signedIn'
> = {
  name: 'unregisterPushToken',
  access: 'signedIn',
  requestSchema: Joi.object({ token: tokenSchema })
}
