import { onSchedule } from 'firebase-functions/v2/scheduler'
import { onTaskDispatched } from 'firebase-functions/v2/tasks'

import {
  answerHelpCallCallable,
  appendAnnotationsCallable,
  type CallRequest,
  declineHelpCallCallable,
  type JoinCallResponse,
  leaveHelpCallCallable,
  rejoinHelpCallCallable,
  renewHelpCallCallable,
  startHelpCallCallable,
  watchHelpCallCallable
} from '@domain/calls/callables'
import {
  addViewer,
  appendAnnotations,
  type CallTransition,
  declineCall,
  leaveCall,
  renewCall,
  withdrawAnswer
} from '@domain/calls/transitions'
import type { HelpCall } from '@domain/calls/types'
import { isCallOpen } from '@domain/calls/selectors'
import { DomainError } from '@domain/common/errors'
import {
  createCallable,
  createSignedInCallable,
  type MemberContext
} from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { answerHelpCall } from './answerHelpCall'
import { changeCall } from './changeCall'
import { expireHelpCalls, timeOutHelpCall } from './expireHelpCalls'
import { createIceServers } from './iceServers'
import { rejoinHelpCall } from './rejoinHelpCall'
import { scheduleTimeout } from './scheduleTimeout'
import { startHelpCall } from './startHelpCall'

/** Covers a task that is dispatched at once and waits for the whole ring timeout. */
const TIMEOUT_TASK_OPTIONS = { timeoutSeconds: 120 }

function applyTransition(
  transition: CallTransition,
  { callId }: CallRequest,
  context: MemberContext
): Promise<HelpCall> {
  const { caller } = context
  const key = { id: callId, orgId: caller.orgId }
  return changeCall(context, key, (call, nowMs) => transition(call, caller, nowMs))
}

/** Reads the settings first, so that invalid ones fail before `joinCall` changes anything. */
async function issueIceServers(
  { caller, getIceConfig, getNowMs }: MemberContext,
  joinCall: () => Promise<HelpCall>
): Promise<JoinCallResponse> {
  const config = getIceConfig()
  const call = await joinCall()
  if (!isCallOpen(call)) throw new DomainError('calls.ended', `Call ${call.id} is closed`)
  return { call, iceServers: createIceServers(config, caller.id, getNowMs()) }
}

export function createCallFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    startHelpCall: createCallable(dependencies, startHelpCallCallable, (request, context) =>
      issueIceServers(context, () => startHelpCall(request, context))
    ),
    // `answerHelpCall` checks membership and roles in its transaction.
    answerHelpCall: createSignedInCallable(
      dependencies,
      { ...answerHelpCallCallable, access: 'signedIn' },
      answerHelpCall
    ),
    watchHelpCall: createCallable(dependencies, watchHelpCallCallable, (request, context) =>
      issueIceServers(context, () => applyTransition(addViewer, request, context))
    ),
    rejoinHelpCall: createCallable(dependencies, rejoinHelpCallCallable, (request, context) =>
      issueIceServers(context, () => rejoinHelpCall(request, context))
    ),
    renewHelpCall: createCallable(dependencies, renewHelpCallCallable, async (request, context) => {
      const { iceServers } = await issueIceServers(context, () =>
        applyTransition(renewCall, request, context)
      )
      return { iceServers }
    }),
    declineHelpCall: createCallable(
      dependencies,
      declineHelpCallCallable,
      async (request, context) => {
        await applyTransition(declineCall, request, context)
        return {}
      }
    ),
    leaveHelpCall: createCallable(dependencies, leaveHelpCallCallable, async (request, context) => {
      const transition = request.isWithdrawal ? withdrawAnswer : leaveCall
      const call = await applyTransition(transition, request, context)
      // The call's first task does nothing if it runs before the answer is withdrawn.
      if (call.status === 'ringing') await scheduleTimeout(context, call)
      return {}
    }),
    appendAnnotations: createCallable(
      dependencies,
      appendAnnotationsCallable,
      async (request, context) => {
        const appendBatch: CallTransition = (call, author, nowMs) =>
          appendAnnotations(call, { author, batch: request }, nowMs)
        await applyTransition(appendBatch, request, context)
        return {}
      }
    ),
    timeOutHelpCall: onTaskDispatched<CallRequest>(TIMEOUT_TASK_OPTIONS, ({ data }) =>
      timeOutHelpCall(dependencies, data)
    ),
    expireHelpCalls: onSchedule('every 1 minutes', () => expireHelpCalls(dependencies))
  }
}
