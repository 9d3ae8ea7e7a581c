import { createSearchPrefixes, matchesSearchTerms, parseSearchTerms } from '../search'

const searchPrefixes = createSearchPrefixes(['Revisión de la bomba', 'Feed pump P-101'])

describe('search', () => {
  it.each(['feed', ' PUMP  fe ', 'p-101', 'p101', 'P 101', '101', 'revision', 'P–101', ''])(
    'matches %j',
    (searchText) => {
      expect(matchesSearchTerms(searchPrefixes, parseSearchTerms(searchText))).toBe(true)
    }
  )

  it('requires every term to match', () => {
    expect(matchesSearchTerms(searchPrefixes, parseSearchTerms('pump valve'))).toBe(false)
  })

  it('matches a word that is longer than the stored prefixes', () => {
    const prefixes = createSearchPrefixes(['Electrohydraulic actuator'])

    expect(matchesSearchTerms(prefixes, parseSearchTerms('electrohydraulic'))).toBe(true)
  })

  it('puts the longest term first', () => {
    expect(parseSearchTerms('p booster')).toEqual(['booster', 'p'])
  })
})
