import {
  type Firestore,
  orderBy,
  type OrderByDirection,
  query,
  type Query,
  where,
  type WhereFilterOp
} from 'firebase/firestore'

import { getCollection } from './documents'

export type QueryFilter<Item> = [
  field: keyof Item & string,
  operator: WhereFilterOp,
  value: unknown
]

/** A query as plain data, so that it is its own cache key. The `orgId` filter is implied. */
export interface QueryDescription<Item> {
  collectionPath: string
  /** A filter whose value is undefined is omitted. */
  filters?: QueryFilter<Item>[]
  order?: [field: keyof Item & string, direction: OrderByDirection][]
}

export function createOrganisationQuery<Item>(
  firestore: Firestore,
  orgId: string,
  { collectionPath, filters = [], order = [] }: QueryDescription<Item>
): Query<Item> {
  return query(
    getCollection<Item>(firestore, collectionPath),
    where('orgId', '==', orgId),
    ...filters.filter(([, , value]) => value !== undefined).map((filter) => where(...filter)),
    ...order.map((ordering) => orderBy(...ordering))
  )
}
