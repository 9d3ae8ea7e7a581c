import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showError, showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import type { ChannelMessage } from '@domain/calls/channelMessages'
import type { SpeakerRole } from '@domain/calls/types'
import { DomainError } from '@domain/common/errors'

export function showMessageFeedback(message: ChannelMessage, role: SpeakerRole): void {
  if (message.type === 'snapshotSaved') showToast({ message: i18n.t('calls:snapshotSaved') })
  if (message.type === 'annotationUpdated' && message.annotation.type === 'marker') {
    playSuccessHaptic()
  }
  if (message.type !== 'requestFailed') return
  // Of the requests that can fail, the caller makes only the snapshot.
  if (role === 'expert' || message.code === 'calls.snapshot_refused') {
    showError(new DomainError(message.code, "The caller's device refused a request"))
  }
}
