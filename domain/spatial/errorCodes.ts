export type SpatialErrorCode =
  | 'spatial.corrupt_map'
  | 'spatial.unsupported_map_version'
  | 'spatial.coverage_too_low'
  | 'spatial.uploads_pending'
  | 'spatial.tag_moved'
  | 'spatial.not_mapped'
  | 'spatial.reference_points_too_close'
  | 'spatial.reference_points_mismatch'
