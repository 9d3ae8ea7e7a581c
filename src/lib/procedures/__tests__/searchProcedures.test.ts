import {
  createSearchTasks,
  fetchSearchPage,
  mergeSearchPages
} from '@/lib/procedures/searchProcedures'
import { createSearchPrefixes, parseSearchTerms } from '@domain/common/search'

const PAGE_SIZE = 15

/** Each feed pump, tagged from P-1000 upwards, has one procedure for each of `titles`. */
function createFakeSource(equipmentCount: number, titles: string[]) {
  const equipment = Array.from({ length: equipmentCount }, (_, index) => {
    const id = `P-${1000 + index}`
    return { id, searchPrefixes: createSearchPrefixes(['Feed pump', id]) }
  })
  const procedures = equipment.flatMap(({ id: equipmentId }) =>
    titles.map((title) => ({
      id: `${equipmentId} ${title}`,
      equipmentId,
      title,
      searchPrefixes: createSearchPrefixes([title])
    }))
  )

  async function fetchPage(matches) {
    const items = matches.slice(0, PAGE_SIZE)
    source.readCount += items.length
    return {
      items,
      fetchNextPage: items.length === PAGE_SIZE ? () => fetchPage(matches.slice(PAGE_SIZE)) : null
    }
  }

  const source = {
    readCount: 0,
    findProceduresByTitle: (term) =>
      fetchPage(procedures.filter((item) => item.searchPrefixes.includes(term))),
    findProceduresByEquipment: (ids) =>
      fetchPage(procedures.filter((item) => ids.includes(item.equipmentId))),
    findEquipment: (term) =>
      fetchPage(equipment.filter((item) => item.searchPrefixes.includes(term))),
    async getEquipment(id) {
      source.readCount += 1
      return equipment.find((item) => item.id === id)
    }
  }
  return source
}

async function findAllIds(source, searchText: string, equipmentId?: string) {
  const pages = []
  let tasks = createSearchTasks(source, parseSearchTerms(searchText), equipmentId)
  while (tasks.length > 0) {
    const page = await fetchSearchPage(tasks)
    pages.push(page)
    tasks = page.remainingTasks
  }
  return mergeSearchPages(pages).map(({ id }) => id)
}

const TITLES = ['Replace seal', 'Pump service']

it.each([
  ['a title', 'seal', 100],
  ['an equipment name', 'feed', 200],
  ['a word of both a title and an equipment name', 'pump', 200],
  ['a word that occurs nowhere', 'compressor', 0]
])('finds every match for %s across pages', async (_, searchText, expectedCount) => {
  expect(await findAllIds(createFakeSource(100, TITLES), searchText)).toHaveLength(expectedCount)
})

it.each(['P-1099', 'p1099', 'p 1099'])('finds the tag code typed as %j', async (searchText) => {
  expect(await findAllIds(createFakeSource(100, TITLES), searchText)).toEqual([
    'P-1099 Replace seal',
    'P-1099 Pump service'
  ])
})

it.each(['seal P-1000', 'replace feed'])(
  'matches the terms of %j against title and equipment',
  async (searchText) => {
    expect(await findAllIds(createFakeSource(1, TITLES), searchText)).toEqual([
      'P-1000 Replace seal'
    ])
  }
)

it('searches only the procedures of equipmentId', async () => {
  expect(await findAllIds(createFakeSource(100, TITLES), 'seal', 'P-1042')).toEqual([
    'P-1042 Replace seal'
  ])
})

it.each(['seal', 'feed', 'pump P-1042'])(
  'reads a constant number of documents for the first page of %j',
  async (searchText) => {
    const smallSource = createFakeSource(100, TITLES)
    const largeSource = createFakeSource(1000, TITLES)

    await fetchSearchPage(createSearchTasks(smallSource, parseSearchTerms(searchText)))
    await fetchSearchPage(createSearchTasks(largeSource, parseSearchTerms(searchText)))

    expect(largeSource.readCount).toBe(smallSource.readCount)
  }
)
