export const ACCOUNTS = {
  code: '/auth/code',
  verify: '/auth/verify',
  guest: '/auth/guest',
  signOut: '/auth/sign-out',
  passkeyOptions: '/auth/passkey/options',
  passkeyVerify: '/auth/passkey/verify',
  me: '/me',
  passkeys: '/me/passkeys',
  passkey: (passkeyId) => `/me/passkeys/${passkeyId}`,
  health: (origin) => `${origin}/health`,
};
