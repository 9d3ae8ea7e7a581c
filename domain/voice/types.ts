import type { EvidenceRequirement, WarningLevel } from '@domain/procedures/types'

/** The commands that have no parameter. */
export const SIMPLE_COMMAND_TYPES = [
  'nextStep',
  'previousStep',
  'placeAnchor',
  'placeAtTag',
  'recordNote',
  'recordTitle',
  'takePhoto',
  'recordVideo',
  'deleteStep',
  'saveDraft',
  'undo',
  'redo',
  'newProcedure',
  'publish',
  'nextPhoto',
  'previousPhoto',
  'zoomIn',
  'zoomOut',
  'recenter',
  'nextPage',
  'previousPage',
  'confirm',
  'cancel',
  'goBack',
  'exit',
  'showHelp',
  'stopListening',
  'completeStep',
  'skipStep',
  'readAloud',
  'recordReading',
  'pauseJob',
  'resumeJob',
  'realign',
  'signOff',
  'reportProblem',
  'getExpert',
  'mute',
  'unmute',
  'shareVideo',
  'stopVideo',
  'rejoinCall',
  'endCall',
  'confirmAnchor',
  'showCamera',
  'showSavedMap',
  'startWork',
  'showBriefing',
  'showMedia',
  'reopenStep',
  'workAnyway',
  'showMyJobs',
  'showJobBoard',
  'showMyProcedures',
  'search',
  'clearSearch',
  'finishDictation',
  'retry',
  'close',
  'startListening',
  'openSettings'
] as const
type SimpleCommandType = (typeof SIMPLE_COMMAND_TYPES)[number]

export type VoiceCommand =
  | { type: SimpleCommandType }
  | { type: 'goToStep'; order: number }
  /** `itemNumber` starts at 1. */
  | { type: 'selectItem'; itemNumber: number }
  | { type: 'setWarning'; warning: WarningLevel }
  | { type: 'setEvidence'; evidenceRequired: EvidenceRequirement }

export type CommandName =
  | SimpleCommandType
  | 'goToStep'
  | 'selectItem'
  | `setWarning.${WarningLevel}`
  | `setEvidence.${EvidenceRequirement}`

/** A command in the form that tables and controls use. */
export interface CommandCall {
  name: CommandName
  /** The number that follows `goToStep` and `selectItem`. */
  argument?: number
}

export interface Vocabulary {
  /** The first phrase is the label. A number follows those of `goToStep` and `selectItem`. */
  phrases: Record<CommandName, [string, ...string[]]>
  /** Maps a word that recognisers mishear to the word of a phrase. */
  phraseHomophones: ReadonlyMap<string, string>
  /** The values of number words and their homophones, without accents. */
  numberWords: ReadonlyMap<string, number>
  /** The word between the parts of a number, as in "one hundred and five". */
  numberConjunction: string
  zeroWords: string[]
  decimalWords: string[]
  minusWords: string[]
}
