import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Modal, Platform } from 'react-native';

import { App } from '@/app/App';
import { CLASS_PANELS } from '@/config/classFeatures';
import { useAccount } from '@/stores/account';
import { openPanel, standingIn, useClassroom } from '@/stores/classroom';
import { ADA, busyCourseFor } from '@/testing/busyCourse';
import { phoneFaults } from '@/testing/phoneFaults';
import { SESSION, SNAPSHOT_ROUTE, TEACHER } from '@/testing/snapshots';
import { standInServer } from '@/testing/standInServer';
import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { can } from '#rules/permissions.js';

jest.useFakeTimers({ now: Date.parse(SESSION.startsAt) });
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ getInitialURL: async () => null, addEventListener() {} }));

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const MEASURED = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } };
const complaints = ['warn', 'error'].map((level) => jest.spyOn(console, level));

const pause = () => act(() => jest.advanceTimersByTimeAsync(20));
const wantsLayout = ({ type, props }) => type === 'View' && props.onLayout;

/** Does `action`, and checks that what follows has `text` and nothing that a phone would fault. */
async function see(text, action) {
  action();
  await pause();
  await pause();
  await act(async () => {
    screen.UNSAFE_root.findAll(wantsLayout).forEach((view) => view.props.onLayout(MEASURED));
  });
  await pause();
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(screen.getAllByText(text)).not.toEqual([]);
  expect(phoneFaults(screen.toJSON())).toEqual([]);
}

const control = (name) =>
  screen.queryAllByLabelText(name).find(({ props }) => props.accessible) ??
  screen.getAllByText(name)[0];

/** Each step is the control to press, and some text that then shows. */
async function walk(...steps) {
  for (const [name, text] of steps) await see(text, () => fireEvent.press(control(name)));
}

const CLOSE_SHEET = ['Close', /Biology 101/];

async function launchAs(person, text, account) {
  const { user, handlers } = busyCourseFor(person);
  const server = standInServer(handlers);
  Dimensions.set({ window: PHONE });
  await useAccount.persist.rehydrate();
  useAccount.setState({
    server: 'https://class.school.example',
    token: user.id,
    user: { ...user, ...account },
  });
  await see(text, () => render(<App />));
  return server;
}

const IN_PANELS = {
  people: /Ada Lindqvist/,
  lobby: /Cy Visitor/,
  chat: /Which page\?/,
  activities: /Cells/,
  breakouts: /Room 2/,
  help: /Ada Lindqvist/,
  notes: /worksheet.pdf/,
  pushes: /worksheet.pdf/,
  devices: /Microphone/,
};

async function openEachPanel() {
  const standing = standingIn(useClassroom.getState());
  for (const { key, capability, Component } of CLASS_PANELS) {
    if (!can(capability, standing)) continue;
    await see(IN_PANELS[key], () => act(() => openPanel(key)));
    expect(within(screen.UNSAFE_getByType(Component)).getAllByText(IN_PANELS[key])).not.toEqual([]);
  }
}

beforeEach(() => complaints.forEach((spy) => spy.mockClear()));

