import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { idSchema } from '@domain/common/schemas'

import { type EquipmentForm, equipmentFormSchema, type SiteForm, siteFormSchema } from './schemas'

export interface SaveSiteRequest extends SiteForm {
  siteId: string
}

export interface SaveEquipmentRequest extends EquipmentForm {
  equipmentId: string
}

/** Creates the site, or edits it if `siteId` exists. */
export const saveSiteCallable: CallableDefinition<SaveSiteRequest, EmptyObject> = {
  name: 'saveSite',
  access: ['admin'],
  requestSchema: siteFormSchema.append<SaveSiteRequest>({ siteId: idSchema })
}

/** Creates the equipment, or edits it if `equipmentId` exists. */
export const saveEquipmentCallable: CallableDefinition<SaveEquipmentRequest, EmptyObject> = {
  name: 'saveEquipment',
  access: ['admin', 'expert'],
  requestSchema: equipmentFormSchema.append<SaveEquipmentRequest>({ equipmentId: idSchema })
}
