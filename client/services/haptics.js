import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** Draws attention without a sound that an open microphone would pick up. */
export const buzz = () => void notificationAsync(NotificationFeedbackType.Warning);
