import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// Feedback is optional, so a device without a vibration motor is not an error.
const ignoreError = (): undefined => undefined;

export function playTickFeedback(isTicked: boolean): void {
  impactAsync(isTicked ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playDefectFeedback(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(ignoreError);
}
