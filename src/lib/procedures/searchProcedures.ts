import { matchesSearchTerms } from '@domain/common/search'
import type { Equipment } from '@domain/equipment/types'
import type { Procedure } from '@domain/procedures/types'

import { matchesProcedureSearch } from './procedureFilters'

const MIN_RESULT_COUNT = 15

export interface SourcePage<Item> {
  items: Item[]
  /** Null on the last page. */
  fetchNextPage: FetchSourcePage<Item> | null
}
export type FetchSourcePage<Item> = () => Promise<SourcePage<Item>>

export interface SearchSource {
  findProceduresByTitle(term: string): Promise<SourcePage<Procedure>>
  findProceduresByEquipment(equipmentIds: string[]): Promise<SourcePage<Procedure>>
  findEquipment(term: string): Promise<SourcePage<Equipment>>
  getEquipment(equipmentId: string): Promise<Equipment | undefined>
}

/** Reads one page of candidates, and returns the tasks that continue from it. */
type SearchTask = () => Promise<SearchPage>

interface SearchPage {
  procedures: Procedure[]
  remainingTasks: SearchTask[]
}

function createProcedureTask(
  fetchPage: FetchSourcePage<Procedure>,
  isMatch: (procedure: Procedure) => Promise<boolean> | boolean
): SearchTask {
  return async () => {
    const { items, fetchNextPage } = await fetchPage()
    const matchFlags = await Promise.all(items.map(async (procedure) => isMatch(procedure)))
    return {
      procedures: items.filter((_, index) => matchFlags[index]),
      remainingTasks: fetchNextPage ? [createProcedureTask(fetchNextPage, isMatch)] : []
    }
  }
}

function createEquipmentTask(
  fetchPage: FetchSourcePage<Equipment>,
  source: SearchSource,
  isMatch: (procedure: Procedure, equipment: Equipment | undefined) => boolean
): SearchTask {
  return async () => {
    const { items, fetchNextPage } = await fetchPage()
    if (items.length === 0) return { procedures: [], remainingTasks: [] }

    const equipmentById = new Map(items.map((equipment) => [equipment.id, equipment]))
    const remainingTasks = [
      createProcedureTask(
        () => source.findProceduresByEquipment([...equipmentById.keys()]),
        (procedure) => isMatch(procedure, equipmentById.get(procedure.equipmentId))
      )
    ]
    if (fetchNextPage) remainingTasks.push(createEquipmentTask(fetchNextPage, source, isMatch))
    return { procedures: [], remainingTasks }
  }
}

/**
 * A procedure's `searchPrefixes` hold only its title. Every result has any one term in its title
 * or in its equipment, so querying both collections for that term finds all candidates.
 */
export function createSearchTasks(
  source: SearchSource,
  terms: string[],
  equipmentId?: string
): SearchTask[] {
  async function isMatch(procedure: Procedure): Promise<boolean> {
    if (matchesSearchTerms(procedure.searchPrefixes, terms)) return true
    return matchesProcedureSearch(
      procedure.title,
      await source.getEquipment(procedure.equipmentId),
      terms
    )
  }

  if (equipmentId)
    return [createProcedureTask(() => source.findProceduresByEquipment([equipmentId]), isMatch)]

  // A term with a digit is usually part of a tag code, which has the fewest candidates.
  const queryTerm = terms.find((term) => /\d/.test(term)) ?? terms[0]
  if (queryTerm === undefined) return []
  return [
    createProcedureTask(() => source.findProceduresByTitle(queryTerm), isMatch),
    createEquipmentTask(
      () => source.findEquipment(queryTerm),
      source,
      // The first task yields the procedures that have `queryTerm` in their title.
      ({ title, searchPrefixes }, equipment) =>
        !searchPrefixes.includes(queryTerm) && matchesProcedureSearch(title, equipment, terms)
    )
  ]
}

/** Runs `tasks` until they yield `MIN_RESULT_COUNT` results or none remains. */
export async function fetchSearchPage(tasks: SearchTask[]): Promise<SearchPage> {
  const procedures: Procedure[] = []
  const remainingTasks = [...tasks]
  while (procedures.length < MIN_RESULT_COUNT) {
    const runTask = remainingTasks.shift()
    if (!runTask) break
    const page = await runTask()
    procedures.push(...page.procedures)
    remainingTasks.unshift(...page.remainingTasks)
  }
  return { procedures, remainingTasks }
}

export function mergeSearchPages(pages: SearchPage[]): Procedure[] {
  const procedures = pages.flatMap((page) => page.procedures)
  return [...new Map(procedures.map((procedure) => [procedure.id, procedure])).values()]
}
