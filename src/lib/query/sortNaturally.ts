import { compareNames } from '@/lib/i18n/compareNames'

import type { QueryDescription } from './organisationQuery'

const NAME_FIELDS = ['name', 'sortName', 'tagCodeKey']

function compareValues(field: string, first: unknown, second: unknown): number {
  if (NAME_FIELDS.includes(field)) return compareNames(String(first), String(second))
  return Number(first) - Number(second)
}

/**
 * Reorders a result that Firestore ordered by the bytes of a name field. `items` must be the whole
 * result, and the other fields of `order` must be numbers or booleans.
 */
export function sortNaturally<Item>(items: Item[], { order = [] }: QueryDescription<Item>): Item[] {
  if (!order.some(([field]) => NAME_FIELDS.includes(field))) return items
  return [...items].sort((first, second) => {
    for (const [field, direction] of order) {
      const difference = compareValues(field, first[field], second[field])
      if (difference !== 0) return direction === 'asc' ? difference : -difference
    }
    return 0
  })
}
