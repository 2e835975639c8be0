import { MutationCache, QueryClient } from '@tanstack/react-query';

import { api } from '@/services/api';
import { showFailure } from '@/services/feedback';
import { listen } from '@/services/socket';
import { CLASS_EVENTS } from '#rules/classroom.js';

/** Fetches again whatever is on screen, and the rest when it next shows. */
export const refreshResources = () => queryClient.invalidateQueries();

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails and says so, instead of waiting in silence.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      queryFn: ({ queryKey: [path], signal }) => api.get(path, { signal }),
    },
    mutations: { networkMode: 'always', onError: showFailure },
  },
  mutationCache: new MutationCache({ onSuccess: () => void refreshResources() }),
});

listen('connect', refreshResources);
listen(CLASS_EVENTS.courseChanged, refreshResources);
