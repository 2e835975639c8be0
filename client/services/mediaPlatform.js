import { AppState, Linking } from 'react-native';

// Web views have no screen capture, and the system routes sound and picks the microphone.
export const CAN_SHARE_SCREEN = false;
export const CHOOSABLE_DEVICES = ['camera'];

export const SETTINGS_HINT = 'Allow access in Settings.';

/** Opens the app's system settings, and calls `onReturn` when the person is back. */
export function openSettings(onReturn) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    onReturn();
  });
  return Linking.openSettings();
}
