import { ACCOUNTS } from '@/config/endpoints/accounts';
import { api } from '@/services/api';
import { leadSignInTo } from '@/services/appLinks';
import { clearFeedback } from '@/services/feedback';
import { queryClient } from '@/services/queries';
import { listen } from '@/services/socket';
import { forgetSignIn, rememberSignIn, useAccount } from '@/stores/account';
import { originIn, sessionIdIn } from '#rules/addresses.js';

/** Resolves to `{ delivery }`: 'email', or 'terminal' on a server without mail. */
export const requestCode = (email) => api.post(ACCOUNTS.code, { email });

export const signInByCode = async (emailAndCode) =>
  rememberSignIn(await api.post(ACCOUNTS.verify, emailAndCode));

export const continueAsGuest = async (details) =>
  rememberSignIn(await api.post(ACCOUNTS.guest, details));

/** An answer can arrive after its account has signed out. */
const updateUser = (user) =>
  useAccount.setState((account) => (account.user?.id === user.id ? { user } : account));

export const saveProfile = async (profile) => updateUser(await api.patch(ACCOUNTS.me, profile));

/** Picks up a name changed on another device. Offline, the stored one serves. */
export const refreshUser = () => api.get(ACCOUNTS.me).then(updateUser, () => {});

/** Works offline too: the device forgets the token even if the server cannot be told. */
export function signOut() {
  const headers = { Authorization: `Bearer ${useAccount.getState().token}` };
  api.post(ACCOUNTS.signOut, {}, { headers }).catch(() => {});
  forgetSignIn();
}

/** Call on signing in. The function that it returns wipes what the account leaves behind. */
export function trackVisit() {
  let accepted = false;
  const stopListening = listen('connect', () => (accepted = true));
  return () => {
    stopListening();
    queryClient.clear();
    clearFeedback();
    // A link that was opened with an expired token still leads on after the next sign-in.
    if (accepted && !useAccount.getState().token) leadSignInTo();
  };
}

export async function chooseServer({ address }) {
  const server = originIn(address);
  const health = await api.get(ACCOUNTS.health(server)).catch(() => null);
  if (health?.status !== 'ok') {
    const message = `No Virtual Classroom answered at ${server}. Check the address and your connection.`;
    throw Object.assign(new Error(message), { field: 'address' });
  }
  const sessionId = sessionIdIn(address);
  if (sessionId) leadSignInTo(`${server}/app/class/${sessionId}`);
  useAccount.setState({ server });
}

export const forgetServer = () => useAccount.setState({ server: null });
