import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { ChatTranscript } from '@/components/chat/ChatTranscript';
import { useTranscript } from '@/hooks/useConversation';
import { useClassroom } from '@/stores/classroom';

/** A room's chat for staff who are elsewhere, kept up with its card's latest line. */
export function RoomChat({ room: { id, chatLine } }) {
  const sessionId = useClassroom((state) => state.session?.id);
  const { refetch } = useTranscript(sessionId, id);
  useEffect(() => void refetch(), [refetch, chatLine?.id]);

  const scroller = useRef(null);
  const atEnd = useRef(true);
  function noteScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    atEnd.current = contentOffset.y + 1.2 * layoutMeasurement.height >= contentSize.height;
  }
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      tabIndex={0}
      style={{ height: useWindowDimensions().height * 0.55 }}
      scrollEventThrottle={100}
      onScroll={noteScroll}
      onContentSizeChange={() => atEnd.current && scroller.current.scrollToEnd({ animated: false })}
    >
      <ChatTranscript sessionId={sessionId} roomId={id} />
    </ScrollView>
  );
}
