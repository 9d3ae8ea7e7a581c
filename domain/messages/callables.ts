import Joi from 'joi'

import type { CallableDefinition } from '@domain/common/callable'
import { idSchema, noteSchema } from '@domain/common/schemas'
import { mediaKeySchema } from '@domain/media/mediaKey'
import { JOB_READER_ROLES } from '@domain/team/roles'

import type { Message } from './types'

export interface SendMessageRequest extends Pick<
  Message,
  'jobId' | 'text' | 'mediaKey' | 'isForExperts'
> {
  messageId: string
}

export const sendMessageCallable: CallableDefinition<SendMessageRequest, Message> = {
  name: 'sendMessage',
  access: JOB_READER_ROLES,
  requestSchema: Joi.object({
    messageId: idSchema,
    jobId: idSchema,
    text: noteSchema.when('mediaKey', { not: null, then: Joi.allow('') }),
    mediaKey: mediaKeySchema.allow(null),
    isForExperts: Joi.boolean()
  })
}
