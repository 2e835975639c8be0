import { nothing } from '#rules/fields.js';

import { notFound } from '../core/errors.js';
import { route } from '../core/operations.js';

/** The Android app signs as one of these. Browsers and the iOS app sign as the server's origin. */
export const androidOrigins = ({ androidFingerprints = [] }) =>
  androidFingerprints.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });

/** Phones read these before they let the school's app use its passkeys and open its class links. */
export const phoneAppRoutes = [
  route('GET /.well-known/apple-app-site-association', {
    capability: 'signIn',
    schema: nothing,
    handler(_, { settings }) {
      const { iosAppId } = settings.phoneApps;
      if (!iosAppId) throw notFound('This server has no iOS app. Set IOS_APP_ID to name one.');
      return {
        webcredentials: { apps: [iosAppId] },
        applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/app/class/*' }] }] },
      };
    },
  }),

  route('GET /.well-known/assetlinks.json', {
    capability: 'signIn',
    schema: nothing,
    handler(_, { settings }) {
      const { androidPackage, androidFingerprints } = settings.phoneApps;
      if (!androidPackage) {
        throw notFound('This server has no Android app. Set ANDROID_PACKAGE to name one.');
      }
      return [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: androidPackage,
            sha256_cert_fingerprints: androidFingerprints,
          },
        },
      ];
    },
  }),
];
