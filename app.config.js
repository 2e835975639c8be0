import configPlugins from 'expo/config-plugins.js';

// A phone build takes the same names that the server vouches for. See docs/phone-app.md.
const { EXPO_PUBLIC_SERVER_URL, IOS_APP_ID, ANDROID_PACKAGE } = { ...process.env };

const PURPLE = '#724BCA';
const MARK = './client/assets/mark.png';

if (EXPO_PUBLIC_SERVER_URL && !/^https?:\/\/\S+$/.test(EXPO_PUBLIC_SERVER_URL)) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be an address such as https://class.school.example');
}

// Phones hand an app the links and passkeys of https sites only.
const sites = EXPO_PUBLIC_SERVER_URL?.startsWith('https:')
  ? [new URL(EXPO_PUBLIC_SERVER_URL).hostname]
  : [];

// A phone set to Arabic or Hebrew would mirror the tiles and not the video under them, and so put
// names on the wrong faces.
const withoutMirroring = (config) =>
  configPlugins.withAndroidManifest(config, (android) => {
    android.modResults.manifest.application[0].$['android:supportsRtl'] = 'false';
    return android;
  });

export default {
  name: 'Virtual Classroom',
  slug: 'virtual-classroom',
  scheme: 'virtualclassroom',
  icon: './client/assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IOS_APP_ID?.replace(/^\w+\./, ''),
    supportsTablet: true,
    associatedDomains: sites.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    infoPlist: {
      NSCameraUsageDescription: 'Your class sees you while you have your camera on.',
      NSMicrophoneUsageDescription: 'Your class hears you while you have your microphone on.',
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: ANDROID_PACKAGE,
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: PURPLE },
    // A backup would carry the sign-in token and cached answers off the device.
    allowBackup: false,
    permissions: ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'],
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: sites.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/app/class/' }],
    })),
  },
  web: { output: 'single', themeColor: PURPLE, favicon: './client/assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: PURPLE }],
    '@react-native-community/datetimepicker',
    withoutMirroring,
  ],
  experiments: { baseUrl: '/app' },
};
