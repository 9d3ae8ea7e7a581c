import type { StoredDictationPrompt } from './useDictationDraft'
import type { CommandTable, Paragraph, QuestionPrompt } from './voiceScope'

interface ReviewedDictation {
  draftId: string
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
  draftId,
  title,
  hint,
  text,
  setText,
  createReview,
  cancelPrompt
}: ReviewedDictation): StoredDictationPrompt | QuestionPrompt {
  if (text === null)
    return { type: 'dictation', draftId, title, hint, submitText: setText, cancelPrompt }
  const { paragraphs, commands } = createReview(text)
  const retry = { runCommand: () => setText(null) }
  return { type: 'question', title, paragraphs, commands: { ...commands, retry }, cancelPrompt }
}
