import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { attendanceOf } from './attendance.js';

// Times are seconds from the scheduled start of a 60-minute class.
const moment = (second) => new Date(Date.parse('2027-03-01T09:00Z') + second * 1000);
const min = (minutes) => minutes * 60;

/** `stays` are `[joined, left, outageUntil]`; `doors` are `[kind, second]`. Gives "status minutes". */
function record({ stays, doors = [['admit', 0]], live = 0, ended = min(60), ...rest }) {
  const { now = min(600), enrolled = min(-600), durationMin = 60 } = rest;
  const session = {
    startsAt: moment(0),
    durationMin,
    wentLiveAt: moment(live),
    endedAt: ended === null ? null : moment(ended),
  };
  const events = [
    ...stays.flatMap((stay, connectionId) =>
      stay.slice(0, 2).map((second, end) => ({
        kind: ['join', 'leave'][end],
        connectionId,
        at: moment(second),
        outageUntil: end && stay[2] ? moment(stay[2]) : null,
      })),
    ),
    ...doors.map(([kind, second]) => ({ kind, at: moment(second) })),
  ];
  const student = { events, enrolledAt: moment(enrolled) };
  const { status, minutes } = attendanceOf(session, student, moment(now));
  return `${status} ${minutes}`;
}

const check = (title, expected, stays, circumstances) =>
  test(title, () => assert.equal(record({ stays, ...circumstances }), expected));

// prettier-ignore
describe('thresholds are inclusive and compared in seconds', () => {
  check('joining at minute 15 and staying', 'late 45', [[min(15), min(60)]]);
  check('joining at 10:00', 'present 50', [[min(10), min(60)]]);
  check('joining at 10:01', 'late 50', [[min(10) + 1, min(60)]]);
  check('exactly 75%', 'present 45', [[0, min(45)]]);
  check('on time, and a second under 75%', 'absent 45', [[0, min(45) - 1]]);
  check('late, and exactly 50%', 'late 30', [[min(30), min(60)]]);
  check('late, and a second under 50%', 'absent 30', [[min(30) + 1, min(60)]]);
  check('never coming', 'absent 0', [], { doors: [] });
});

// prettier-ignore
describe("a server's outage is left out of the class", () => {
  check('coming back after it', 'present 30', [[0, min(10), min(40)], [min(40) + 5, min(60)]]);
  check('not coming back', 'absent 10', [[0, min(10), min(40)]]);
  check('75% of the rest', 'present 30', [[0, min(30), min(50)]]);
  check('a second under that', 'absent 30', [[1, min(30), min(50)]]);
  check('waiting for the start through it', 'present 40', [[min(-5), min(-1), min(20)], [min(20), min(60)]]);
});

// prettier-ignore
describe('minutes', () => {
  check('a gap of 60 s is merged', 'present 60', [[0, min(20)], [min(21), min(60)]]);
  check('a gap of 61 s is not', 'present 59', [[0, min(20)], [min(21) + 1, min(60)]]);
  check('two devices count once', 'present 50', [[0, min(50)], [min(5), min(30)]]);
  check('time before and after the class is left out', 'present 60', [[min(-20), min(80)]]);
  check('looking in beforehand is not arriving', 'late 45', [[min(-9), 0], [min(15), min(60)]]);
});

// prettier-ignore
describe('the lobby', () => {
  const throughout = [[0, min(60)]];
  check('waiting counts once admitted', 'present 60', throughout, { doors: [['admit', min(25)]] });
  check('waiting in vain does not', 'absent 0', throughout, { doors: [] });
  check('nor does waiting to be denied', 'absent 0', throughout, { doors: [['deny', min(55)]] });
  check('being put out stops the count', 'absent 20', throughout, {
    doors: [['admit', 0], ['deny', min(20)]],
  });
  check('a short time put out is not a reconnect', 'present 59', throughout, {
    doors: [['admit', 0], ['deny', min(20)], ['admit', min(21)]],
  });
});

