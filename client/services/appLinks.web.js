/** In a browser, a link waits in the address bar until someone has signed in. */
export const leadSignInTo = (url = '/app/') => window.history.replaceState(null, '', url);

export const linkSource = () => ({ prefixes: [] });
