import { noteServerTime, serverNow } from '@/services/serverClock';
import { HOUR } from '#rules/limits.js';

test("a wrong device clock is corrected, and a slow reply does not spoil the correction", () => {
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
