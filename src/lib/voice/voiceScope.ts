import type { ColorToken } from '@/lib/theme/tokens'
import type { CommandName } from '@domain/voice/types'

/** False or a thrown error means that the action was refused. */
export type ActionResult = boolean | void | Promise<boolean | void>

export interface CommandAction {
  /** `argument` is the spoken number, or 0 for a command without one. */
  runCommand(argument: number): ActionResult
  /** Shown instead of running the action. */
  disabledReason?: string
  /** For a command that takes a number: the values that get a labelled control. */
  labeledArguments?: number[]
}

/** What each command does, whether it is spoken, pressed or given by a gesture. */
export type CommandTable = Partial<Record<CommandName, CommandAction>>

export interface Paragraph {
  text: string
  /** `display` is twice the size of `title`, for a short value in the first paragraph. */
  variant?: 'display' | 'title' | 'strong' | 'body'
  color?: ColorToken
}

export interface DictationPrompt {
  type: 'dictation'
  title: string
  hint: string
  /** Must close or replace the prompt if it succeeds. */
  submitText(text: string): ActionResult
  cancelPrompt(): void
}

export interface QuestionPrompt {
  type: 'question'
  title: string
  paragraphs: Paragraph[]
  isDanger?: boolean
  /** The answers besides "cancel". */
  commands: CommandTable
  /** Without it, the user must give one of `commands`. */
  cancelPrompt?(): void
}

export type VoicePrompt = DictationPrompt | QuestionPrompt

/** What a screen offers to voice. An open `prompt` replaces `commands`. */
export interface VoiceScope {
  commands: CommandTable
  prompt?: VoicePrompt | null
  isPaused?: boolean
}
