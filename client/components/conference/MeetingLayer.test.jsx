import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { useAccount } from '@/stores/account';
import { useDeviceChoice } from '@/stores/deviceChoice';
import { press, renderClassroom, settle } from '@/testing/renderClassroom';
import { personIn, SESSION, SNAPSHOT_ROUTE, snapshotFor } from '@/testing/snapshots';
import { toApp, toPage } from '#rules/bridge.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';
import { MEDIA_LIMITS, VIDEO_EVENTS } from '#rules/media.js';

jest.mock('expo-haptics');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const SERVER = 'https://class.school.example';
const PLATFORM = 'https://meet.school.example';
const UNAVAILABLE = 'Virtual Classroom video unavailable';
const MANAGED = { meetingRef: `${SERVER}/meeting/`, hasBackup: true, apart: false };
const LINKED = { ...MANAGED, meetingRef: `${PLATFORM}/biology` };
const student = personIn(1);

const mounted = () => screen.getByTestId('web-view', { includeHiddenElements: true });
const webView = () => mounted().props;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const flip = (name) => settle(() => fireEvent.press(screen.getByRole('switch', { name })));

/** Whether `task` has the page loaded afresh. */
async function reloads(task) {
  const before = mounted();
  await task();
  return mounted() !== before;
}

const pageSays = (type, fields, url = MANAGED.meetingRef) =>
  settle(() => webView().onMessage({ nativeEvent: { url, data: toApp.write(type, fields) } }));

const lastToPage = (type) =>
  WebView.postMessage.mock.calls
    .map(([text]) => toPage.read(text))
    .findLast((message) => message.type === type);

const returnToApp = () =>
  settle(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

async function enter(meeting, { me = student, session } = {}) {
  const { server } = await renderClassroom(snapshotFor(me, { meeting, session }), {
    [VIDEO_EVENTS.ticket]: () => ({ ticket: 'one use' }),
  });
  return server;
}

const enterLinked = (changes, me) =>
  enter({ ...LINKED, ...changes }, { me, session: { meetingKind: 'linked' } });

async function waitInLobby() {
  const me = { ...student, status: 'waiting' };
  const { server } = await renderClassroom({ session: SESSION, me, role: me.role });
  await pageSays('ready');
  return server;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  useAccount.setState({ server: SERVER });
  useDeviceChoice.setState({}, true);
});

describe('a managed meeting', () => {
  test('plays inline without a tap, and captures only for its own host', async () => {
    await enter(MANAGED);
    expect(webView()).toMatchObject({
      source: { uri: MANAGED.meetingRef },
      allowsInlineMediaPlayback: true,
      mediaPlaybackRequiresUserAction: false,
      mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
    });
  });

  test('goes to no other origin, and takes no message from one', async () => {
    await enter(MANAGED);
    const mayOpen = (url, isTopFrame) =>
      webView().onShouldStartLoadWithRequest({ url, isTopFrame });
    expect(mayOpen(MANAGED.meetingRef, true)).toBe(true);
    for (const url of [
      `${SERVER}.other.example/meeting/`,
      `${SERVER}@other.example/`,
      `${SERVER}:8443/meeting/`,
      SERVER.replace('https', 'http'),
      'intent://meeting',
    ]) {
      expect([url, mayOpen(url, true), mayOpen(url, false)]).toEqual([url, false, false]);
      await pageSays('ready', {}, url);
    }
    expect(WebView.postMessage).not.toHaveBeenCalled();

    await pageSays('ready');
    expect(lastToPage('connect')).toMatchObject({ sessionId: SESSION.id, ticket: 'one use' });
  });

  test.each([
    ['a load error', () => settle(webView().onError)],
    ['an HTTP error', () => settle(webView().onHttpError)],
    ['a crash on Android', () => settle(webView().onRenderProcessGone)],
    ['a crash on iOS', () => settle(webView().onContentProcessDidTerminate)],
    ['no handshake in time', () => wait(MEDIA_LIMITS.connectMs)],
  ])('after %s offers Retry, and opens the backup room when that fails too', async (_, fail) => {
    const server = await enter(MANAGED);
    await fail();
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(await reloads(() => press('Retry'))).toBe(true);
    expect(server.received(VIDEO_EVENTS.fallBack)).toEqual([]);

    await fail();
    expect(server.received(VIDEO_EVENTS.fallBack)).toMatchObject([{ apart: true }]);
  });

  test('falls back by itself within 15 s, while hands work, and offers the way back', async () => {
    const server = await enter(MANAGED);
    await settle(webView().onError);
    await press('Raise hand');
    expect(server.received(CLASS_EVENTS.raiseHand)).toHaveLength(1);
    await wait(15 * SECOND);
    expect(server.received(VIDEO_EVENTS.fallBack)).toMatchObject([{ apart: true }]);

    const move = () => server.emit(VIDEO_EVENTS.meetingChanged, { ...MANAGED, apart: true });
    expect(await reloads(() => settle(move))).toBe(true);
    await pageSays('ready');
    await pageSays('call', { state: 'live' });
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
    await press('Return to class');
    expect(server.received(VIDEO_EVENTS.fallBack).at(-1)).toMatchObject({ apart: false });
  });

  test('leads to the system settings when refused, and asks again on the return', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await waitInLobby();
    await flip('Microphone');
    await pageSays('capture', { source: 'mic', state: 'denied' });
    expect(screen.getByText(/microphone is blocked, so you are listen-only/)).toBeOnTheScreen();
    expect(lastToPage('capture').sources).toEqual([]);

    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    await returnToApp();
    expect(lastToPage('capture').sources).toEqual(['mic']);
    expect(lastToPage('resume').count).toBe(1);
  });

  test('connects on admission at once, and draws the class only when its people are known', async () => {
    const server = await waitInLobby();
    let answer;
    server.handlers[SNAPSHOT_ROUTE] = () => new Promise((resolve) => (answer = resolve));
    await settle(() => server.emit(CLASS_EVENTS.seatChanged, snapshotFor(student).me));
    expect(server.received(VIDEO_EVENTS.ticket)).toHaveLength(1);
    expect(screen.getByText('Joining the class…')).toBeOnTheScreen();

    await settle(() => answer(snapshotFor(student)));
    expect(screen.getByLabelText('Class controls')).toBeOnTheScreen();
  });

  test('lets go of the camera of someone turned away from the lobby', async () => {
    const server = await waitInLobby();
    await flip('Camera');
    expect(lastToPage('capture').sources).toEqual(['camera']);
    await settle(() => server.emit(CLASS_EVENTS.seatChanged, { ...student, status: 'denied' }));
    expect(lastToPage('capture').sources).toEqual([]);
  });

  test('uses the camera picked in an earlier class, for as long as it is plugged in', async () => {
    const [builtIn, usb] = ['Built-in', 'USB'].map((id) => ({ kind: 'camera', id, label: id }));
    await waitInLobby();
    await flip('Camera');
    await pageSays('devices', { devices: [builtIn, usb] });
    await settle(() => fireEvent.press(screen.getByRole('radio', { name: 'USB' })));
    screen.unmount();

    await waitInLobby();
    await pageSays('devices', { devices: [builtIn, usb] });
    expect(lastToPage('capture').chosen).toEqual({ camera: 'USB' });
    await pageSays('devices', { devices: [builtIn] });
    expect(lastToPage('capture').chosen).toEqual({});
  });
});

