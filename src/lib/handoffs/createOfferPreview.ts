import type { Handoff } from '@domain/handoffs/types'
import { createPreviewText } from '@domain/messages/messageNotification'

type OfferDetails = Pick<Handoff, 'note' | 'offeredSteps'>

const REGULAR_LIMITS = { noteLength: 140, stepCount: 3 }
const COMPACT_LIMITS = { noteLength: 56, stepCount: 0 }

/** A shortened note and step list that keep an offer's buttons on screen. Null if nothing is cut. */
export function createOfferPreview(
  { note, offeredSteps }: OfferDetails,
  isCompact: boolean
): OfferDetails | null {
  const { noteLength, stepCount } = isCompact ? COMPACT_LIMITS : REGULAR_LIMITS
  // The button that expands a preview is as high as one more step.
  if (note.length <= noteLength && offeredSteps.length <= stepCount + 1) return null
  const firstDangerStep = offeredSteps.find(({ warning }) => warning === 'danger')
  return {
    note: createPreviewText(note, noteLength),
    offeredSteps: offeredSteps.filter(
      (step, index) => index < stepCount || step === firstDangerStep
    )
  }
}
