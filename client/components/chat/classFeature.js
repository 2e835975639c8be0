import { ChatPanel } from '@/components/chat/ChatPanel';
import { chatSlice, useUnreadCount } from '@/stores/chat';

export default {
  slice: chatSlice,
  panels: [
    {
      key: 'chat',
      title: 'Chat',
      icon: 'chatbubble',
      capability: 'participate',
      primary: true,
      Component: ChatPanel,
      useBadge: useUnreadCount,
    },
  ],
};
