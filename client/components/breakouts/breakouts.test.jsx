import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { BreakoutBanner } from '@/components/breakouts/BreakoutBanner';
import { BreakoutsPanel } from '@/components/breakouts/BreakoutsPanel';
import { useRoomPlanner } from '@/hooks/useRoomPlanner';
import { send } from '@/services/socket';
import { activitiesSlice } from '@/stores/activities';
import { breakoutsSlice } from '@/stores/breakouts';
import { classroomSlice } from '@/stores/classroom';
import { talkSlice } from '@/stores/talk';
import { ACTIVITY_EVENTS } from '#rules/activities.js';
import { QUIET_AFTER_MS } from '#rules/attention.js';
import { BREAKOUT_EVENTS, CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { HOUR, SECOND } from '#rules/limits.js';
import { VIDEO_EVENTS } from '#rules/media.js';

jest.mock('expo-haptics', () => ({ NotificationFeedbackType: {}, notificationAsync: jest.fn() }));
jest.mock('@/services/socket', () => ({
  ...jest.requireActual('@/services/socket'),
  send: jest.fn(async () => ({})),
}));

// A Profiler around each card reports any render within it, however deep.
const mockRedrawn = new Set();
jest.mock('@/components/Card', () => {
  const { Profiler } = jest.requireActual('react');
  const actual = jest.requireActual('@/components/Card');
  const Card = (props) => (
    <Profiler id={props['aria-label'] ?? ''} onRender={(name) => mockRedrawn.add(name)}>
      <actual.Card {...props} />
    </Profiler>
  );
  return { ...actual, Card };
});

const ME = { userId: 'staff-0000', name: 'Ines', role: 'instructor', status: 'admitted' };
const student = (number) => ({ userId: `student-${1000 + number}`, name: `Student ${number}` });
const students = (from, count) =>
  Array.from({ length: count }, (_, index) => student(from + index));

const room = (number, changes) => ({
  id: `room-${number}`,
  name: `Room ${number}`,
  position: number - 1,
  members: students(20 * number, 20),
  watchers: [],
  help: null,
  chatLine: null,
  ...changes,
});
const askedAgo = (seconds) => ({
  help: { askedAt: Date.now() - seconds * SECOND, askedBy: 'Ada' },
});

const QUIZ = { id: 'quiz', title: 'Sums', state: 'launched', questionCount: 10 };
const UNSTARTED = { assigned: 20, working: 0, answered: 0, submitted: 0 };

let round;
const hear = (slice, name, payload) => act(() => void slice.events[name](payload));
const update = (...rooms) =>
  hear(breakoutsSlice, BREAKOUT_EVENTS.update, { round: { ...round }, rooms });
const arrive = (...people) => hear(classroomSlice, CLASS_EVENTS.presenceChanged, { people });
/** A quiz's progress, with any counts for Room 1, Room 2 and so on. */
const progress = (...counts) =>
  hear(activitiesSlice, ACTIVITY_EVENTS.progress, {
    ...QUIZ,
    rooms: counts.map((each, index) => ({ roomId: `room-${index + 1}`, ...UNSTARTED, ...each })),
  });
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const cardNumbers = () =>
  screen.queryAllByLabelText(/^Room \d+$/).map((card) => Number(card.props['aria-label'].slice(5)));

function joinClass({ meetingKind = 'managed', people = [] } = {}) {
  classroomSlice.load({ session: { id: 'class', state: 'live', meetingKind }, me: ME, people });
}

function showRooms(count, element = <BreakoutsPanel />) {
  const rooms = Array.from({ length: count }, (_, index) => room(index + 1));
  breakoutsSlice.load({ breakouts: { round, rooms, inMainRoom: [] } });
  render(element);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  [breakoutsSlice, talkSlice, activitiesSlice].forEach((slice) => slice.reset());
  round = { id: 'round', method: 'random', openedAt: Date.now() };
  joinClass();
});

