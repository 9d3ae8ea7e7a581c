import { COMMAND_GROUPS } from '@/lib/voice/commandGroups'
import { getVocabulary } from '@domain/voice/phrases'

it('lists every command once, so that each gets a control', () => {
  const listedNames = COMMAND_GROUPS.flatMap(({ commandNames }) => commandNames)

  expect(listedNames.sort()).toEqual(Object.keys(getVocabulary('en').phrases).sort())
})
