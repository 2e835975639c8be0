import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { App } from '@/app/App';
import { queryClient } from '@/services/queries';
import { useAccount } from '@/stores/account';
import { press, settle } from '@/testing/renderClassroom';
import { refusal, standInServer } from '@/testing/standInServer';

jest.useFakeTimers();
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-linking', () => ({ getInitialURL: async () => null, addEventListener: jest.fn() }));
jest.mock('@/app/ClassroomScreen', () => {
  const { Text } = jest.requireActual('react-native');
  return { ClassroomScreen: ({ route }) => <Text>Class {route.params.sessionId}</Text> };
});

const SCHOOL = 'https://class.school.example';
const [FIRST, SECOND] = ['1', '2'].map((digit) => `00000000-0000-4000-8000-${digit.repeat(12)}`);
const ADA = {
  id: FIRST,
  email: 'ada@school.example',
  displayName: 'Ada',
  named: true,
  verified: true,
};
const COURSE = {
  id: SECOND,
  title: 'Biology 101',
  role: 'instructor',
  archived: false,
  memberCount: 1,
};
const SESSIONS = `/courses/${COURSE.id}/sessions`;
const SIGNED_IN = { token: 'ada', user: ADA };

const [[, tellOfLink]] = Linking.addEventListener.mock.calls;
const openLink = (url) => settle(() => tellOfLink({ url }));
const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
const shown = (text) => screen.findByText(text, {}, { timeout: 20_000 });

async function launch(account, handlers) {
  const server = standInServer({
    [`GET ${SCHOOL}/health`]: () => ({ status: 'ok' }),
    'POST /auth/verify': () => SIGNED_IN,
    'GET /me': () => ADA,
    'GET /courses': () => [COURSE],
    [`GET /courses/${COURSE.id}`]: () => COURSE,
    ...handlers,
  });
  await useAccount.persist.rehydrate();
  useAccount.setState({ token: null, user: null, server: SCHOOL, ...account });
  render(<App />);
  await settle();
  return server;
}

async function signIn() {
  await type('E-mail address', ' Ada@School.Example');
  await press('Send code');
  await type('6-digit code', '123 456');
  await press('Verify');
}

afterEach(() => queryClient.clear());

test('a pasted class link names the school, and leads through sign-in to its class', async () => {
  const server = await launch({ server: null });
  await type("School's address", 'elsewhere.example');
  await press('Connect');
  await shown(/No Virtual Classroom answered at https:\/\/elsewhere.example/);

  await type("School's address", `Join Biology on Virtual Classroom: ${SCHOOL}/app/class/${FIRST}`);
  await press('Connect');
  await signIn();
  await shown(`Class ${FIRST}`);
  expect(server.received('POST /auth/verify')).toEqual([{ email: ADA.email, code: '123456' }]);
});

test("a link waits for sign-in, a later one opens at once, and another site's does not", async () => {
  await launch();
  await openLink(`${SCHOOL}/app/class/${FIRST}`);
  await signIn();
  await shown(`Class ${FIRST}`);

  await openLink(`${SCHOOL}.elsewhere.example/app/class/${SECOND}`);
  expect(screen.queryByText(`Class ${SECOND}`)).toBeNull();
  await openLink(`virtualclassroom://app/class/${SECOND}`);
  await shown(`Class ${SECOND}`);
});

test('someone who is refused a further code can still enter one that was sent', async () => {
  await launch({}, { 'POST /auth/code': () => refusal(429, 'codes_sent', 'Use the newest one.') });
  await signIn();
  await shown('Biology 101');
});

test('passkeys are not offered without their native module', async () => {
  await launch();
  await shown('Send code');
  expect(screen.queryByText('Use a passkey')).toBeNull();
});

test.each([
  ['no network', () => Promise.reject({})],
  ["a proxy's own 401", () => Promise.reject({ status: 401 })],
  ["a captive portal's page", () => '<h1>Welcome to the Wi-Fi</h1>'],
])('%s shows the retry banner and signs nobody out', async (_, answer) => {
  const server = await launch(SIGNED_IN, { 'GET /me': answer, 'GET /courses': answer });
  await shown(/Cannot reach the server/);
  server.handlers['GET /courses'] = () => [COURSE];
  await press('Retry');
  await shown('Biology 101');
});

test("a class is scheduled with the phone's picker, retried as the same class, and shared", async () => {
  const startsAt = new Date('2099-03-02T09:30Z');
  const classLink = `${SCHOOL}/app/class/${FIRST}`;
  const sessions = [];
  const server = await launch(SIGNED_IN, {
    [`GET ${SESSIONS}`]: () => [...sessions],
    // The first request arrives, and its answer is lost.
    [`POST ${SESSIONS}`](details) {
      if (sessions.length > 0) return sessions[0];
      sessions.push({ ...details, id: FIRST, state: 'scheduled', classLink });
      return Promise.reject({});
    },
  });
  fireEvent.press(await shown('Biology 101'));
  await shown('No classes yet');
  await press('Schedule');

  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, startsAt));
  const gesture = Platform.OS === 'ios' ? 'valueChange' : 'press';
  await settle(() => fireEvent(screen.getByLabelText('Starts'), gesture, {}, startsAt));
  await press('Schedule class');
  await press('Retry');

  const [first, second] = server.received(`POST ${SESSIONS}`);
  expect(first).toMatchObject({ clientId: expect.any(String), startsAt: startsAt.toISOString() });
  expect(second).toEqual(first);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shown('Scheduled');
  await press('Share class link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(classLink) });
});
