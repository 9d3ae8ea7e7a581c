import { ViroMaterials } from '@reactvision/react-viro'

import { MARKER_COLORS, MARKER_LABEL_COLOR } from '@/lib/theme/tokens'

export const OUTLINE_MATERIAL = 'outline'

/**
 * Registers one material per marker variant, under the variant's name. A marker's layers are
 * coplanar, so `renderingOrder` stacks them instead of the depth buffer.
 */
export function registerMarkerMaterials(): void {
  const colors = { ...MARKER_COLORS, [OUTLINE_MATERIAL]: MARKER_LABEL_COLOR }
  ViroMaterials.createMaterials(
    Object.fromEntries(
      Object.entries(colors).map(([name, diffuseColor]) => [
        name,
        {
          diffuseColor,
          lightingModel: 'Constant',
          cullMode: 'None',
          readsFromDepthBuffer: false,
          writesToDepthBuffer: false
        }
      ])
    )
  )
}
