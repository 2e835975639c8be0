import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkedMeeting } from '@/components/conference/LinkedMeeting';
import { MeetingFrame } from '@/components/conference/MeetingFrame';
import { serverOrigin } from '@/config/server';
import { useMeetingBridge } from '@/hooks/useMeetingBridge';
import { beginVisit, notePageLost } from '@/services/videoRecovery';
import { useClassroom } from '@/stores/classroom';
import { useConference } from '@/stores/conference';
import { MEETING_PAGE } from '#rules/media.js';

// It loads before admission, for the device check. Without a ticket it can reach no class.
function ManagedMeeting({ tiles }) {
  const loads = useConference((state) => state.loads);
  // Android draws an error page of its own, which would show between the tiles.
  const lost = useConference(({ status, pageReady }) => status === 'failed' && !pageReady);
  const [frame, onMessage] = useMeetingBridge(tiles);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable, lost && styles.unseen]}>
      <MeetingFrame
        key={loads}
        ref={frame}
        url={serverOrigin() + MEETING_PAGE}
        title="Class video"
        mayCapture
        onMessage={onMessage}
        onFailure={notePageLost}
      />
    </View>
  );
}

/**
 * The video under the stage, mounted once for a whole visit. It paints `tiles`, a list of
 * `{ userId, source, x, y, width, height }`, or puts a linked meeting in the `podium` rectangle.
 */
export function MeetingLayer({ tiles, podium }) {
  const linked = useClassroom((state) => state.session?.meetingKind === 'linked');
  useEffect(() => beginVisit(), []);
  return linked ? <LinkedMeeting area={podium} /> : <ManagedMeeting tiles={tiles} />;
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  unseen: { opacity: 0 },
});
