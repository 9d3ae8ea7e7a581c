import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'
import { showMessage } from 'react-native-flash-message'

import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { getErrorCode } from '@/lib/query/getErrorCode'

interface Toast {
  message: string
  description?: string
  type?: 'success' | 'info' | 'warning' | 'danger'
  onPress?(): void
}

export function showToast({ type = 'success', ...toast }: Toast): void {
  showMessage({ ...toast, type, duration: type === 'success' ? 2500 : 5000 })
  AccessibilityInfo.announceForAccessibility(toast.message)
}

export function showError(error: unknown): void {
  if (getErrorCode(error) === 'common.unexpected') console.error(error)
  showToast({ message: getErrorMessage(error), type: 'danger' })
  void notificationAsync(NotificationFeedbackType.Error)
}
