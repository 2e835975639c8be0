import { fireEvent, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';

import { MeetingLayer } from '@/components/conference/MeetingLayer';
import * as tileFaces from '@/components/stage/TileFace';
import { SESSIONS } from '@/config/endpoints/sessions';
import * as videoRecovery from '@/services/videoRecovery';
import { press, renderClassroom, settle, signInAs } from '@/testing/renderClassroom';
import {
  messageFrom,
  personIn,
  SESSION,
  SNAPSHOT_ROUTE,
  snapshotFor,
  TEACHER,
} from '@/testing/snapshots';
import { refusal } from '@/testing/standInServer';
import { toApp, toPage } from '#rules/bridge.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { VIDEO_EVENTS } from '#rules/media.js';

jest.useFakeTimers();
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const student = personIn(1);
const button = (name) => screen.getByRole('button', { name });
const tilesIn = (place) =>
  within(screen.getByLabelText(place))
    .getAllByLabelText(/, (muted|microphone on)/)
    .map((tile) => tile.props['aria-label'] ?? tile.props.accessibilityLabel);

const UPRIGHT = { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } };
const SIDEWAYS = { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } };

function holdPhone({ insets, ...size }) {
  useSafeAreaInsets.mockReturnValue(insets);
  Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } });
}

beforeEach(() => {
  notificationAsync.mockClear();
  holdPhone(UPRIGHT);
});

