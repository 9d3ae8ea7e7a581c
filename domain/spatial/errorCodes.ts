export type SpatialErrorCode = 'spatial.corrupt_map'
