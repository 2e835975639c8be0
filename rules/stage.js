import { LIMITS } from './limits.js';
import {
  canHoldPodium,
  cutGridHeading,
  divideFront,
  divideStage,
  insetIn,
  insideMargins,
  packTiles,
  tallestBeside,
  tilesPerPage,
} from './stageGeometry.js';
import { seatPeople, withCalledOnInView } from './stageSeating.js';

const FEW_STUDENTS = 4;
const BARE_STAGE = { tiles: [], podium: null, stripLabel: null, grid: null };

const tileOf = ({ userId }, place, rect, source = 'camera') => ({ userId, source, place, ...rect });

function emphasisOf({ shows, grid }) {
  if (shows === 'screen' || shows === 'platform') return shows;
  return grid.length <= FEW_STUDENTS ? 'few' : 'crowd';
}

function presenterTiles({ shows, presenter }, podium) {
  if (!presenter) return [];
  const main = tileOf(presenter, 'podium', podium, shows);
  const hasInset = shows === 'screen' && presenter.cameraOn;
  return hasInset ? [main, tileOf(presenter, 'inset', insetIn(podium))] : [main];
}

function arrangeGrid(seating, area, podium, wantedPage) {
  const count = seating.grid.length;
  const needsHeading = podium || count > tilesPerPage(area);
  const [heading, seats] = needsHeading ? cutGridHeading(area) : [null, area];
  const perPage = tilesPerPage(seats);
  const pages = Math.max(1, Math.ceil(count / perPage));
  const page = Math.max(0, Math.min(wantedPage, pages - 1));
  const seated = withCalledOnInView(seating, perPage);
  const grid = {
    area,
    heading,
    count,
    page,
    pages,
    perPage,
    userIds: seated.map(({ userId }) => userId),
  };
  if (count === 0) return { grid, tiles: [] };

  const shape = podium
    ? { narrowest: count > FEW_STUDENTS ? 1 : 1.15, tallest: tallestBeside(podium) }
    : { narrowest: 0.75, centered: true };
  const rects = packTiles(seats, Math.min(count, perPage), shape);
  const tiles = seated
    .slice(page * perPage, (page + 1) * perPage)
    .map((person, index) => tileOf(person, 'grid', rects[index]));
  return { grid, tiles };
}

/**
 * Lays one room out on a stage of `size`. `room` is
 * `{ people, podiumUserId, viewerId, inBreakout, linked, enlarged }`, where `enlarged` gives a shared
 * screen the whole stage. The answer has:
 * - `tiles`: `{ userId, source, place, x, y, width, height }`, later ones on top;
 * - `podium`: `{ area, shows }`, where it shows a camera, a screen or the platform, or is vacant;
 * - `stripLabel`: the rectangle for the strip's name;
 * - `grid`: `{ area, heading, count, page, pages, perPage, userIds }`, the ids in seating order.
 * A part that this room or size does not have is null.
 */
export function arrangeStage(room, size, page = 0) {
  const stage = insideMargins(size);
  if (!canHoldPodium(stage)) return BARE_STAGE;
  const seating = seatPeople(room);
  const { shows, calledOn } = seating;
  if (!shows) return { ...BARE_STAGE, ...arrangeGrid(seating, stage, null, page) };
  if (shows === 'screen' && room.enlarged) {
    const tiles = [tileOf(seating.presenter, 'podium', stage, shows)];
    return { ...BARE_STAGE, tiles, podium: { area: stage, shows } };
  }

  const areas = divideStage(stage, emphasisOf(seating), seating.strip.length);
  // With no grid to be seen in, a called-on student comes up to the front.
  const atFront =
    calledOn && !areas.grid
      ? [...seating.strip, calledOn].slice(0, LIMITS.stripSeats)
      : seating.strip;
  const { podium, stripLabel, strip } = divideFront(areas.front, atFront.length);
  const { grid, tiles } = areas.grid ? arrangeGrid(seating, areas.grid, podium, page) : BARE_STAGE;
  return {
    tiles: [
      ...presenterTiles(seating, podium),
      ...strip.map((rect, index) => tileOf(atFront[index], 'strip', rect)),
      ...tiles,
    ],
    podium: { area: podium, shows },
    stripLabel,
    grid,
  };
}
