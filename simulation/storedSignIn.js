/** The localStorage entry in which the browser app would keep this person's sign-in. */
export const storedSignIn = ({ token, user }) => ({
  name: 'account',
  value: JSON.stringify({ state: { token, user }, version: 0 }),
});
