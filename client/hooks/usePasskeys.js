import { ACCOUNTS } from '@/config/endpoints/accounts';
import { useChangeInPlace, useResource } from '@/hooks/useResource';
import { api } from '@/services/api';
import { addPasskey, signInByPasskey } from '@/services/passkeys';

export const usePasskeySignIn = () => useChangeInPlace(signInByPasskey);

export const usePasskeys = () => ({
  query: useResource(ACCOUNTS.passkeys),
  add: useChangeInPlace(addPasskey),
  remove: useChangeInPlace((passkeyId) => api.delete(ACCOUNTS.passkey(passkeyId))),
});
