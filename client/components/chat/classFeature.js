import { ChatPanel } from '@/components/chat/ChatPanel';
import { deliverAfterDrop } from '@/services/chat';
import { chatSlice, useUnreadCount } from '@/stores/chat';

export default {
  slice: {
    ...chatSlice,
    load(snapshot) {
      chatSlice.load(snapshot);
      deliverAfterDrop();
    },
  },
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