describe('the monitor', () => {
  test("one room's news redraws that room's card and no other", () => {
    showRooms(50);
    fireEvent.press(screen.getByText('Cards'));
    expect(cardNumbers()).toEqual([1, 2, 3, 4]);
    progress({}, {}, {}, {});
    const speaker = { ...student(40), roomId: 'room-2' };
    for (const [news, shown] of [
      [() => update(room(2, { chatLine: { name: 'Ada', body: 'Osmosis' } })), 'Ada: Osmosis'],
      [() => update(room(2, askedAgo(75))), 'Help · 1:15'],
      [() => progress({}, { submitted: 1 }, {}, {}), '1 of 20 submitted'],
      [() => arrive({ ...speaker, handRaisedAt: Date.now() }), '1'],
      [
        () => hear(talkSlice, VIDEO_EVENTS.talk, [{ ...speaker, talkMs: 900, speaking: true }]),
        'Speaking: Student 40',
      ],
    ]) {
      mockRedrawn.clear();
      news();
      expect([...mockRedrawn]).toEqual(['Room 2']);
      expect(screen.getByText(shown)).toBeOnTheScreen();
    }
  });

  test('under "Needs attention" cards keep their places until asked to go', () => {
    showRooms(50);
    update(room(7, askedAgo(10)), room(31, askedAgo(20)));
    fireEvent.press(screen.getByText('Needs attention 2'));
    expect(cardNumbers()).toEqual([31, 7]);

    update(room(31), room(2, askedAgo(90)));
    pass(SECOND);
    expect(cardNumbers()).toEqual([31, 7, 2]);
    fireEvent.press(screen.getByText('Hide 1 settled room'));
    expect(cardNumbers()).toEqual([2, 7]);
  });

  test('many rooms start as an overview, whose tiles name their concern and open the card', () => {
    showRooms(50);
    fireEvent(screen.getByLabelText('All rooms'), 'layout', {
      nativeEvent: { layout: { width: 346 } },
    });
    update(room(50, askedAgo(0)));
    fireEvent.press(screen.getByLabelText('Room 50, Needs help'));
    expect(cardNumbers()).toEqual([50]);
    expect(screen.getByText('Send to 1 room')).toBeOnTheScreen();
  });

  test('in a silent quiz only the room that trails needs attention', () => {
    showRooms(3);
    const halfway = { working: 20, answered: 100 };
    progress(halfway, { working: 2, answered: 2 }, halfway);
    pass(QUIET_AFTER_MS);
    fireEvent.press(screen.getByText('Needs attention 1'));
    expect(cardNumbers()).toEqual([2]);
    expect(screen.getByText('Behind')).toBeOnTheScreen();
  });

  test('a student without a room needs attention', () => {
    showRooms(2);
    hear(breakoutsSlice, BREAKOUT_EVENTS.update, { round, rooms: [], inMainRoom: [student(1)] });
    fireEvent.press(screen.getByText('Needs attention 1'));
    expect(screen.getByText('Assign')).toBeOnTheScreen();
  });

  test('a student is found by a name typed without its accents, even when offline', () => {
    showRooms(50);
    update(room(44, { members: [{ ...student(1), name: 'Chloé Núñez', offline: true }] }));
    fireEvent.press(screen.getByLabelText('Find a student or room'));
    fireEvent.changeText(screen.getByLabelText('Find a student or room'), ' nunez CHLOE');
    expect(cardNumbers()).toEqual([44]);
    expect(screen.getByText('1 student, 1 offline')).toBeOnTheScreen();
  });

  test.each([
    ['managed', 'Needs attention 2', 'Quiet for 1:00'],
    ['linked', 'Needs attention 0', 'Talk time not measured'],
  ])('a silent minute in a %s meeting shows "%s"', (meetingKind, filter, line) => {
    joinClass({ meetingKind });
    showRooms(2);
    pass(QUIET_AFTER_MS);
    expect(screen.getByText(filter)).toBeOnTheScreen();
    expect(screen.getAllByText(line)).toHaveLength(2);
  });
});

describe('the banner', () => {
  test('the phone buzzes once for each new help request', () => {
    showRooms(2, <BreakoutBanner />);
    update(room(1, askedAgo(0)));
    update(room(1, { ...askedAgo(0), members: [] }));
    expect(notificationAsync).toHaveBeenCalledTimes(1);
    update(room(2, askedAgo(0)));
    expect(notificationAsync).toHaveBeenCalledTimes(2);
  });

  test('the countdown never shows more than a minute, however wrong the clock is', () => {
    round.closesAt = Date.now() + HOUR;
    showRooms(2, <BreakoutBanner />);
    expect(screen.getByText('Closing in 1:00')).toBeOnTheScreen();
  });

  test('the countdown ticks every second, and is read out three times', () => {
    showRooms(2, <BreakoutBanner />);
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const deadline = Date.now() + CLOSING_COUNTDOWN_MS;
    hear(breakoutsSlice, BREAKOUT_EVENTS.close, { roundId: round.id, deadline });
    expect(screen.getByText('Closing in 1:00')).toBeOnTheScreen();
    for (let second = 0; second < 59; second++) pass(SECOND);
    expect(screen.getByText('Closing in 0:01')).toBeOnTheScreen();
    expect(announce.mock.calls.map(([text]) => text.match(/\d+/)[0])).toEqual(['60', '30', '10']);
  });
});

describe('the planner', () => {
  function plan(lastRound = []) {
    const { result, unmount } = renderHook(() => useRoomPlanner({ capacity: 50, lastRound }));
    return {
      result,
      unmount,
      call: (action, ...values) => act(async () => result.current[action](...values)),
      sizes: () => result.current.rooms.map(({ members }) => members.length),
    };
  }

  test('someone admitted after the preview joins its smallest room, and moves nobody', async () => {
    joinClass({ people: [ME, ...students(1, 5)] });
    const { call, result, sizes } = plan();
    const before = result.current.rooms.map(({ members }) => members.map(({ userId }) => userId));
    expect(sizes()).toEqual([3, 2]);
    arrive(student(6));
    await call('open');
    const sent = send.mock.calls[0][1].rooms.map(({ memberIds }) => memberIds.sort());
    expect(sent).toEqual([before[0], [...before[1], student(6).userId]]);
  });

  test('work by hand outlasts a mistyped count, another method and closing the panel', async () => {
    joinClass({ people: students(1, 12) });
    const { call, result, unmount } = plan();
    await call('chooseMethod', 'manual');
    await call('select', [student(1).userId, student(2).userId]);
    await call('moveSelected', 2);
    await call('typeCount', '51');
    expect(result.current.count.error).toBe('Rooms must be a whole number from 2 to 50.');
    for (const text of ['2', '', ' 4 ']) await call('typeCount', text);
    for (const method of ['random', 'manual']) await call('chooseMethod', method);
    unmount();
    expect(plan().sizes()).toEqual([0, 0, 2, 0]);
  });

  test('the last round comes back with its names, and with places for its absentees', async () => {
    joinClass({ people: students(1, 2) });
    const [present, newcomer, absent] = students(1, 3).map(({ userId }) => userId);
    const cells = { name: 'Cells', memberIds: [present] };
    const { call } = plan([cells, { name: 'Genes', memberIds: [absent] }]);
    await call('chooseMethod', 'repeat');
    await call('open');
    expect(send.mock.calls[0][1].rooms).toEqual([
      cells,
      { name: 'Genes', memberIds: [absent, newcomer] },
    ]);
  });
});
