import { StyleSheet } from 'react-native';

import { TalkBar } from '@/components/breakouts/TalkBar';
import { namesOf } from '@/components/breakouts/wording';
import { CardLine } from '@/components/CardLine';
import { Row, Stack } from '@/components/Stack';
import { useIsTalkMeasured } from '@/hooks/useAttention';
import { useServerNow } from '@/hooks/useServerNow';
import { useBreakouts } from '@/stores/breakouts';
import { useRoomTalk } from '@/stores/talk';
import { clockText } from '@/utils/wording';
import { quietForMs } from '#rules/attention.js';
import { SECOND } from '#rules/limits.js';

function QuietTime({ talk }) {
  const openedAt = useBreakouts((state) => state.round?.openedAt);
  return clockText(quietForMs(talk, openedAt, useServerNow(SECOND)) / SECOND);
}

/** Who is speaking in a room or how long it has been quiet, beside its talk time. */
export function RoomTalk({ room }) {
  const talk = useRoomTalk(room.id);
  const measured = useIsTalkMeasured();
  if (!measured) return <CardLine icon="mic-off-outline">Talk time not measured</CardLine>;

  const speakers = room.members.filter((member) => talk[member.userId]?.speaking);
  return (
    <Row>
      <Stack grow>
        {speakers.length > 0 ? (
          <CardLine icon="mic" color="success">
            Speaking: {namesOf(speakers)}
          </CardLine>
        ) : (
          <CardLine icon="mic-outline">
            Quiet for <QuietTime talk={talk} />
          </CardLine>
        )}
      </Stack>
      <TalkBar room={room} style={styles.bar} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: '42%' } });