describe('a linked meeting', () => {
  test('gets its link and no token or bridge, and stays on its own origin', async () => {
    const server = await enterLinked();
    const { source, onMessage, onShouldStartLoadWithRequest: mayOpen, ...others } = webView();
    expect([source, onMessage]).toEqual([{ uri: LINKED.meetingRef }, undefined]);
    expect(Object.keys(others).join()).not.toMatch(/inject/i);
    expect(WebView.postMessage).not.toHaveBeenCalled();
    expect(server.received(VIDEO_EVENTS.ticket)).toEqual([]);
    expect(mayOpen({ url: `${PLATFORM}/join`, isTopFrame: true })).toBe(true);
    expect(mayOpen({ url: `${SERVER}/app/`, isTopFrame: true })).toBe(false);
  });

  test('may not capture for a guest, who is asked to verify if there is no link', async () => {
    const server = await enterLinked({}, personIn(5, { role: undefined, guest: true }));
    expect(webView().mediaCapturePermissionGrantType).toBe('deny');
    expect(screen.queryByRole('button', { name: 'Open in window' })).toBeNull();
    await settle(() => server.emit(VIDEO_EVENTS.meetingChanged, { ...LINKED, meetingRef: null }));
    expect(screen.getByRole('button', { name: 'Verify to join' })).toBeOnTheScreen();
  });

  test('opens the backup link after a failed retry, though Android reports a load first', async () => {
    const server = await enterLinked();
    async function fail() {
      await settle(webView().onLoad);
      await settle(webView().onError);
    }
    await fail();
    await press('Retry');
    await fail();
    expect(server.received(VIDEO_EVENTS.fallBack)).toMatchObject([{ apart: true }]);

    const spare = { ...LINKED, meetingRef: `${PLATFORM}/spare`, apart: true };
    await settle(() => server.emit(VIDEO_EVENTS.meetingChanged, spare));
    expect(webView().source).toEqual({ uri: spare.meetingRef });
    await settle(webView().onLoad);
    await wait(2 * SECOND);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  test('without a backup link, Retry stays', async () => {
    const server = await enterLinked({ hasBackup: false });
    for (let tries = 0; tries < 3; tries++) {
      await settle(webView().onHttpError);
      expect(await reloads(() => press('Retry'))).toBe(true);
    }
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(server.received(VIDEO_EVENTS.fallBack)).toEqual([]);
  });

  test('stays loaded through a reconnect, and while the keyboard leaves it no room', async () => {
    const server = await enterLinked();
    const first = mounted();
    for (const connected of [false, true]) await settle(() => server.setConnected(connected));
    expect(server.received(SNAPSHOT_ROUTE)).toHaveLength(2);
    for (const height of [20, 690]) {
      const nativeEvent = { layout: { width: 390, height } };
      await settle(() => fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent }));
    }
    expect(mounted() === first).toBe(true);
  });

  test('in its own window, offers the next room there and frames no second copy', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const server = await enterLinked();
    await press('Open in window');
    const group = { ...LINKED, meetingRef: `${PLATFORM}/group-1` };
    await settle(() => server.emit(VIDEO_EVENTS.meetingChanged, group));
    expect(screen.getByText(/Your room has changed/)).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();

    await press('Open in window');
    expect(openURL.mock.calls.flat()).toEqual([LINKED.meetingRef, group.meetingRef]);
    await press('Show it here');
    expect(webView().source).toEqual({ uri: group.meetingRef });
  });
});
