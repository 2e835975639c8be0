import { ACCOUNTS } from '@/config/endpoints/accounts';
import { api } from '@/services/api';
import { passkeyDevice } from '@/services/passkeyDevice';
import { rememberSignIn } from '@/stores/account';

export const supportsPasskeys = () => Boolean(passkeyDevice()?.isSupported());

/** Browsers, iOS and Android each have their own name for the same refusal. */
function explainRefusal({ name, code, message }) {
  const said = `${name} ${code} ${message}`;
  if (/InvalidState/i.test(said)) return 'This device already has a passkey for your account.';
  if (/NotAllowed|cancel|NoCredential/i.test(said)) return 'No passkey was used.';
  return 'Passkeys did not work on this device. You can always sign in with a code.';
}

async function prove(purpose, askDevice) {
  const options = await api.post(ACCOUNTS.passkeyOptions, { purpose });
  const credential = await askDevice(options).catch((cause) => {
    throw new Error(explainRefusal(cause), { cause });
  });
  return api.post(ACCOUNTS.passkeyVerify, { challenge: options.challenge, credential });
}

export const addPasskey = () => prove('add', (options) => passkeyDevice().create(options));

export const signInByPasskey = async () =>
  rememberSignIn(await prove('signIn', (options) => passkeyDevice().get(options)));
