import { command } from '@/services/classCommands';
import { useBreakouts } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { placeArrivals } from '#rules/roomAssignment.js';

export const openRooms = (plan) => command(BREAKOUT_EVENTS.open, plan);
export const closeAllRooms = () => command(BREAKOUT_EVENTS.close);
export const keepRoomsOpen = () => command(BREAKOUT_EVENTS.keepOpen);
export const addTime = (minutes) => command(BREAKOUT_EVENTS.addTime, { minutes });
export const stopTimer = () => command(BREAKOUT_EVENTS.stopTimer);

export const askForHelp = () => command(BREAKOUT_EVENTS.askHelp);
export const withdrawHelp = () => command(BREAKOUT_EVENTS.withdrawHelp);
export const takeHelp = (roomId) => command(BREAKOUT_EVENTS.takeHelp, { roomId });
export const resolveHelp = (roomId) => command(BREAKOUT_EVENTS.resolveHelp, { roomId });

// In these, a null `roomId` is the main room.
export const moveToRoom = (userIds, roomId) => command(BREAKOUT_EVENTS.move, { userIds, roomId });
export const joinRoom = (roomId) => moveToRoom([useClassroom.getState().me.userId], roomId);
export const lookIn = (roomId) => command(BREAKOUT_EVENTS.lookIn, { roomId });

const studentsIn = (roomId, members) =>
  members
    .filter((member) => !member.staff)
    .map(({ userId, offline }) => ({ userId, roomId, connected: !offline }));

/** Sends the students in the main room to the smallest rooms. */
export function spreadUnassigned() {
  const { rooms, inMainRoom } = useBreakouts.getState();
  const moves = placeArrivals({
    rooms: Object.keys(rooms).map((id) => ({ id, groupIds: [] })),
    method: 'random',
    seated: Object.values(rooms).flatMap((room) => studentsIn(room.id, room.members)),
    arrivals: studentsIn(null, inMainRoom),
  });
  for (const roomId of new Set(moves.map((move) => move.roomId))) {
    const userIds = moves.filter((move) => move.roomId === roomId).map((move) => move.userId);
    moveToRoom(userIds, roomId);
  }
}
