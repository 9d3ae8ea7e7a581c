import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { showError, showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import type { ChannelMessage, SharedState } from '@domain/calls/channelMessages'
import { getMarkerLabel, listMarkers } from '@domain/calls/sharedState'
import type { SpeakerRole } from '@domain/calls/types'
import { DomainError } from '@domain/common/errors'

function confirmMarker(shared: SharedState, role: SpeakerRole): void {
  playSuccessHaptic()
  // The map shows its new marker, but the camera may have turned away since the frame froze.
  if (shared.surface.type === 'map') return
  const label = getMarkerLabel(listMarkers(shared).length - 1)
  showToast({ message: i18n.t(`calls:markerPlaced.${role}`, { label }) })
}

/** `shared` already includes `message`. */
export function showMessageFeedback(
  message: ChannelMessage,
  shared: SharedState,
  role: SpeakerRole
): void {
  if (message.type === 'snapshotSaved') showToast({ message: i18n.t('calls:snapshotSaved') })
  if (message.type === 'annotationUpdated' && message.annotation.type === 'marker') {
    confirmMarker(shared, role)
  }
  if (message.type !== 'requestFailed') return
  // Of the requests that can fail, the caller makes only the snapshot.
  if (role === 'expert' || message.code === 'calls.snapshot_refused') {
    showError(new DomainError(message.code, "The caller's device refused a request"))
  }
}
