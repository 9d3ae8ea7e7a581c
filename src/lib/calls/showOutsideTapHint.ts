import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'

/** For a tap with the Pin tool beside the frozen frame or the saved map's photo. */
export function showOutsideTapHint(): void {
  showToast({ type: 'warning', message: i18n.t('calls:surface.tapInside') })
}
