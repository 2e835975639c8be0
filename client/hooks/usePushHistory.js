import { keepPreviousData } from '@tanstack/react-query';

import { PUSHES } from '@/config/endpoints/pushes';
import { useResource } from '@/hooks/useResource';

export const useRoomPushes = (sessionId, roomId) => useResource(PUSHES.inRoom(sessionId, roomId));

/** Each recipient's receipt, fetched again whenever the push's live counts change. */
export function useRecipients({ sessionId, id, rooms }) {
  const path = PUSHES.receipts(sessionId, id);
  return useResource(path, {
    queryKey: [path, rooms],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
