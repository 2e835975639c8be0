import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/stores/account';

/** The query for a GET route, fetched again each time its screen comes back into view. */
export function useResource(path, options) {
  const userId = useAccount((account) => account.user?.id);
  return useQuery({ queryKey: [path, userId], subscribed: useIsFocused(), ...options });
}

/** A mutation that refreshes resources when it succeeds and shows a toast when it fails. */
export const useChange = (mutationFn, options) => useMutation({ mutationFn, ...options });

/** The same without the toast, for a control that shows its own `error`. */
export const useChangeInPlace = (mutationFn) => useChange(mutationFn, { onError: null });
