import { createSearchPrefixes } from '@domain/common/search'

import type { User } from './types'

/** Derives the fields by which member lists are ordered and searched. */
export function createMemberIndexFields({
  displayName,
  email
}: Pick<User, 'displayName' | 'email'>): Pick<User, 'sortName' | 'searchPrefixes'> {
  return {
    sortName: displayName.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim(),
    searchPrefixes: createSearchPrefixes([displayName, email])
  }
}
