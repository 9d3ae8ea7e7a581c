import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'
import { showMessage } from 'react-native-flash-message'

import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { getErrorCode } from '@/lib/query/getErrorCode'
import type { Tone } from '@/lib/theme/tokens'

export interface Toast {
  message: string
  description?: string
  type?: 'success' | 'info' | 'warning' | 'danger'
  action?: { label: string; onPress(): void }
}

export function getToastTone({ type = 'success' }: Toast): Tone {
  return type === 'warning' ? 'caution' : type
}

function getDurationMs(toast: Toast): number {
  if (toast.action) return 7000
  return getToastTone(toast) === 'success' && !toast.description ? 2500 : 5000
}

export function showToast(toast: Toast): void {
  showMessage({ type: 'success', ...toast, duration: getDurationMs(toast) })
  AccessibilityInfo.announceForAccessibility(toast.message)
}

export function showError(error: unknown): void {
  if (getErrorCode(error) === 'common.unexpected') console.error(error)
  showToast({ message: getErrorMessage(error), type: 'danger' })
  void notificationAsync(NotificationFeedbackType.Error)
}
