import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { Runner } from '@/components/activities/Runner';
import { useSubmissionQueue } from '@/hooks/useSubmissionQueue';
import { useQuestion } from '@/services/feedback';
import { queryClient } from '@/services/queries';
import { forgetSignIn, rememberSignIn } from '@/stores/account';
import { useAnswerSheets } from '@/stores/answerSheets';
import { standInForQuiz } from '@/testing/activityServer';
import { MINUTE, SECOND } from '#rules/limits.js';

jest.mock('expo-document-picker');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

let server;

function App({ withRunner }) {
  useSubmissionQueue();
  return withRunner ? <Runner activityId="quiz" /> : null;
}

const pass = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));
const sent = (route) => server.requests.filter((request) => request.route === route);
const storedSheets = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('answers:'));

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

/** Starts the app with nothing but what the device has stored. */
async function launchApp({ as = 'ada', withRunner = true } = {}) {
  queryClient.clear();
  useAnswerSheets.setState(useAnswerSheets.getInitialState());
  rememberSignIn({ token: as, user: { id: as } });
  render(
    <QueryClientProvider client={queryClient}>
      <App withRunner={withRunner} />
    </QueryClientProvider>,
  );
  await pass();
}

async function restart(options) {
  screen.unmount();
  await launchApp(options);
}

async function attachFile() {
  const picked = new File(Paths.cache, 'picked.png');
  picked.write('drawing');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'cell.png', size: 7, uri: picked.uri }] });
  await press('button', 'Attach a file');
  picked.delete();
}

/** Submits whatever is unanswered, and gives the time of the tap by the server's clock. */
async function submit() {
  await press('button', 'Submit');
  const tappedAt = new Date(server.now()).toJSON();
  await act(async () => useQuestion.getState().question.answer(true));
  await pass();
  return tappedAt;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  Paths.document.list().forEach((file) => file.delete());
  server = standInForQuiz();
  await launchApp();
  await press('button', 'Start');
  server.online = false;
  await press('radio', 'Membrane');
});

