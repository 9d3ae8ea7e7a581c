export type CoordinatesErrorCode =
  | 'equipment.coordinates_ambiguous'
  | 'equipment.coordinates_unrecognised'
  | 'equipment.hemisphere_conflict'
  | 'equipment.latitude_out_of_range'
  | 'equipment.link_without_coordinates'
  | 'equipment.longitude_out_of_range'
  | 'equipment.minutes_out_of_range'

export type EquipmentErrorCode = CoordinatesErrorCode | 'equipment.duplicate_tag_code'
