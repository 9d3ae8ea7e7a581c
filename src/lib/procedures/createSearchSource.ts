import {
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  type Query,
  startAfter,
  where
} from 'firebase/firestore'

import { describeEquipment } from '@/lib/equipment/equipmentQueries'
import { getDocument } from '@/lib/query/documents'
import { getSnapshotData } from '@/lib/query/listeners'
import { createOrganisationQuery, type QueryDescription } from '@/lib/query/organisationQuery'
import type { Equipment } from '@domain/equipment/types'

import { describeProcedures, type StatusFilter } from './procedureFilters'
import type { SearchSource, SourcePage } from './searchProcedures'

/** Firestore allows 30 disjunctions per query: 15 equipment ids for each of two statuses. */
const PAGE_SIZE = 15

async function fetchPage<Item>(baseQuery: Query<Item>): Promise<SourcePage<Item>> {
  const { docs } = await getDocsFromServer(query(baseQuery, limit(PAGE_SIZE)))
  const cursor = docs[PAGE_SIZE - 1]
  return {
    items: docs.map(getSnapshotData),
    fetchNextPage: cursor ? () => fetchPage(query(baseQuery, startAfter(cursor))) : null
  }
}

export function createSearchSource(
  firestore: Firestore,
  orgId: string,
  status: StatusFilter
): SearchSource {
  function findByTerm<Item>(
    description: QueryDescription<Item>,
    term: string
  ): Promise<SourcePage<Item>> {
    const baseQuery = createOrganisationQuery(firestore, orgId, description)
    return fetchPage(query(baseQuery, where('searchPrefixes', 'array-contains', term)))
  }

  return {
    findProceduresByTitle: (term) => findByTerm(describeProcedures(status), term),
    findProceduresByEquipment: (equipmentIds) =>
      fetchPage(
        createOrganisationQuery(firestore, orgId, describeProcedures(status, equipmentIds))
      ),
    findEquipment: (term) => findByTerm(describeEquipment(), term),
    getEquipment: async (equipmentId) =>
      (await getDocFromServer(getDocument<Equipment>(firestore, 'equipment', equipmentId))).data()
  }
}
