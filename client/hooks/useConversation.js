import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useTransition } from 'react';

import { SESSIONS } from '@/config/endpoints/sessions';
import { fetchChatPage } from '@/services/chat';
import { showFailure } from '@/services/feedback';
import { useAccount } from '@/stores/account';
import { addOlderPage, markRead, useChat, useRoomChat } from '@/stores/chat';
import { useClassroom } from '@/stores/classroom';

/** The live chat of one's own room, oldest first. While this is mounted, it counts as read. */
export function useConversation() {
  const sessionId = useClassroom((state) => state.session?.id);
  const roomId = useClassroom((state) => state.me?.roomId);
  const { messages, hasOlder } = useRoomChat(roomId);
  const outbox = useChat((state) => state.outbox);
  const [loadingOlder, whileLoading] = useTransition();
  useEffect(() => markRead(roomId), [roomId, messages]);

  return {
    roomId,
    messages: useMemo(() => [...messages, ...outbox], [messages, outbox]),
    hasOlder,
    loadingOlder,
    loadOlder: () =>
      whileLoading(() =>
        fetchChatPage(sessionId, roomId, messages[0].id).then(addOlderPage, showFailure),
      ),
  };
}

/** A query for any room's stored chat, oldest first. Its next page is the one before. */
export function useTranscript(sessionId, roomId) {
  const userId = useAccount((account) => account.user?.id);
  return useInfiniteQuery({
    queryKey: [SESSIONS.chat(sessionId), userId, roomId],
    queryFn: ({ pageParam }) => fetchChatPage(sessionId, roomId, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ messages, hasOlder }) => (hasOlder ? messages[0].id : null),
    select: ({ pages }) => [...pages].reverse().flatMap((page) => page.messages),
  });
}
