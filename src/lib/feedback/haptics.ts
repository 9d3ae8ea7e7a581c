import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'

/** For placing, accepting and completing. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success)
}