test('answers autosave once the server is in reach, without disturbing what is being typed', async () => {
  fireEvent.changeText(screen.getByLabelText('Answer to question 2'), 'To grow ');
  await pass(3 * SECOND);
  await restart();
  expect(screen.getByRole('radio', { name: 'Membrane' })).toBeChecked();
  expect(screen.getByRole('timer')).toHaveTextContent('9:56');
  expect(screen.getByText('Saved on this device')).toBeOnTheScreen();

  server.online = true;
  await pass(25 * SECOND);
  expect(sent('patch attempt')).toMatchObject([
    { body: { answers: { pick: 1, text: 'To grow ' } } },
  ]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answer to question 2')).toHaveProp('value', 'To grow ');
});

test('an offline submit with a file survives a restart, and goes once with no runner open', async () => {
  await attachFile();
  const submittedAt = await submit();
  await restart();
  expect(screen.getByText('Your submit is queued')).toBeOnTheScreen();

  await restart({ withRunner: false });
  await pass(20 * MINUTE);
  server.online = true;
  await pass(5 * MINUTE);
  await restart({ withRunner: false });
  expect(server.requests.filter(({ route }) => route !== 'get quiz')).toMatchObject([
    { route: 'post attempt' },
    { route: 'post uploads' },
    {
      route: 'post submissions',
      body: { submittedAt, answers: { pick: 1, file: { fileUrl: '/uploads/1' } } },
    },
  ]);
  expect([await storedSheets(), Paths.document.list()]).toEqual([[], []]);
});

test('when the reply is lost, the very same submit is sent again and the file is not', async () => {
  await attachFile();
  Object.assign(server, { online: true, faults: { 'post submissions': 'no reply' } });
  await submit();
  server.faults = {};
  await restart();

  const [first, ...later] = sent('post submissions');
  expect(later).toEqual([first]);
  expect(sent('post uploads')).toHaveLength(1);
  expect(screen.getByText('Your answers are in')).toBeOnTheScreen();
});

test('another account on the device neither sees nor sends queued answers', async () => {
  await submit();
  server.online = true;
  await restart({ as: 'bo' });
  await press('button', 'Start');
  await pass(25 * SECOND);
  expect(screen.getByRole('radio', { name: 'Membrane' })).not.toBeChecked();
  expect(sent('post submissions')).toEqual([]);

  await restart({ as: 'ada' });
  expect(sent('post submissions')).toMatchObject([
    { token: 'ada', body: { answers: { pick: 1 } } },
  ]);
});

test('signing out leaves answers on the device only while the server lacks them', async () => {
  async function signOut() {
    screen.unmount();
    forgetSignIn();
    await pass();
  }
  await signOut();
  expect(await storedSheets()).toEqual(['answers:ada:quiz']);

  server.online = true;
  await launchApp();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await signOut();
  expect(await storedSheets()).toEqual([]);
});

test('when time runs out offline, the answers are submitted as of their last change', async () => {
  const answeredBy = server.now();
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  await pass(SECOND);
  expect(screen.getByText('Submit now')).toBeOnTheScreen();
  await pass(30 * SECOND);
  expect(screen.getByRole('radio', { name: 'Nucleus' })).toBeDisabled();

  const faults = { 'patch attempt': { status: 409, code: 'conflict' } };
  Object.assign(server, { online: true, faults });
  await press('button', 'Try now');
  const [{ body }] = sent('post submissions');
  expect(body.answers).toEqual({ pick: 1 });
  expect(Date.parse(body.submittedAt)).toBeLessThanOrEqual(answeredBy);
});

test('a refused file reopens the attempt, and the other answers are saved', async () => {
  await attachFile();
  await submit();
  const faults = { 'post uploads': { status: 413, code: 'too_large', message: 'Too large.' } };
  Object.assign(server, { online: true, faults });
  await press('button', 'Try now');

  expect(sent('post submissions')).toEqual([]);
  expect(sent('patch attempt').at(-1).body.answers).toEqual({ pick: 1, file: null });
  expect(screen.getByRole('button', { name: 'Attach a file' })).toBeOnTheScreen();
});

test('a refused submit says why, is kept, and waits for the student to retry', async () => {
  const faults = { 'post submissions': { status: 403, code: 'removed', message: 'Removed.' } };
  Object.assign(server, { online: true, faults });
  const submittedAt = await submit();
  await pass(25 * SECOND);
  expect(screen.getByText('Removed.')).toBeOnTheScreen();
  expect([sent('post submissions').length, await storedSheets()]).toEqual([
    1,
    ['answers:ada:quiz'],
  ]);

  server.faults = {};
  await press('button', 'Retry');
  expect(sent('post submissions')[1].body).toEqual({ submittedAt, answers: { pick: 1 } });
});

test('a submit that the server finds fault with opens again, to be put right', async () => {
  const faults = { 'post submissions': { status: 400, code: 'invalid', message: 'Not that.' } };
  Object.assign(server, { online: true, faults });
  await submit();
  expect(screen.getByText('Not that.')).toBeOnTheScreen();

  server.faults = {};
  await press('radio', 'Nucleus');
  await submit();
  expect(sent('post submissions').at(-1).body.answers).toEqual({ pick: 0 });
  expect(screen.getByText('Your answers are in')).toBeOnTheScreen();
});

test('a submit leaves out saved answers, which a second device may have changed', async () => {
  server.online = true;
  await pass(25 * SECOND);
  fireEvent.changeText(screen.getByLabelText('Answer to question 2'), 'To grow');
  await submit();
  expect(sent('post submissions')[0].body.answers).toEqual({ text: 'To grow' });
  expect(screen.getByRole('radio', { name: 'Membrane' })).toBeChecked();
});

test('a device with no room says that the submit is not kept', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
  await submit();
  expect(screen.getByText(/no room to keep it/)).toBeOnTheScreen();
});