// prettier-ignore
describe('the time that the class really ran', () => {
  check('a late start', 'present 60', [[min(30), min(90)]], { live: min(30), ended: min(95) });
  check('an early opening', 'present 52', [[min(8), min(60)]], { live: min(-30) });
  check('a short class', 'present 20', [[0, min(20)]], { ended: min(20) });
  check('an overrun', 'present 60', [[0, min(60)]], { ended: min(120) });
  check('a class over before its scheduled start', 'present 30', [[min(-50), min(-20)]], {
    live: min(-50),
    ended: min(-20),
  });
  check('a class of no length marks nobody', 'not_held 0', [[min(-5), min(5)]], { ended: 0 });
});

describe('someone who enrolled after the class', () => {
  check('was not absent', 'not_enrolled 0', [], { enrolled: min(61) });
  check('keeps a visit that they made', 'present 60', [[0, min(60)]], { enrolled: min(61) });
});

describe('while the class is live', () => {
  const at = (minutes) => ({ ended: null, now: min(minutes), live: min(-10) });
  check('someone early is present', 'present 0', [[min(-8)]], at(-5));
  check('someone just in is present', 'present 1', [[min(8)]], at(9));
  check('someone too late for 50% is still only late', 'late 5', [[min(50)]], at(55));
  check('someone not there is away', 'away 0', [], at(30));
  check('someone who left early is away', 'away 5', [[0, min(5)]], at(30));
  check('someone who left during an overrun was present', 'present 60', [[0, min(61)]], at(70));
});

describe('for any history', () => {
  const SEEDED = { seed: 7, numRuns: 300 };
  const second = fc.integer({ min: min(-5), max: min(45) });
  const stay = fc.tuple(second, fc.nat(min(40))).map(([from, length]) => [from, from + length]);
  const history = fc.record({
    durationMin: fc.constant(40),
    stays: fc.array(stay, { maxLength: 6 }),
    doors: fc
      .array(fc.tuple(fc.constantFrom('admit', 'admit', 'deny'), second), { maxLength: 4 })
      .map((doors) => doors.sort((a, b) => a[1] - b[1])),
  });

  /** The same rules, by calling the register in the middle of every second. */
  function bySecond({ stays, doors }) {
    const counted = Array.from({ length: min(40) }, (_, index) => index + 0.5).filter((time) => {
      const lastLeave = Math.max(...stays.filter(([from]) => from < time).map(([, to]) => to));
      const nextJoin = Math.min(...stays.map(([from]) => from).filter((from) => from > time));
      const denied = doors.findLast(([, at]) => at < time)?.[0] === 'deny';
      const everAdmitted = doors.some(([kind]) => kind === 'admit');
      return (lastLeave > time || nextJoin - lastLeave <= 60) && everAdmitted && !denied;
    });
    const onTime = counted[0] < min(10) + 1;
    let status = 'absent';
    if (onTime && counted.length >= min(30)) status = 'present';
    if (!onTime && counted.length >= min(20)) status = 'late';
    return `${status} ${Math.round(counted.length / 60)}`;
  }

  test('the record equals a second-by-second count', () => {
    fc.assert(
      fc.property(history, (given) => assert.equal(record(given), bySecond(given))),
      SEEDED,
    );
  });

  test('a second device that mirrors the first changes nothing', () => {
    fc.assert(
      fc.property(history, (given) => {
        const stays = [...given.stays.toReversed(), ...given.stays];
        assert.equal(record({ ...given, stays }), record(given));
      }),
      SEEDED,
    );
  });

  test('someone in a live class is present or late', () => {
    fc.assert(
      fc.property(history, second, ({ stays }, now) => {
        const earlier = stays.filter(([, left]) => left <= now);
        const given = { stays: [...earlier, [now]], live: min(-5), ended: null, now };
        assert.match(record(given), /^(present|late) /);
      }),
      SEEDED,
    );
  });
});
