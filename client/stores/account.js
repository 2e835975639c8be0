import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Who is signed in on this device. `restored` turns true once storage has been read. */
export const useAccount = create(
  persist(() => ({ token: null, user: null, restored: false, verifying: false }), {
    name: 'account',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token, user }) => ({ token, user }),
    onRehydrateStorage: () => () => useAccount.setState({ restored: true }),
  }),
);

export const rememberSignIn = ({ token, user }) =>
  useAccount.setState({ token, user, verifying: false });

export const forgetSignIn = () => rememberSignIn({ token: null, user: null });

/** Opens the "Verify now" sheet over whatever screen is showing. */
export const startVerifying = () => useAccount.setState({ verifying: true });
