import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) =>
    console.warn('Haptic feedback failed', error),
  )
}
