import { BREAKOUTS } from '@/config/endpoints/breakouts';
import { useResource } from '@/hooks/useResource';

// A round may have ended since these were last shown.
const NOT_CACHED = { gcTime: 0 };

/** The rooms of a class whose chat and pushes this person may read, newest first. */
export const usePastRooms = (sessionId) => useResource(BREAKOUTS.rooms(sessionId), NOT_CACHED);

/** How many rooms the class can have, and who was where in the course's last round. */
export const usePlanOptions = (sessionId) => useResource(BREAKOUTS.options(sessionId), NOT_CACHED);
