const WIDESCREEN = 16 / 9;
const GAP = 6;
const MARGIN = 8;
const STRIP_LABEL_HEIGHT = 24;
const GRID_HEADING_HEIGHT = 44;
const SMALLEST_PODIUM = { width: 120, height: 68 };
const SMALLEST_FRONT = { width: 240, height: 170 };
const SMALLEST_GRID = { width: 216, height: GRID_HEADING_HEIGHT + 68 };

export const SMALLEST_TILE = 44;
/** Bounds the video that one device decodes, however large the class or the screen. */
export const MOST_TILES_PER_PAGE = 24;

/**
 * How much the front of class takes: `across` of a wide stage's width, or else a podium of shape
 * `aspect` within `down` of the height.
 */
const FRONT_SHARES = {
  crowd: { across: 0.6, down: 0.56, aspect: 1.6 },
  few: { across: 0.7, down: 0.64, aspect: 1.15 },
  screen: { across: 0.78, down: 0.74, aspect: WIDESCREEN },
  platform: { across: 0.76, down: 0.74, aspect: 0.8 },
};

const clamp = (value, least, most) => Math.max(least, Math.min(value, most));
const holds = (area, size) => area.width >= size.width && area.height >= size.height;
const isTappable = ({ width, height }) => Math.min(width, height) >= SMALLEST_TILE;
const howManyFit = (length, each) => Math.max(1, Math.floor((length + GAP) / (each + GAP)));
const lengthOf = (count, each) => count * (each + GAP) - GAP;
const shareOf = (length, count) => (length + GAP) / count - GAP;

function cutTop(area, wanted, gap = GAP) {
  const height = Math.round(wanted);
  const rest = { ...area, y: area.y + height + gap, height: area.height - height - gap };
  return [{ ...area, height }, rest];
}

function cutLeft(area, wanted, gap = GAP) {
  const width = Math.round(wanted);
  const rest = { ...area, x: area.x + width + gap, width: area.width - width - gap };
  return [{ ...area, width }, rest];
}

export const insideMargins = ({ width, height }) => ({
  x: MARGIN,
  y: 0,
  width: Math.floor(width) - 2 * MARGIN,
  height: Math.floor(height) - MARGIN,
});

export const canHoldPodium = (area) => holds(area, SMALLEST_PODIUM);

/** Keeps every other tile plainly smaller than the podium. */
export const tallestBeside = ({ width, height }) =>
  Math.max(SMALLEST_TILE, Math.sqrt((0.65 * width * height) / WIDESCREEN));

/** The largest `count` equal tiles that fit an area, row by row. */
export function packTiles(area, count, { narrowest, tallest = Infinity, centered }) {
  const options = Array.from({ length: count }, (_, index) => {
    const [columns, rows] = [index + 1, Math.ceil(count / (index + 1))];
    const across = Math.max(0, shareOf(area.width, columns));
    const down = clamp(shareOf(area.height, rows), 0, tallest);
    const width = Math.floor(Math.min(across, down * WIDESCREEN));
    return { columns, rows, width, height: Math.floor(Math.min(down, across / narrowest)) };
  });
  const [{ columns, rows, width, height }] = options.sort(
    (a, b) =>
      isTappable(b) - isTappable(a) || b.width * b.height - a.width * a.height || a.rows - b.rows,
  );
  const indent = (spare) => (centered ? Math.floor(spare / 2) : 0);
  return options.map((_, index) => {
    const [row, column] = [Math.floor(index / columns), index % columns];
    const rowWidth = lengthOf(Math.min(columns, count - row * columns), width);
    return {
      x: area.x + indent(area.width - rowWidth) + column * (width + GAP),
      y: area.y + indent(area.height - lengthOf(rows, height)) + row * (height + GAP),
      width,
      height,
    };
  });
}

function stripHeightUnder({ width, height }, count) {
  if (count === 0) return 0;
  const rows = Math.ceil(count / howManyFit(width, SMALLEST_TILE));
  return GAP + STRIP_LABEL_HEIGHT + lengthOf(rows, clamp(Math.min(width, height) / 5, 64, 124));
}

/** `{ front, grid }`. A stage that is too small for both gives everything to the front. */
export function divideStage(stage, emphasis, stripCount) {
  const { across, down, aspect } = FRONT_SHARES[emphasis];
  const frontWidth = Math.min(stage.width * across, stage.width - 2 * GAP - SMALLEST_GRID.width);
  const frontHeight = Math.min(
    stage.width / aspect + stripHeightUnder(stage, stripCount),
    Math.max(stage.height * down, SMALLEST_FRONT.height),
    stage.height - SMALLEST_GRID.height,
  );
  const beside = cutLeft(stage, frontWidth, 2 * GAP);
  const above = cutTop(stage, frontHeight, 0);
  const choices = stage.width >= 1.6 * stage.height ? [beside, above] : [above, beside];
  const bothFit = ([front, grid]) => holds(front, SMALLEST_FRONT) && holds(grid, SMALLEST_GRID);
  const [front, grid] = choices.find(bothFit) ?? [stage, null];
  return { front, grid };
}

/** `{ podium, stripLabel, strip }`. The strip gives way only when its tiles could not be tapped. */
export function divideFront(front, count) {
  const podiumAlone = { podium: front, stripLabel: null, strip: [] };
  if (count === 0) return podiumAlone;
  const beside = cutLeft(front, front.width - GAP - clamp(front.width / 4, 104, 280));
  const under = cutTop(front, front.height - stripHeightUnder(front, count));
  const choices = front.width >= 1.9 * front.height ? [beside, under] : [under, beside];
  const halves = cutLeft(front, front.width / 2);

  for (const [podium, band] of [...choices, halves]) {
    const [stripLabel, seats] = cutTop(band, STRIP_LABEL_HEIGHT, 0);
    const narrowest = count > 2 ? 0.7 : 1.2;
    const strip = packTiles(seats, count, { narrowest, tallest: tallestBeside(podium) });
    if (isTappable(strip[0]) && canHoldPodium(podium)) return { podium, stripLabel, strip };
  }
  return podiumAlone;
}

/** The corner of a shared screen where its presenter's camera goes. */
export function insetIn(podium) {
  const height = Math.round(clamp(podium.height / 5, SMALLEST_TILE + 12, 130));
  const width = Math.round(height * 1.5);
  const [right, bottom] = [podium.x + podium.width - GAP, podium.y + podium.height - GAP];
  return { x: right - width, y: bottom - height, width, height };
}

export const cutGridHeading = (grid) => cutTop(grid, GRID_HEADING_HEIGHT, 0);

/** How many tiles make a full page. A larger area gets larger tiles as well as more of them. */
export function tilesPerPage({ width, height }) {
  const tileWidth = Math.max(92, Math.sqrt((width * height * 1.25) / MOST_TILES_PER_PAGE) - 12);
  const columns = Math.min(howManyFit(width, tileWidth), MOST_TILES_PER_PAGE);
  const rows = howManyFit(height, Math.max(64, shareOf(width, columns) / 1.5));
  return columns * Math.min(rows, Math.floor(MOST_TILES_PER_PAGE / columns));
}
