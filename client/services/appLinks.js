import * as Linking from 'expo-linking';

import { serverOrigin } from '@/config/server';
import { sessionIdIn } from '#rules/addresses.js';

// A link that arrives while nobody is signed in waits here for the screens to mount.
let waiting = Linking.getInitialURL();
let follow = null;

/** Sets where the next sign-in leads. Without a link, that is Courses. */
export function leadSignInTo(url = null) {
  waiting = url;
}

Linking.addEventListener('url', ({ url }) => (follow ?? leadSignInTo)(url));

/** React Navigation's options for the links that open the phone app. */
export const linkSource = () => ({
  prefixes: ['virtualclassroom://', serverOrigin()],
  filter: (url) => sessionIdIn(url) !== null,
  getInitialURL() {
    const link = waiting;
    leadSignInTo();
    return link;
  },
  subscribe(listener) {
    follow = listener;
    return () => void (follow = null);
  },
});
