/** An upright tag on a wall that faces +z. */
export const IOS_IMAGE_ANCHOR = {
  anchorId: 'image-1',
  type: 'anchor',
  position: [1, 2, 3],
  rotation: [90, 0, 0],
  scale: [1, 1, 1]
}

export const ANDROID_IMAGE_ANCHOR = {
  ...IOS_IMAGE_ANCHOR,
  type: 'image',
  trackingMethod: 'tracking'
}

export const IOS_PLANE_ANCHOR = {
  anchorId: 'plane-1',
  type: 'plane',
  position: [0, 1, -2],
  rotation: [90, 0, 0],
  scale: [1, 1, 1],
  center: [0.5, 0.5, -2],
  alignment: 'Vertical',
  vertices: [
    [0, 0, 0],
    [1, 0, 0],
    [0, 0, 1]
  ]
}

export const ANDROID_PLANE_ANCHOR = { ...IOS_PLANE_ANCHOR, center: [0, 0, 0] }
