import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const SIGNED_OUT = {
  token: null,
  user: null,
  /** The origin chosen on a phone whose build names none. */
  server: null,
  /** Turns true once storage has been read. */
  restored: false,
  verifying: false,
};

/** Who is signed in on this device. */
export const useAccount = create(
  persist(() => SIGNED_OUT, {
    name: 'account',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token, user, server }) => ({ token, user, server }),
    onRehydrateStorage: () => () => useAccount.setState({ restored: true }),
  }),
);

export const rememberSignIn = ({ token, user }) =>
  useAccount.setState({ token, user, verifying: false });

export const forgetSignIn = () => rememberSignIn({ token: null, user: null });

/** Opens the "Verify now" sheet over whatever screen is showing. */
export const startVerifying = () => useAccount.setState({ verifying: true });
export const stopVerifying = () => useAccount.setState({ verifying: false });
