import { useState } from 'react';

import { OptionRow } from '@/components/activities/OptionRow';
import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Chip';
import { Fetched } from '@/components/Fetched';
import { Notice } from '@/components/Notice';
import { RoomChips } from '@/components/pushes/RoomChips';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useActivityList, useLaunchInClass } from '@/hooks/useActivities';
import { useOpenRooms } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { factsOf, TARGETS } from '@/utils/activities';
import { idsOf } from '@/utils/lists';

function LaunchButton({ draft, roomIds, onLaunched }) {
  const { mutate, isPending, error } = useLaunchInClass(draft, roomIds, onLaunched);
  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        label="Launch"
        icon="rocket"
        busy={isPending}
        disabled={!draft || roomIds?.length === 0}
        onPress={() => mutate()}
      />
    </>
  );
}

/** Confirms who a draft goes to, starting from the target that it was written for. */
function AudienceAndLaunch({ draft, onLaunched }) {
  const rooms = useOpenRooms();
  const [target, setTarget] = useState(draft?.target ?? 'class');
  const [chosenIds, setChosenIds] = useState([]);
  const chosen = rooms.filter((room) => chosenIds.includes(room.id));
  const toRooms = target === 'rooms';
  return (
    <>
      {draft && (rooms.length > 0 || toRooms || draft.target === 'rooms') && (
        <ChipChoice label="Who gets it" options={TARGETS} value={target} onChange={setTarget} />
      )}
      {toRooms && rooms.length === 0 && <Notice message="No breakout rooms are open." />}
      {toRooms && rooms.length > 0 && (
        <RoomChips rooms={rooms} chosen={chosen} onChange={(next) => setChosenIds(idsOf(next))} />
      )}
      <LaunchButton
        draft={draft}
        roomIds={toRooms ? idsOf(chosen) : null}
        onLaunched={onLaunched}
      />
    </>
  );
}

function Drafts({ drafts, roomIds, onLaunched }) {
  const [chosenId, setChosenId] = useState(null);
  const chosen = drafts.find((draft) => draft.id === chosenId);
  const Launch = roomIds ? LaunchButton : AudienceAndLaunch;
  if (drafts.length === 0) {
    return (
      <Text color="muted">
        No drafts to launch. Instructors write them in the course’s Activities tab.
      </Text>
    );
  }
  return (
    <Stack>
      <Stack role="radiogroup" aria-label="Drafts" gap="small">
        {drafts.map((draft) => (
          <OptionRow
            key={draft.id}
            role="radio"
            label={draft.title}
            detail={factsOf(draft).join(' · ')}
            selected={draft === chosen}
            onPress={() => setChosenId(draft.id)}
          />
        ))}
      </Stack>
      <Launch key={chosen?.id} draft={chosen} roomIds={roomIds} onLaunched={onLaunched} />
    </Stack>
  );
}

/** Launches one of the course's drafts in this class: to `roomIds`, or else to whom staff choose. */
export function ActivityPicker(props) {
  const query = useActivityList(useClassroom((state) => state.session?.courseId));
  return (
    <Fetched query={query}>
      {(all) => <Drafts drafts={all.filter(({ state }) => state === 'draft')} {...props} />}
    </Fetched>
  );
}
