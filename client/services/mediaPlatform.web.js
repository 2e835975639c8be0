export const CAN_SHARE_SCREEN = Boolean(navigator.mediaDevices?.getDisplayMedia);
export const CHOOSABLE_DEVICES = ['mic', 'camera', 'speaker'];

export const SETTINGS_HINT = window.isSecureContext
  ? 'Allow access in the site settings, behind the icon beside the address.'
  : 'Browsers allow access only at an https address.';

// No page may open a browser's settings.
export const openSettings = null;
