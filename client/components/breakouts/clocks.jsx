import { Announcement } from '@/components/Announcement';
import { useServerNow } from '@/hooks/useServerNow';
import { clockText } from '@/utils/wording';
import { CLOSING_COUNTDOWN_MS } from '#rules/breakouts.js';
import { SECOND } from '#rules/limits.js';

const COUNTDOWN_SECONDS = CLOSING_COUNTDOWN_MS / SECOND;
const ANNOUNCED_SECONDS = [10, 30, COUNTDOWN_SECONDS];

const useSecondsUntil = (moment) => (new Date(moment) - useServerNow()) / SECOND;

// These give bare text, so that a tick redraws nothing around it.
export const TimeUntil = ({ moment }) => clockText(Math.floor(useSecondsUntil(moment)));
export const TimeSince = ({ moment }) => clockText(-useSecondsUntil(moment));
/** Capped, for the moment between a change to this device's clock and its correction. */
export const Countdown = ({ closesAt }) =>
  clockText(Math.min(COUNTDOWN_SECONDS, Math.ceil(useSecondsUntil(closesAt))));

/** Tells a screen reader of the countdown three times, instead of every second. */
export function ClosingAnnouncement({ closesAt }) {
  const left = useSecondsUntil(closesAt);
  const seconds = ANNOUNCED_SECONDS.find((mark) => left <= mark) ?? COUNTDOWN_SECONDS;
  return <Announcement text={`Everyone returns to the main room within ${seconds} seconds.`} />;
}
