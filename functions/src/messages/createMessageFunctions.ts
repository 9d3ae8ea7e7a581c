import { sendMessageCallable } from '@domain/messages/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { sendMessage } from './sendMessage'

export function createMessageFunctions(dependencies: ServerDependencies): FunctionGroup {
  return { sendMessage: createCallable(dependencies, sendMessageCallable, sendMessage) }
}
