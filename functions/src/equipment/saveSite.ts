import type { EmptyObject } from '@domain/common/callable'
import type { SaveSiteRequest } from '@domain/equipment/callables'
import type { MemberContext } from '@functions/common/createCallable'
import { findExistingDocument } from '@functions/common/documents'
import { writeSiteMetrics } from '@functions/metrics/writeMetrics'

import { getSitesCollection } from './references'

export async function saveSite(
  { siteId, ...fields }: SaveSiteRequest,
  { firestore, caller, getNowMs }: MemberContext
): Promise<EmptyObject> {
  const { orgId } = caller
  const reference = getSitesCollection(firestore).doc(siteId)
  await firestore.runTransaction(async (transaction) => {
    const existingSite = findExistingDocument(await transaction.get(reference), orgId)
    const createdAt = existingSite?.createdAt ?? getNowMs()
    const site = { ...fields, id: siteId, orgId, createdAt }
    transaction.set(reference, site)
    writeSiteMetrics({ firestore, transaction }, site)
  })
  return {}
}
