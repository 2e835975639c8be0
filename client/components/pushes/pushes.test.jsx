import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PushComposer } from '@/components/pushes/PushComposer';
import { PushNotice } from '@/components/pushes/PushNotice';
import { RoomReceipt } from '@/components/pushes/RoomReceipt';
import { unreachable } from '@/services/failures';
import { send } from '@/services/socket';
import { forgetSignIn, rememberSignIn } from '@/stores/account';
import { useBreakouts } from '@/stores/breakouts';
import { useClassroom } from '@/stores/classroom';
import { pushesSlice } from '@/stores/pushes';
import { PUSH_EVENTS } from '#rules/pushes.js';

jest.mock('@/services/socket', () => ({
  ...jest.requireActual('@/services/socket'),
  send: jest.fn(),
}));
jest.mock('@/services/haptics');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const ROOMS = [1, 2, 3].map((number) => ({
  id: `00000000-0000-4000-8000-00000000000${number}`,
  name: `Room ${number}`,
}));
const PUSH = { id: 7, kind: 'message', body: 'Page 12', senderName: 'Ines' };

const hear = (name, payload) => act(() => pushesSlice.events[name](payload));
const sitAs = (userId, roomId) =>
  useClassroom.setState({ session: { id: 'class' }, me: { userId, roomId } });
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

function hearReceipts(rooms, receipt) {
  const push = { ...PUSH, senderId: 'ines', roomIds: ROOMS.map((room) => room.id) };
  const pushes = [{ ...push, rooms: rooms.map((room) => ({ ...room, total: 5, ...receipt })) }];
  hear(PUSH_EVENTS.receipts, { pushes });
}

beforeEach(() => {
  jest.clearAllMocks();
  send.mockResolvedValue({});
  pushesSlice.reset();
  useBreakouts.setState({ openRooms: ROOMS });
});

test('a push is announced once however it arrives, and acknowledged each time', () => {
  sitAs('ada');
  render(<PushNotice />);
  hear(PUSH_EVENTS.push, PUSH);
  act(() => pushesSlice.load({ pushes: [{ ...PUSH, delivered: false }] }));
  press('button', 'Dismiss broadcast');
  hear(PUSH_EVENTS.reminder, PUSH);

  expect(screen.queryByText('Ines: Page 12')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Ines: Page 12']]);
  const acknowledgement = [PUSH_EVENTS.acknowledge, { sessionId: 'class', pushIds: [7] }];
  expect(send.mock.calls).toEqual(Array(3).fill(acknowledgement));
});

test('a TA is told what a colleague sends to the room that they are in', () => {
  sitAs('tam', ROOMS[0].id);
  render(<PushNotice />);
  hearReceipts(ROOMS, { delivered: 5, missing: [] });
  expect(screen.getByText('Ines: Page 12')).toBeOnTheScreen();
});

test("one room's receipt redraws no other room's", () => {
  sitAs('ines');
  const onRender = jest.fn();
  const cards = ROOMS.map(({ id, name }) => (
    <Profiler key={id} id={name} onRender={onRender}>
      <RoomReceipt roomId={id} />
    </Profiler>
  ));
  render(<>{cards}</>);
  hearReceipts(ROOMS, { delivered: 4, missing: ['Ada'] });
  onRender.mockClear();
  hearReceipts([ROOMS[1]], { delivered: 5, missing: [] });

  expect(onRender.mock.calls.map(([name]) => name)).toEqual(['Room 2']);
  expect(screen.getAllByText('Delivered 4 of 5 · Missing: Ada')).toHaveLength(2);
  expect(screen.getByText('Delivered 5 of 5 · Page 12')).toBeOnTheScreen();
});

test('a failed send keeps its text and its id, and the next push gets a new id', async () => {
  sitAs('ines');
  const onClose = jest.fn();
  render(<PushComposer roomIds={[ROOMS[0].id]} onClose={onClose} />);
  press('checkbox', 'Room 3');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Page 12');
  send.mockRejectedValueOnce(unreachable());
  press('button', 'Send');
  await screen.findByText(/Nobody will get it twice/);
  press('button', 'Send');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  fireEvent.changeText(screen.getByLabelText('Message'), 'Page 12');
  press('button', 'Send');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(2));
  const [first, retry, next] = send.mock.calls.map(([, payload]) => payload);
  expect(first).toMatchObject({ body: 'Page 12', roomIds: [ROOMS[0].id, ROOMS[2].id] });
  expect(retry).toEqual(first);
  expect(next.clientId).not.toBe(first.clientId);
});

test('a draft outlives the composer, but is not shown to the next person on the device', () => {
  function openAs(userId) {
    sitAs(userId);
    render(<PushComposer onClose={() => {}} />);
    return screen.getByLabelText('Message');
  }
  fireEvent.changeText(openAs('ines'), 'Half a thought');
  screen.unmount();
  expect(openAs('ines')).toHaveDisplayValue('Half a thought');
  screen.unmount();
  expect(openAs('tam')).toHaveDisplayValue('');
});

test('signing out takes a draft off the device', async () => {
  const stored = () => AsyncStorage.getItem('push-draft');
  rememberSignIn({ token: 'ines', user: { id: 'ines' } });
  sitAs('ines');
  render(<PushComposer onClose={() => {}} />);
  fireEvent.changeText(screen.getByLabelText('Message'), 'The answer is B');
  expect(await stored()).toContain('The answer is B');

  await act(async () => void forgetSignIn());
  expect(await stored()).not.toContain('The answer is B');
});
