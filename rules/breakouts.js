import * as yup from 'yup';

import { idList, line, wholeNumber } from './fields.js';
import { LIMITS, SECOND } from './limits.js';

export const BREAKOUT_EVENTS = {
  // Sent by the app, with a `sessionId`, and acknowledged.
  open: 'breakout:open',
  move: 'breakout:move',
  lookIn: 'breakout:look-in',
  addTime: 'breakout:add-time',
  stopTimer: 'breakout:stop-timer',
  keepOpen: 'breakout:keep-open',
  askHelp: 'help:ask',
  withdrawHelp: 'help:withdraw',
  takeHelp: 'help:take',
  resolveHelp: 'help:resolve',

  // Sent by staff, and then by the server to everyone as `{ roundId, deadline }`.
  close: 'breakout:close',

  // Sent by the server as `{ round, rooms, sentAt }`, with only the rooms that changed.
  update: 'breakout:update',
};

export const CLOSING_COUNTDOWN_MS = 60 * SECOND;
const ROOM_NAME_LENGTH = 40;
export const TIMER_MAX_MINUTES = 180;
export const HELP_RATE = { points: 10, seconds: 60 };

export const timerMinutes = () => wholeNumber('Minutes', 1, TIMER_MAX_MINUTES);

export const roomName = () => line('A room name', ROOM_NAME_LENGTH).required('Enter a room name.');

const isUnique = (values) => new Set(values).size === values.length;

const ROOM_COUNT_HINT = `Open from ${LIMITS.minRooms} to ${LIMITS.maxRooms} rooms.`;

export const planFields = {
  method: yup.string().oneOf(['random', 'manual', 'repeat']).default('random'),
  timerMin: timerMinutes().nullable().default(null),
  rooms: yup
    .array(yup.object({ name: roomName(), memberIds: idList().default([]) }).required())
    .min(LIMITS.minRooms, ROOM_COUNT_HINT)
    .max(LIMITS.maxRooms, ROOM_COUNT_HINT)
    .required(ROOM_COUNT_HINT)
    .test('one-room-each', 'Nobody can be in two rooms.', (rooms) =>
      isUnique(rooms?.flatMap((room) => room?.memberIds ?? []) ?? []),
    ),
};

/** How many rooms a session has video for. `meetingLinks` is null for a managed meeting. */
export function roomCapacity(meetingLinks) {
  const links = meetingLinks?.breakoutUrls;
  return !links || links.some((link) => link.includes('{room}')) ? LIMITS.maxRooms : links.length;
}

export const tooFewLinks = (capacity) =>
  `This class's meeting has ${capacity || 'no'} breakout link${capacity === 1 ? '' : 's'}. ` +
  'Rooms need one link each, or one link that contains {room}.';
