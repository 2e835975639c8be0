import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { openBridge, resumePlayback } from '@/services/meetingBridge';

/** `[ref, onMessage]` for the frame of the meeting page, which then paints video in `tiles`. */
export function useMeetingBridge(tiles) {
  const frame = useRef(null);
  const bridge = useRef(null);

  useEffect(() => {
    const opened = openBridge((text) => frame.current?.postMessage(text));
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') resumePlayback();
    });
    bridge.current = opened;
    return () => {
      foreground?.remove();
      opened.stop();
    };
  }, []);

  useEffect(() => bridge.current.arrange(tiles), [tiles]);

  return [frame, useCallback((text) => bridge.current.receive(text), [])];
}
