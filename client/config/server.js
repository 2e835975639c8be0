import { useAccount } from '@/stores/account';

const BUILT_IN = process.env.EXPO_PUBLIC_SERVER_URL;
const builtInOrigin = BUILT_IN ? new URL(BUILT_IN).origin : null;

/** A phone build that was given no address asks for one on its first run. */
export const ASKS_FOR_SERVER = !builtInOrigin;

export const serverOrigin = () => builtInOrigin ?? useAccount.getState().server;
