import type { ArService } from '@/services/arCamera'

import { isArSupported } from './isArSupported'
import { ViroArCamera } from './ViroArCamera'

export const viroArService: ArService = { ArCamera: ViroArCamera, isSupported: isArSupported }
