import AsyncStorage from '@react-native-async-storage/async-storage';

import { noteServerTime, serverNow } from '@/services/serverClock';
import { HOUR } from '#rules/limits.js';

test('a wrong device clock is corrected, and a slow reply does not spoil the correction', () => {
  jest.useFakeTimers({ now: 10 * HOUR });
  const answerAfter = (ms) => {
    const sentAt = Date.now();
    jest.advanceTimersByTime(ms);
    noteServerTime(sentAt - HOUR + 10, sentAt);
  };
  answerAfter(20);
  answerAfter(9000);
  expect(Math.abs(serverNow() - (Date.now() - HOUR))).toBeLessThanOrEqual(10);
});

test('the correction is back after a restart, before the server has been heard from', async () => {
  jest.useFakeTimers({ now: 10 * HOUR });
  noteServerTime(7 * HOUR, Date.now());

  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  const restarted = jest.requireActual('@/services/serverClock');
  await restarted.clockRestored;
  expect(restarted.serverNow()).toBe(7 * HOUR);
});
