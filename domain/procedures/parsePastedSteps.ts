import { normalizePastedText } from '@domain/procedures/paste/normalizePastedText'
import { parseListItems } from '@domain/procedures/paste/parseListItems'
import { parseTableItems } from '@domain/procedures/paste/parseTableItems'

import { STEP_BODY_MAX_LENGTH } from './limits'
import { splitAtWordBoundary, splitStepTitle } from './splitText'
import type { StepText } from './types'

/** Text that exceeds the title continues in the body, and past the body in a further step. */
function splitIntoSteps(itemText: string): StepText[] {
  const steps: StepText[] = []
  let remainingText = itemText.trim()
  while (remainingText !== '') {
    const title = splitStepTitle(remainingText)
    const body = splitAtWordBoundary(title.remainder, STEP_BODY_MAX_LENGTH)
    steps.push({ title: title.head, body: body.head })
    remainingText = body.remainder
  }
  return steps
}

/**
 * Parses a list copied from a document, an e-mail or a spreadsheet into steps that fit the title
 * and body limits. Only numbering, bullets, quoting, markup and a table's header row are removed.
 */
export function parsePastedSteps(text: string): StepText[] {
  const normalizedText = normalizePastedText(text)
  const itemTexts = parseTableItems(normalizedText) ?? parseListItems(normalizedText)
  return itemTexts.flatMap(splitIntoSteps)
}
