import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { openRooms } from '@/services/breakouts';
import { useClassroom } from '@/stores/classroom';
import { editPlan, useRoomPlan } from '@/stores/roomPlan';
import { timerMinutes } from '#rules/breakouts.js';
import { wholeNumber } from '#rules/fields.js';
import { LIMITS } from '#rules/limits.js';
import { isStaff } from '#rules/permissions.js';
import { dealEvenly, placeArrivals } from '#rules/roomAssignment.js';

const USUAL_GROUP_SIZE = 4;

const idsOf = (people) => people.map((person) => person.userId);

/** `{ value }` or `{ error }` for what was typed in a box. */
function readTyped(field, text) {
  try {
    return { value: field.validateSync(text.normalize('NFKC')) };
  } catch (error) {
    return { error: error.message };
  }
}

function firstPlan(students, capacity) {
  const wanted = Math.round(students.length / USUAL_GROUP_SIZE);
  const count = Math.min(capacity, Math.max(LIMITS.minRooms, wanted));
  return {
    method: 'random',
    countText: String(count),
    timerText: '',
    selectedIds: [],
    // One for each method, so that trying another loses nothing. `roomOf` holds room indexes by
    // user id, and `names` holds names by index; both outlast a smaller `count`.
    drafts: { random: { count, names: {}, roomOf: dealEvenly(idsOf(students), count) } },
  };
}

const draftOfRound = (rooms, capacity) => ({
  count: Math.min(rooms.length, capacity),
  names: { ...rooms.map((room) => room.name) },
  roomOf: Object.fromEntries(
    rooms.flatMap((room, index) => room.memberIds.map((id) => [id, index])),
  ),
});

/** The rooms as they would open now. Whoever came in since the draft is placed as a late arrival. */
function preview({ count, names, roomOf }, method, students) {
  const rooms = Array.from({ length: count }, (_, id) => ({
    id,
    name: names[id] ?? `Room ${id + 1}`,
    groupIds: [],
    members: [],
  }));
  for (const [userId, index] of Object.entries(roomOf)) rooms[index]?.groupIds.push(userId);
  const arrivals = students.map(({ userId }) => ({ userId, connected: true }));
  const moves = placeArrivals({ rooms, method, seated: [], arrivals });
  const placeOf = new Map(moves.map((move) => [move.userId, rooms[move.roomId].members]));
  const unassigned = [];
  for (const student of students) (placeOf.get(student.userId) ?? unassigned).push(student);
  return { rooms, unassigned };
}

/** The preview of the next round, and the ways to change and open it. */
export function useRoomPlanner({ capacity, lastRound }) {
  const students = useClassroom(
    useShallow(({ people }) => Object.values(people).filter((person) => !isStaff(person.role))),
  );
  const saved = useRoomPlan((state) => state.plan);
  const [first] = useState(() => saved ?? firstPlan(students, capacity));
  useEffect(() => editPlan(first), [first]);
  const [opening, setOpening] = useState(false);

  const { method, countText, timerText, selectedIds, drafts } = saved ?? first;
  const draft = drafts[method];
  const { rooms, unassigned } = preview(draft, method, students);
  const countField = wholeNumber('Rooms', LIMITS.minRooms, capacity);
  const countError = readTyped(countField, countText).error;
  const timer = timerText.trim() ? readTyped(timerMinutes(), timerText) : { value: null };

  const editDraft = (changes) =>
    editPlan({ drafts: { ...drafts, [method]: { ...draft, ...changes } } });
  const deal = (count) => editDraft({ count, roomOf: dealEvenly(idsOf(students), count) });

  return {
    method,
    rooms,
    unassigned,
    selectedIds,
    studentCount: students.length,
    count: { text: countText, error: countError },
    timer: { text: timerText, error: timer.error },
    isValid: !countError && !timer.error,
    opening,

    shuffle: () => deal(draft.count),
    typeTimer: (text) => editPlan({ timerText: text }),
    select: (userIds) => editPlan({ selectedIds: userIds }),
    rename: (index, name) => editDraft({ names: { ...draft.names, [index]: name } }),

    typeCount(text) {
      editPlan({ countText: text });
      const { value: count = draft.count } = readTyped(countField, text);
      if (count === draft.count) return;
      if (method === 'random') deal(count);
      else editDraft({ count });
    },

    chooseMethod(chosen) {
      const fresh =
        chosen === 'repeat' ? draftOfRound(lastRound, capacity) : { ...draft, roomOf: {} };
      const next = drafts[chosen] ?? fresh;
      editPlan({
        method: chosen,
        countText: String(next.count),
        selectedIds: [],
        drafts: { ...drafts, [chosen]: next },
      });
    },

    /** A null `index` makes them unassigned. Everyone else stays where the preview shows them. */
    moveSelected(index) {
      const shown = rooms.flatMap((room) => idsOf(room.members).map((id) => [id, room.id]));
      const moved = selectedIds.map((id) => [id, index]);
      editDraft({ roomOf: { ...draft.roomOf, ...Object.fromEntries([...shown, ...moved]) } });
      editPlan({ selectedIds: [] });
    },

    async open() {
      setOpening(true);
      await openRooms({
        method,
        timerMin: timer.value,
        rooms: rooms.map(({ name, groupIds, members }) => ({
          name,
          memberIds: [...new Set([...groupIds, ...idsOf(members)])],
        })),
      });
      setOpening(false);
    },
  };
}
