import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { EmptyPlace } from '@/components/stage/EmptyPlace';
import { placed } from '@/components/stage/placed';
import { StageCaption } from '@/components/stage/StageCaption';
import { UnseenSpeaker } from '@/components/stage/UnseenSpeaker';
import { useSwipe } from '@/hooks/useSwipe';
import { shareClassLink } from '@/services/classLink';
import { openPanel, useClassroom, useWaitingCount } from '@/stores/classroom';
import { useRound } from '@/stores/breakouts';
import { countOf } from '@/utils/wording';

function NoStudents({ area }) {
  const session = useClassroom((state) => state.session);
  const waiting = useWaitingCount();
  const place = { area, icon: 'people-outline', title: 'No students here yet' };
  if (useRound()) {
    return (
      <EmptyPlace {...place} title="No students in this room" detail="Breakout rooms are open." />
    );
  }
  return waiting > 0 ? (
    <EmptyPlace {...place} detail={`${countOf(waiting, 'person is', 'people are')} in the lobby.`}>
      <Button compact label="See who is waiting" onPress={() => openPanel('lobby')} />
    </EmptyPlace>
  ) : (
    <EmptyPlace {...place} detail="They join from the course, or with the class link.">
      <Button compact icon="link" label="Invite students" onPress={() => shareClassLink(session)} />
    </EmptyPlace>
  );
}

function Pager({ page, pages, turn }) {
  return (
    <>
      <IconButton
        label="Previous page"
        icon="chevron-back"
        color="onFill"
        onPress={() => turn(-1)}
      />
      <StageCaption role="status" aria-label={`Page ${page + 1} of ${pages}`} color="onFill">
        {page + 1} / {pages}
      </StageCaption>
      <IconButton label="Next page" icon="chevron-forward" color="onFill" onPress={() => turn(1)} />
    </>
  );
}

/** The paged part of the stage. Its `children` are placed from its own corner. */
export function StudentGrid({ grid, turnTo, children }) {
  const { area, heading, count, page, pages } = grid;
  const turn = (step) => turnTo((page + step + pages) % pages);
  const top = heading?.height ?? 0;
  return (
    <View
      role="group"
      aria-label="Students"
      style={[placed(area), styles.grid]}
      {...useSwipe(turn)}
    >
      {heading && (
        <View style={[styles.heading, { height: top }]}>
          <View style={styles.title}>
            <UnseenSpeaker {...{ grid, turnTo }}>
              <StageCaption>Students</StageCaption>
            </UnseenSpeaker>
          </View>
          {pages > 1 && <Pager {...{ page, pages, turn }} />}
        </View>
      )}
      {count === 0 && <NoStudents area={{ ...area, x: 0, y: top, height: area.height - top }} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { userSelect: 'none' },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
