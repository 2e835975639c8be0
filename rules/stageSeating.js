import { LIMITS } from './limits.js';
import { isStaff } from './permissions.js';

const byArrival = (a, b) => a.seatNumber - b.seatNumber;
const firstThose = (matches) => (a, b) => matches(b) - matches(a);

function podiumContent({ linked, sharer, holder, inBreakout }) {
  if (linked) return 'platform';
  if (sharer) return 'screen';
  if (holder) return 'camera';
  return inBreakout ? null : 'vacant';
}

/** Who belongs on the podium, in the strip and in the grid, whatever the size of the screen. */
export function seatPeople({ people, podiumUserId, viewerId, inBreakout, linked }) {
  const arrived = [...people].sort(byArrival);
  const holder = arrived.find((person) => person.userId === podiumUserId);
  const sharer = arrived.find((person) => person.screenOn);
  const shows = podiumContent({ linked, sharer, holder, inBreakout });
  const presenter = linked ? undefined : (sharer ?? holder);

  const others = arrived.filter((person) => person !== presenter);
  const staff = others
    .filter((person) => isStaff(person.role))
    .sort(firstThose((person) => person.role === 'instructor'))
    .sort(firstThose((person) => person === holder));
  const students = others
    .filter((person) => !isStaff(person.role))
    .sort(firstThose((person) => person.userId === viewerId));
  const [calledOn] = students
    .filter((person) => person.calledOnAt)
    .sort((a, b) => new Date(b.calledOnAt) - new Date(a.calledOnAt));

  const stripSeats = shows ? LIMITS.stripSeats : 0;
  const grid = [...staff.slice(stripSeats), ...students];
  return { shows, presenter, strip: staff.slice(0, stripSeats), grid, calledOn };
}

/**
 * Brings a called-on student to the first page. They trade places with its last tile, so that
 * nobody else moves and no other video is interrupted.
 */
export function withCalledOnInView({ grid, calledOn }, perPage) {
  const [from, to] = [grid.indexOf(calledOn), perPage - 1];
  return from > to ? Object.assign([...grid], { [to]: calledOn, [from]: grid[to] }) : grid;
}
