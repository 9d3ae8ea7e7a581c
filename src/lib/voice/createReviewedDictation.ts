import type { CommandTable, Paragraph, VoicePrompt } from './voiceScope'

interface ReviewedDictation {
  title: string
  hint: string
  /** Null until the user has dictated. */
  text: string | null
  setText(text: string | null): void
  /** Returns what to show for `text`, and at least the command `confirm`. */
  createReview(text: string): { paragraphs: Paragraph[]; commands: CommandTable }
  cancelPrompt(): void
}

/** A dictation that the user checks before it is stored, for text that cannot be undone. */
export function createReviewedDictation({
  title,
  hint,
  text,
  setText,
  createReview,
  cancelPrompt
}: ReviewedDictation): VoicePrompt {
  if (text === null) return { type: 'dictation', title, hint, submitText: setText, cancelPrompt }
  const { paragraphs, commands } = createReview(text)
  const retry = { runCommand: () => setText(null) }
  return { type: 'question', title, paragraphs, commands: { ...commands, retry }, cancelPrompt }
}
