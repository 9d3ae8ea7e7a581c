import VrGlassesIcon from '@hugeicons/core-free-icons/VrGlassesIcon'

import type { MenuAction } from '@/components/core/ActionSheet'
import { setHandsFree } from '@/lib/handsFree/handsFreeMode'
import { i18n } from '@/lib/i18n/i18n'

/** Switches the editor or Job run to its head-mounted view, from a button or a menu. */
export function createHandsFreeAction(): Pick<MenuAction, 'label' | 'icon' | 'onPress'> {
  return {
    label: i18n.t('handsFree:title'),
    icon: VrGlassesIcon,
    onPress: () => setHandsFree(true)
  }
}