test("in a class of 1,000, one person's change redraws one tile", async () => {
  const drawn = jest.spyOn(tileFaces, 'TileFace');
  const assistant = personIn(1001, { name: 'Tomas Weber', role: 'ta' });
  const crowd = Array.from({ length: 1000 }, (_, index) => personIn(index + 1));
  const { server } = await renderClassroom(snapshotFor(TEACHER, { others: [...crowd, assistant] }));
  const change = (person) =>
    settle(() => server.emit(CLASS_EVENTS.presenceChanged, { people: [person] }));

  drawn.mockClear();
  await change(personIn(900, { handRaisedAt: '2027-01-06T09:01:00Z' }));
  await change(personIn(2, { handRaisedAt: '2027-01-06T09:02:00Z' }));
  expect(drawn.mock.calls.map(([props]) => props.name)).toEqual(['Student 2']);
  expect(tilesIn('Students')[1]).toBe('Student 2, Student, muted, hand raised, number 2');
  expect(button('People, 2')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await press('Previous page');
  expect(tilesIn('Students').at(-1)).toMatch(/^Student 1000,/);
  expect(tilesIn('Podium')).toEqual(['Ines Okafor (you), Instructor, muted']);
  expect(tilesIn('Front of class')).toEqual(['Tomas Weber, TA, muted']);
});

test('the meeting page gets a ticket, and only the tiles in view, as the podium changes hands', async () => {
  const colleague = personIn(301, { name: 'Noor Rahman', role: 'instructor' });
  const crowd = Array.from({ length: 299 }, (_, index) => personIn(index + 2));
  const { server } = await renderClassroom(
    snapshotFor(student, { others: [...crowd, colleague] }),
    {
      [VIDEO_EVENTS.ticket]: () => ({ ticket: 'once' }),
    },
  );
  const lastTold = (type) =>
    WebView.postMessage.mock.calls
      .map(([text]) => toPage.read(text))
      .findLast((message) => message.type === type);
  const page = screen.getByTestId('web-view', { includeHiddenElements: true });
  const nativeEvent = { url: page.props.source.uri, data: toApp.write('ready') };
  await settle(() => page.props.onMessage({ nativeEvent }));
  expect(lastTold('connect')).toMatchObject({ sessionId: SESSION.id, ticket: 'once' });
  const [podium, strip, ...grid] = lastTold('layout').tiles;
  expect([podium.userId, strip.userId]).toEqual([TEACHER.userId, colleague.userId]);
  expect(grid).toHaveLength(tilesIn('Students').length);

  await settle(() =>
    server.emit(CLASS_EVENTS.sessionChanged, { ...SESSION, podiumUserId: colleague.userId }),
  );
  expect(lastTold('layout').tiles).toEqual([
    { ...podium, userId: colleague.userId },
    { ...strip, userId: TEACHER.userId },
    ...grid,
  ]);
  await press('Camera');
  expect(lastTold('capture').sources).toEqual(['camera']);
  expect(useKeepAwake).toHaveBeenCalled();
});

test('someone who speaks from another page is named, and a tap turns to them', async () => {
  const others = Array.from({ length: 60 }, (_, index) => personIn(index + 2, { micOn: true }));
  const { server } = await renderClassroom(snapshotFor(student, { others }));
  const talk = [2, 50].map((seat) => ({ userId: personIn(seat).userId, speaking: true }));
  await settle(() => server.emit(VIDEO_EVENTS.talk, talk));
  await press('Show Student 50, who is speaking');
  expect(screen.getByLabelText('Student 50, Student, speaking')).toBeOnTheScreen();
});

test('a shared screen can be enlarged, and the next one starts at its usual size', async () => {
  const { server } = await renderClassroom(snapshotFor(student));
  const share = (screenOn) =>
    settle(() => server.emit(CLASS_EVENTS.presenceChanged, { people: [{ ...TEACHER, screenOn }] }));
  await share(true);
  await press('Enlarge the shared screen');
  expect(screen.queryByLabelText('Students')).toBeNull();
  await share(false);
  await share(true);
  expect(tilesIn('Students')).toHaveLength(1);
});

test('End class asks first', async () => {
  const { server } = await renderClassroom(snapshotFor(TEACHER));
  await press('More');
  await press('End class');
  const ends = () => server.received(`POST ${SESSIONS.end(SESSION.id)}`);
  expect(ends()).toEqual([]);
  await press('End class');
  expect(ends()).toHaveLength(1);
});

test("the video stays mounted from the lobby, through a guest's verifying, to the end", async () => {
  const mounts = jest.spyOn(videoRecovery, 'beginVisit');
  const guest = personIn(5, { role: undefined, guest: true });
  const { server } = await renderClassroom({
    session: SESSION,
    me: { ...guest, status: 'waiting' },
  });
  expect(screen.getByText('Waiting to be let in')).toBeOnTheScreen();

  server.handlers[SNAPSHOT_ROUTE] = () => snapshotFor(guest);
  await settle(() => server.emit(CLASS_EVENTS.seatChanged, snapshotFor(guest).me));
  const controls = ['Microphone', 'Camera', 'Raise hand', 'Chat'];
  for (const name of controls) expect(button(name)).toBeDisabled();

  server.handlers[SNAPSHOT_ROUTE] = () => snapshotFor(student);
  await settle(() => signInAs(student));
  for (const name of controls) expect(button(name)).toBeEnabled();

  const ended = snapshotFor(student, { session: { state: 'ended' } });
  server.handlers[SNAPSHOT_ROUTE] = () => ended;
  await settle(() => server.emit(CLASS_EVENTS.sessionChanged, ended.session));
  expect(screen.getByText('The class has ended')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(MeetingLayer).props.tiles).toEqual([]);
  expect(mounts).toHaveBeenCalledTimes(1);
});

test('a message that fails stays with Retry, and is sent again as the same message', async () => {
  const { server } = await renderClassroom(snapshotFor(student), {
    [CLASS_EVENTS.chat]: () => refusal(429, 'rate_limited', 'Too fast.'),
  });
  await settle(() => server.emit(CLASS_EVENTS.chat, messageFrom(TEACHER, 1)));
  await press('Chat, 1');
  fireEvent.changeText(screen.getByLabelText('Message'), ' Is it on the quiz? ');
  await press('Close panel');
  await press('Chat');
  await press('Send');
  expect(screen.getByText('Not sent. Too fast.')).toBeOnTheScreen();

  server.handlers[CLASS_EVENTS.chat] = (sent) => {
    server.emit(CLASS_EVENTS.chat, messageFrom(student, 2, sent));
    return messageFrom(student, 2, sent);
  };
  await press('Retry');
  const [first, second] = server.received(CLASS_EVENTS.chat);
  expect(second).toEqual({ ...first, body: 'Is it on the quiz?' });
  expect(screen.getAllByText('Is it on the quiz?')).toHaveLength(1);
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('the controls keep clear of the home bar, and of the notch when the phone is turned', async () => {
  await renderClassroom(snapshotFor(student));
  expect(screen.getByLabelText('Class controls')).toHaveStyle({ paddingBottom: 34 });
  await settle(() => holdPhone(SIDEWAYS));
  expect(screen.getByLabelText('Class controls')).toHaveStyle({ paddingRight: 47 });
});

test('the control bar gives its room to the keyboard, and sideways so does the header', async () => {
  await renderClassroom(snapshotFor(student));
  await press('Chat');
  const keyboard = { endCoordinates: { screenY: 500, height: 344 } };
  await settle(() => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByLabelText('Class controls')).toBeNull();
  expect(button('Leave')).toBeOnTheScreen();
  await settle(() => holdPhone(SIDEWAYS));
  expect(screen.queryByText('Leave')).toBeNull();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  await settle(() => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByLabelText('Class controls')).toBeOnTheScreen();
});

test('going back closes the panel, and then asks before leaving', async () => {
  const { server, navigation } = await renderClassroom(snapshotFor(student));
  await press('People');
  await settle(navigation.goBack);
  expect(screen.queryByLabelText('Close panel')).toBeNull();
  await settle(navigation.goBack);
  await press('Stay');
  expect(server.received(CLASS_EVENTS.leave)).toEqual([]);

  await settle(navigation.goBack);
  await press('Leave class');
  expect(navigation.getCurrentRoute().name).toBe('Course');
  expect(server.received(CLASS_EVENTS.leave)).toHaveLength(1);
});

test.each([
  [{ podiumUserId: null }, 'The podium is empty'],
  [{}, 'The instructor is reconnecting…'],
  [{ podiumInBreakout: true }, 'The instructor is in a breakout room'],
])('a podium without its holder says why: %j', async (session, words) => {
  await renderClassroom(snapshotFor(student, { session, people: [student] }));
  expect(within(screen.getByLabelText('Podium')).getByText(words)).toBeOnTheScreen();
});
