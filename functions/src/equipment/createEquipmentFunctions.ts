import { onDocumentUpdated } from 'firebase-functions/v2/firestore'

import { saveEquipmentCallable, saveSiteCallable } from '@domain/equipment/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { saveEquipment } from './saveEquipment'
import { saveSite } from './saveSite'
import { syncSiteName } from './syncSiteName'

export function createEquipmentFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    saveSite: createCallable(dependencies, saveSiteCallable, saveSite),
    saveEquipment: createCallable(dependencies, saveEquipmentCallable, saveEquipment),
    handleSiteRenamed: onDocumentUpdated(
      { document: 'sites/{siteId}', retry: true, timeoutSeconds: 540 },
      async ({ data }) => {
        if (!data || data.before.get('name') === data.after.get('name')) return
        await syncSiteName(dependencies, { id: data.after.id, orgId: data.after.get('orgId') })
      }
    )
  }
}
