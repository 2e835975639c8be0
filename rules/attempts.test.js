import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  attemptDeadline,
  hasRunOut,
  isOpen,
  judgeSubmit,
  nextCheckTime,
  selfClosingTime,
} from './attempts.js';
import { MINUTE, SECOND } from './limits.js';

fc.configureGlobal({ seed: 7, numRuns: 500 });

const LAUNCH = Date.parse('2027-03-01T09:00:00Z');
const at = (minutes, ms = 0) => LAUNCH + minutes * MINUTE + ms;

const quiz = { state: 'launched', launchedAt: LAUNCH, timeLimitMin: 10, dueAt: null };
const attempt = { state: 'in_progress', startedAt: at(2), changedAt: at(3) };

const judge = (tappedAt, now, changes = {}) =>
  judgeSubmit(
    { ...quiz, ...changes.quiz },
    { ...attempt, ...changes },
    { tappedAt, now, ...changes },
  );

test('the deadline is the earliest of limit, due time and close, plus 30 seconds', () => {
  const deadline = (changes) => attemptDeadline({ ...quiz, ...changes }, attempt);
  assert.equal(deadline({ dueAt: at(20) }), at(12, 30 * SECOND));
  assert.equal(deadline({ dueAt: new Date(at(8)).toJSON() }), at(8, 30 * SECOND));
  assert.equal(deadline({ dueAt: at(8), closedAt: new Date(at(5)) }), at(5, 30 * SECOND));
  assert.equal(deadline({ timeLimitMin: null }), Infinity);
});

test('the last millisecond of grace is on time, and the next is late', () => {
  const last = at(12, 30 * SECOND);
  assert.deepEqual(judge(last, at(60)), { submittedAt: last, flag: null });
  assert.deepEqual(judge(last + 1, at(60)), { submittedAt: last + 1, flag: 'late' });
  assert.deepEqual([judge(null, last).flag, judge(null, last + 1).flag], [null, 'late']);
  assert.equal(hasRunOut(quiz, attempt, last), false);
  assert.equal(hasRunOut(quiz, attempt, last + 1), true);
});

test('a tap counts from the millisecond of the last change that the server saw', () => {
  assert.deepEqual(judge(at(3), at(60)), { submittedAt: at(3), flag: null });
  assert.deepEqual(judge(at(3, -1), at(60)), { submittedAt: at(60), flag: 'late' });
  assert.equal(judge(at(3, -1), at(4)).flag, 'outdated');
  assert.equal(judge(at(3, -1), at(4), { unchanged: true }).flag, null);
});

test('an on-time tap replaces only an automatic submit that staff have not touched', () => {
  const flagWith = (changes) => judge(at(5), at(60), { state: 'graded', ...changes }).flag;
  assert.equal(flagWith({ automatic: true }), null);
  assert.equal(flagWith({ automatic: false }), 'repeated');
  assert.equal(flagWith({ automatic: true, reviewed: true }), 'after_grading');
  assert.equal(flagWith({ automatic: true, quiz: { state: 'released' } }), 'after_grading');
});

test('an activity closes by itself when due, or in class when its timer and attempts are over', () => {
  const [due, inClass] = [{ dueAt: at(8) }, { sessionId: 'a' }].map((each) => ({
    ...quiz,
    ...each,
  }));
  assert.deepEqual([isOpen(due, at(8, -1)), isOpen(due, at(8))], [true, false]);
  assert.equal(selfClosingTime(due, [attempt], at(8, -1)), null);
  assert.equal(selfClosingTime(due, [attempt], at(9)), at(8));
  assert.equal(selfClosingTime(quiz, [], at(600)), null);
  assert.equal(selfClosingTime(inClass, [], at(10, -1)), null);
  assert.equal(selfClosingTime(inClass, [], at(10)), at(10));
  assert.equal(selfClosingTime(inClass, [attempt], at(11)), null);
});

const moment = fc.integer({ min: LAUNCH, max: at(40) });
const activities = fc.record({
  state: fc.constant('launched'),
  launchedAt: fc.constant(LAUNCH),
  timeLimitMin: fc.option(fc.integer({ min: 1, max: 20 })),
  dueAt: fc.option(moment),
  sessionId: fc.option(fc.constant('a')),
});
const inSequence = (count) =>
  fc
    .array(moment, { minLength: count, maxLength: count })
    .map((list) => list.toSorted((a, b) => a - b));

test('a true tap time is judged the same however long it takes to arrive', () => {
  fc.assert(
    fc.property(activities, inSequence(4), (activity, [startedAt, changedAt, tappedAt, now]) => {
      const own = { ...attempt, startedAt, changedAt };
      const limit = activity.timeLimitMin && startedAt + activity.timeLimitMin * MINUTE;
      const late = [limit, activity.dueAt].some((end) => end && tappedAt > end + 30 * SECOND);
      assert.deepEqual(judgeSubmit(activity, own, { tappedAt, now }), {
        submittedAt: tappedAt,
        flag: late ? 'late' : null,
      });
    }),
  );
});

test('whatever tap time is claimed, the stored one lies between the last change and arrival', () => {
  const anyTime = fc.integer({ min: at(-60), max: at(100) });
  fc.assert(
    fc.property(activities, inSequence(3), anyTime, (activity, times, tappedAt) => {
      const [startedAt, changedAt, now] = times;
      const own = { ...attempt, startedAt, changedAt };
      const { submittedAt, flag } = judgeSubmit(activity, own, { tappedAt, now });
      assert.ok(changedAt <= submittedAt && submittedAt <= now);
      assert.ok(flag || submittedAt <= attemptDeadline(activity, own));
    }),
  );
});

test('nothing runs out before the next check, not even an attempt that starts meanwhile', () => {
  fc.assert(
    fc.property(activities, inSequence(3), (activity, [earlier, now, later]) => {
      const running = [{ startedAt: earlier }].filter((each) => !hasRunOut(activity, each, now));
      fc.pre(selfClosingTime(activity, running, now) === null);
      const next = nextCheckTime(activity, running, now);
      const justBefore = Math.min(next - 1, at(10_000));

      assert.ok(next > now);
      assert.equal(selfClosingTime(activity, running, justBefore), null);
      for (const each of [...running, { startedAt: later }]) {
        assert.equal(hasRunOut(activity, each, justBefore), false);
      }
    }),
  );
});
