import { useEffect, useImperativeHandle, useRef } from 'react';

import { originOf } from '#rules/meetingLinks.js';

const TO_WATCH = 'autoplay; fullscreen';
const TO_CAPTURE = `${TO_WATCH}; camera; microphone; display-capture`;
// A linked platform may do all that a meeting needs, but not steer the classroom's own window.
const SANDBOX =
  'allow-scripts allow-same-origin allow-forms allow-modals allow-downloads allow-popups ' +
  'allow-popups-to-escape-sandbox allow-storage-access-by-user-activation';
// A frame whose colour scheme differs from its page's is given an opaque ground.
const STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' };

export function MeetingFrame({ ref, url, title, mayCapture, onMessage, onLoad }) {
  const frame = useRef(null);
  const origin = originOf(url);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frame.current.contentWindow.postMessage(text, origin),
  }));

  useEffect(() => {
    if (!onMessage) return undefined;
    function receive(event) {
      if (event.source !== frame.current?.contentWindow || event.origin !== origin) return;
      onMessage(event.data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [origin, onMessage]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      allow={mayCapture ? TO_CAPTURE : TO_WATCH}
      style={STYLE}
      onLoad={onLoad}
      {...(onMessage ? { tabIndex: -1 } : { sandbox: SANDBOX, referrerPolicy: 'strict-origin' })}
    />
  );
}
