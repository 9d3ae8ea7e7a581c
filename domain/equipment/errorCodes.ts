export type EquipmentErrorCode = 'equipment.duplicate_tag_code'
