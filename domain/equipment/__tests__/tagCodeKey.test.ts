import { createSearchPrefixes, matchesSearchTerms, parseSearchTerms } from '@domain/common/search'
import { listTagCodeSpellings } from '@domain/equipment/tagCodeKey'

const SPELLINGS = ['P-101', 'p 101', 'P101', 'P–101']

it.each(SPELLINGS)('finds the tag code %j by each spelling', (tagCode) => {
  const prefixes = createSearchPrefixes(listTagCodeSpellings(tagCode))

  const matches = SPELLINGS.filter((text) => matchesSearchTerms(prefixes, parseSearchTerms(text)))

  expect(matches).toEqual(SPELLINGS)
})