test("an instructor's courses, sessions and records", async () => {
  await launchAs(TEACHER, 'YCHCNA');
  await walk(
    ['Your account', 'Passkeys'],
    CLOSE_SHEET,
    ['Create course', 'Term'],
    CLOSE_SHEET,
    ['Join with a code', 'Join a course'],
    CLOSE_SHEET,
    ['Open a class link', 'Visit a class'],
    CLOSE_SHEET,
    ['Biology 101', 'Ended'],
    ['Schedule', /Time zone/],
    [/school's meeting platform/, 'Backup link'],
    CLOSE_SHEET,
    ['Discard', 'Ended'],
    ['Attendance', /Participation 12/],
    ['Back', 'Ended'],
    ['Class notes', 'Which page?'],
    ['Back', 'Ended'],
    ['Gradebook', 'Not yet graded'],
  );
});

test("an instructor's editor and grading", async () => {
  await launchAs(TEACHER, 'YCHCNA');
  await walk(
    ['Biology 101', 'Ended'],
    ['Activities', 'Tissues'],
    ['Edit', 'Why do cells divide?'],
    ['Back', 'Tissues'],
    ['Grade', 'Needs grading'],
    ['Ada Lindqvist', 'cell.png'],
  );
});

test('the roster, where a question follows a sheet without a second Modal on iOS', async () => {
  const server = await launchAs(TEACHER, 'YCHCNA');
  await walk(
    ['Biology 101', 'Ended'],
    ['Roster', 'tomas@school.example'],
    ['Invite', 'Send invitation'],
    CLOSE_SHEET,
    ['Course settings', 'TAs can grade'],
    CLOSE_SHEET,
    ['Manage Ada Lindqvist', 'Save role'],
    ['Remove from course', 'Remove Ada Lindqvist?'],
  );
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await walk(['Remove', 'Ben Osei']);
  expect(server.received(`DELETE /courses/${SESSION.courseId}/members/${ADA.userId}`)).toHaveLength(
    1,
  );
});

test("an instructor's class, with each panel and its sheets", async () => {
  const server = await launchAs(TEACHER, 'YCHCNA');
  await walk(['Join class', 'Leave']);
  await openEachPanel();

  await see('Lock camera', () => act(() => openPanel('people', { userId: ADA.userId })));
  await see('Receipts by person', () => act(() => openPanel('pushes')));
  await walk(
    ['Receipts by person', /^Room 1: Delivered/],
    ['New broadcast', /Attach a file/],
    ['Activity', 'Tissues'],
  );
  await see('Room 2', () => act(() => openPanel('breakouts')));
  await walk(
    ['Timer', 'Remove timer'],
    CLOSE_SHEET,
    [/^People in Room 1/, /Talked 0:40/],
    ['Read the room’s chat', 'Which page?'],
    CLOSE_SHEET,
    ['Overview', 'Cards'],
  );

  await act(async () => server.emit(BREAKOUT_EVENTS.update, { round: null, rooms: [] }));
  await see('Shuffle', () => act(() => openPanel('breakouts')));
  await walk(['Rename Room 1', 'Room name']);
});

test("a student's course", async () => {
  await launchAs(ADA, 'Biology 101');
  await walk(
    ['Biology 101', 'Ended'],
    ['Gradebook', 'Your grades'],
    ['Activities', 'In progress'],
    ['Open', 'cell.png'],
  );
});

test("a student's class, from the door through each panel to its end", async () => {
  const server = await launchAs(ADA, 'Biology 101');
  const inside = { ...server.handlers, [CLASS_EVENTS.join]: undefined };
  server.handlers[CLASS_EVENTS.join] = () => ({ atDoor: true });
  server.handlers[SNAPSHOT_ROUTE] = () => ({ session: SESSION, me: null, role: 'student' });
  await walk(['Join class', 'Enter class']);
  Object.assign(server.handlers, inside);
  await walk(['Enter class', 'Leave']);
  await openEachPanel();
  await walk(['Open Cells', 'Draw a cell.'], [/^More/, 'Devices']);

  const session = { ...SESSION, state: 'ended' };
  server.handlers[SNAPSHOT_ROUTE] = () => ({ ...inside[SNAPSHOT_ROUTE](), session });
  await see('The class has ended', () =>
    act(() => server.emit(CLASS_EVENTS.sessionChanged, session)),
  );
});

test('the steps of signing in, and of verifying as a guest', async () => {
  const server = await launchAs(ADA, 'Your name', { named: false });
  const user = { ...useAccount.getState().user, named: true, verified: false };
  server.handlers['GET /me'] = () => user;
  await walk(['Use another account', 'Send code'], ['Continue as a guest', 'Sign in instead']);
  await see('Verify now', () => act(() => void useAccount.setState({ token: 'guest', user })));
  await walk(['Verify now', 'Send code'], ['Send code', '6-digit code']);
});
