import { MutationCache, QueryClient } from '@tanstack/react-query';

import { api } from '@/services/api';
import { showFailure } from '@/services/feedback';
import { listen } from '@/services/socket';
import { CLASS_EVENTS } from '#rules/classroom.js';

/** Fetches again whatever is on screen, and the rest when it next shows. */
export const refreshResources = () => queryClient.invalidateQueries();

/** For a form's request, whose failure the form shows: refreshes resources once it succeeds. */
export async function thenRefresh(request) {
  const answer = await request;
  refreshResources();
  return answer;
}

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

// A lecture hall that joins by code at once must not cost its teacher a request per student.
const GATHER_MS = 250;
let gathering = null;

listen('connect', refreshResources);
listen(CLASS_EVENTS.courseChanged, () => {
  gathering ??= setTimeout(() => {
    gathering = null;
    refreshResources();
  }, GATHER_MS);
});
