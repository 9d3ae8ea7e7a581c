import type { CommandCall, CommandName } from '@domain/voice/types'

import type { CommandTable } from './voiceScope'

/** A headset's engine compiles every label on screen, so distant steps get none. */
const MAX_LABELED_STEP_DISTANCE = 25

interface CommandGroup {
  name: 'main' | 'record' | 'steps' | 'requirements' | 'view' | 'general'
  commandNames: CommandName[]
}

/** Every command, in the order in which help lists it. */
export const COMMAND_GROUPS: CommandGroup[] = [
  {
    name: 'main',
    commandNames: [
      'placeAnchor',
      'placeAtTag',
      'confirmAnchor',
      'saveDraft',
      'publish',
      'startWork',
      'completeStep',
      'skipStep',
      'reopenStep',
      'workAnyway',
      'pauseJob',
      'resumeJob',
      'reportProblem',
      'getExpert',
      'mute',
      'unmute',
      'shareVideo',
      'stopVideo',
      'rejoinCall',
      'endCall',
      'signOff',
      'selectItem',
      'showMyJobs',
      'showJobBoard',
      'showMyProcedures',
      'newProcedure',
      'search',
      'clearSearch'
    ]
  },
  {
    name: 'record',
    commandNames: ['recordTitle', 'recordNote', 'recordReading', 'takePhoto', 'recordVideo']
  },
  {
    name: 'steps',
    commandNames: [
      'nextStep',
      'previousStep',
      'goToStep',
      'deleteStep',
      'undo',
      'redo',
      'readAloud',
      'showMedia',
      'showBriefing'
    ]
  },
  {
    name: 'requirements',
    commandNames: [
      'setWarning.caution',
      'setWarning.danger',
      'setWarning.none',
      'setEvidence.photo',
      'setEvidence.video',
      'setEvidence.note',
      'setEvidence.none'
    ]
  },
  {
    name: 'view',
    commandNames: [
      'nextPhoto',
      'previousPhoto',
      'zoomIn',
      'zoomOut',
      'recenter',
      'realign',
      'showCamera',
      'showSavedMap'
    ]
  },
  {
    name: 'general',
    commandNames: [
      'retry',
      'confirm',
      'finishDictation',
      'cancel',
      'close',
      'previousPage',
      'nextPage',
      'showHelp',
      'openSettings',
      'startListening',
      'stopListening',
      'goBack',
      'exit'
    ]
  }
]

const COMMAND_NAMES = COMMAND_GROUPS.flatMap(({ commandNames }) => commandNames)

/** "Confirm" is last, so that a double press on the button that opened the prompt cannot confirm. */
export const ANSWER_NAMES: CommandName[] = [
  'cancel',
  'retry',
  'takePhoto',
  'recordNote',
  'goToStep',
  'finishDictation',
  'endCall',
  'rejoinCall',
  'confirm'
]

function listCallsOfCommand(commands: CommandTable, name: CommandName): CommandCall[] {
  const action = commands[name]
  if (!action) return []
  return action.labeledArguments?.map((argument) => ({ name, argument })) ?? [{ name }]
}

/** One call for each of `names` that `commands` has, with the first of its labelled arguments. */
export function listCommandCalls(commands: CommandTable, names = COMMAND_NAMES): CommandCall[] {
  return names.flatMap((name) => listCallsOfCommand(commands, name).slice(0, 1))
}

export function listAllLabeledCalls(commands: CommandTable): CommandCall[] {
  return COMMAND_NAMES.flatMap((name) => listCallsOfCommand(commands, name))
}

export function listNearbyOrders(currentOrder: number, stepCount: number): number[] {
  const firstOrder = Math.max(currentOrder - MAX_LABELED_STEP_DISTANCE, 1)
  const lastOrder = Math.min(currentOrder + MAX_LABELED_STEP_DISTANCE, stepCount)
  return Array.from({ length: lastOrder - firstOrder + 1 }, (_, index) => firstOrder + index)
}
