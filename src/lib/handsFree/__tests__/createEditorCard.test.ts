import { createEditorCard } from '@/lib/handsFree/createEditorCard'

it.each([
  [true, '“place”'],
  [false, '“record note”']
])('advises a new step with isMapped %s to say %s', (isMapped, expectedCommand) => {
  const { paragraphs } = createEditorCard(null, { stepCount: 0, isMapped })

  expect(paragraphs[0].text).toContain(expectedCommand)
})
