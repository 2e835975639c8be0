import { MINUTE, RECONNECT_GRACE_MS, SECOND } from './limits.js';

export const ATTENDANCE = { onTimeMinutes: 10, presentPercent: 75, latePercent: 50 };

const inSeconds = (ms) => Math.round(ms / SECOND);

/** The time, in milliseconds, that attendance is judged on. The class must have gone live. */
export function classTime({ startsAt, durationMin, wentLiveAt, endedAt }) {
  const endedBeforeItsStart = endedAt !== null && endedAt <= startsAt;
  const from = endedBeforeItsStart ? Number(wentLiveAt) : Math.max(startsAt, wentLiveAt);
  return { from, to: Math.min(from + durationMin * MINUTE, endedAt ?? Infinity) };
}

export const enrolledAfter = (session, enrolledAt) => enrolledAt > classTime(session).to;

/** Each connection as `{ from, to }`. One that is still open runs until `now`. */
function connectionSpans(events, now) {
  const leaves = events.filter((event) => event.kind === 'leave');
  const leftAt = new Map(leaves.map((leave) => [leave.connectionId, leave.at]));
  return events
    .filter((event) => event.kind === 'join')
    .map(({ connectionId, at }) => ({
      from: Number(at),
      to: Math.max(at, leftAt.get(connectionId) ?? now),
    }));
}

/** The union of the spans, in order, with the gaps of quick reconnects closed. */
function mergeSpans(spans) {
  const merged = [];
  for (const span of [...spans].sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && inSeconds(span.from - last.to) <= inSeconds(RECONNECT_GRACE_MS)) {
      last.to = Math.max(last.to, span.to);
    } else {
      merged.push({ ...span });
    }
  }
  return merged;
}

/** All time but that from a deny to the next admit, and none for someone never admitted. */
function welcomeSpans(events) {
  if (!events.some((event) => event.kind === 'admit')) return [];
  const spans = [{ from: -Infinity, to: Infinity }];
  for (const { kind, at } of events) {
    const welcome = spans.at(-1).to === Infinity;
    if (kind === 'deny' && welcome) spans.at(-1).to = Number(at);
    if (kind === 'admit' && !welcome) spans.push({ from: Number(at), to: Infinity });
  }
  return spans;
}

const within = (bounds, spans) =>
  spans
    .map(({ from, to }) => ({ from: Math.max(from, bounds.from), to: Math.min(to, bounds.to) }))
    .filter(({ from, to }) => from <= to);

function staysIn(events, now) {
  const connected = mergeSpans(connectionSpans(events, now));
  return welcomeSpans(events).flatMap((welcome) => within(welcome, connected));
}

const secondsIn = (spans) => inSeconds(spans.reduce((sum, { from, to }) => sum + (to - from), 0));

function judge({ onTime, seconds, classSeconds }) {
  const neededPercent = onTime ? ATTENDANCE.presentPercent : ATTENDANCE.latePercent;
  if (seconds === 0 || seconds * 100 < classSeconds * neededPercent) return 'absent';
  return onTime ? 'present' : 'late';
}

/**
 * One student's `{ status, minutes }` in a class that has gone live, from their presence `events`
 * in the order stored. Where "absent" would be unfair, the status is instead:
 * - `present` or `late` for someone in a class that is still live, and `away` for the rest;
 * - `not_enrolled` for someone who joined the course afterwards;
 * - `not_held` when the class ended as it began.
 */
export function attendanceOf(session, { events, enrolledAt }, now) {
  const { from, to } = classTime(session);
  const soFar = { from, to: Math.min(to, now) };
  const stays = staysIn(events, now);
  // Time for which a server's outage kept them out counts neither for nor against them.
  const butForOutages = events.map((event) => ({ ...event, at: event.outageUntil ?? event.at }));
  const counted = within(soFar, staysIn(butForOutages, now));

  const seconds = secondsIn(within(soFar, stays));
  const classSeconds = inSeconds(soFar.to - from) - (secondsIn(counted) - seconds);
  const arrivedAt = counted.find((stay) => stay.to > stay.from)?.from ?? now;
  const onTime = inSeconds(arrivedAt - from) <= ATTENDANCE.onTimeMinutes * 60;

  function excuse() {
    const live = session.endedAt === null;
    if (live && stays.some((stay) => stay.to >= now)) return onTime ? 'present' : 'late';
    if (enrolledAfter(session, enrolledAt)) return 'not_enrolled';
    if (live) return 'away';
    return classSeconds > 0 ? 'absent' : 'not_held';
  }

  const status = judge({ onTime, seconds, classSeconds });
  return { status: status === 'absent' ? excuse() : status, minutes: Math.round(seconds / 60) };
}
