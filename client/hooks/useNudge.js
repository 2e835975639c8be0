import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { buzz } from '@/services/haptics';
import { listen } from '@/services/socket';
import { useClassroom } from '@/stores/classroom';
import { isDealtWith, nudgeFor, SWITCHED_OFF } from '@/utils/nudges';
import { CLASS_EVENTS, isMicLocked } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';

const SHOWN_MS = 8 * SECOND;

/** The latest thing that this person should notice, for a few seconds, and a way to dismiss it. */
export function useNudge() {
  const [nudge, setNudge] = useState(null);

  useEffect(() => {
    let timer;
    let buzzedAt = 0;
    function show(next) {
      setNudge(next);
      clearTimeout(timer);
      timer = setTimeout(() => setNudge(null), SHOWN_MS);
      // A whole class arriving must not keep a teacher's phone shaking.
      if (next.panel && Date.now() - buzzedAt < SHOWN_MS) return;
      buzzedAt = Date.now();
      buzz();
      AccessibilityInfo.announceForAccessibility(next.message);
    }

    const stops = [
      () => clearTimeout(timer),
      useClassroom.subscribe((state, before) => {
        const next = nudgeFor(state, before);
        if (next && !(state.panel && state.panel.key === next.panel)) show(next);
        else if (state.panel !== before.panel) setNudge(null);
        else setNudge((shown) => (shown && isDealtWith(shown, state) ? null : shown));
      }),
      listen(CLASS_EVENTS.switchedOff, ({ source }) => {
        const { session, me } = useClassroom.getState();
        if (source !== 'mic' || !isMicLocked(session, me)) show(SWITCHED_OFF[source]);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  return [nudge, () => setNudge(null)];
}
