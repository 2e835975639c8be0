import { HelpAlert } from '@/components/breakouts/HelpAlert';
import { RoundBar } from '@/components/breakouts/RoundBar';
import { namesOf } from '@/components/breakouts/wording';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import {
  askForHelp,
  joinRoom,
  keepRoomsOpen,
  lookIn,
  resolveHelp,
  withdrawHelp,
} from '@/services/breakouts';
import { useOpenRooms, useRoom, useRound } from '@/stores/breakouts';
import { useCanInClass, useClassroom } from '@/stores/classroom';

const useOwnRoom = () => useRoom(useClassroom((state) => state.me?.roomId));

function helpStatus({ help }) {
  if (!help) return undefined;
  return help.takenBy ? `${help.takenBy.name} is helping` : 'Help requested';
}

function StudentBanner({ round }) {
  const room = useOwnRoom();
  const mayAsk = useCanInClass('participate');
  if (!room) return <RoundBar round={round} place="Main room" detail="Staff can give you a room" />;
  const { help, watchers } = room;
  return (
    <>
      <RoundBar round={round} place={room.name} detail={helpStatus(room)}>
        <Button
          compact
          label={help ? 'Withdraw' : 'Ask for help'}
          icon="help-buoy"
          kind={help ? 'quiet' : 'main'}
          disabled={!mayAsk}
          onPress={help ? withdrawHelp : askForHelp}
        />
      </RoundBar>
      {watchers.length > 0 && (
        <Notice
          icon="eye"
          message={`${namesOf(watchers)} ${watchers.length > 1 ? 'are' : 'is'} looking in and listening`}
        />
      )}
    </>
  );
}

function staffAction(round, ownRoom, watchedRoom) {
  if (round.closesAt) return { label: 'Keep open', kind: 'main', onPress: keepRoomsOpen };
  if (watchedRoom) {
    return { label: 'Stop', 'aria-label': 'Stop looking in', onPress: () => lookIn(null) };
  }
  // Leaving would put the request back in the queue.
  if (ownRoom?.help) {
    const resolved = { label: 'Resolve', 'aria-label': 'Resolve this request', kind: 'main' };
    return { ...resolved, onPress: () => resolveHelp(ownRoom.id) };
  }
  const back = { label: 'Main room', 'aria-label': 'Back to the main room' };
  return ownRoom && { ...back, onPress: () => joinRoom(null) };
}

function StaffBanner({ round }) {
  const ownRoom = useOwnRoom();
  const watchedRoom = useRoom(useClassroom((state) => state.me?.lookingInRoomId));
  const narrow = useIsNarrow();
  const roomCount = useOpenRooms().length;
  const action = staffAction(round, ownRoom, watchedRoom);
  const whereabouts = watchedRoom
    ? { icon: 'eye', place: `${watchedRoom.name}: looking in` }
    : { place: ownRoom?.name ?? 'Main room' };
  return (
    <RoundBar round={round} detail={`${roomCount} rooms open`} {...whereabouts}>
      <HelpAlert brief={narrow && Boolean(action)} />
      {action && <Button compact kind="quiet" {...action} />}
    </RoundBar>
  );
}

export function BreakoutBanner() {
  const round = useRound();
  const Banner = useCanInClass('runClass') ? StaffBanner : StudentBanner;
  return round && <Banner round={round} />;
}
