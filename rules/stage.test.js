import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { LIMITS } from './limits.js';
import { isStaff } from './permissions.js';
import { arrangeStage } from './stage.js';
import { MOST_TILES_PER_PAGE, SMALLEST_TILE } from './stageGeometry.js';

const PHONE = { width: 390, height: 690 };
const DESKTOP = { width: 1440, height: 760 };

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 400 });
const between = (min, max) => fc.integer({ min, max });

/** The instructor on the podium is "0". `marks` adds fields to people, by seat number. */
function roomOf({ staff = 0, students = 0, marks = {}, ...room }) {
  const roles = ['instructor', ...Array(staff).fill('ta'), ...Array(students).fill('student')];
  const people = roles.map((role, seatNumber) => ({
    userId: String(seatNumber),
    seatNumber,
    role,
    ...marks[seatNumber],
  }));
  return { people, podiumUserId: '0', viewerId: '0', ...room };
}

const headCounts = { staff: between(0, 12), students: between(0, 60) };
const lectures = fc.record(headCounts).map(roomOf);
const anyRooms = fc
  .record({
    ...headCounts,
    podiumUserId: fc.constantFrom('0', 'absent', null),
    viewerId: between(0, 70).map(String),
    inBreakout: fc.boolean(),
    linked: fc.boolean(),
    marks: fc.tuple(between(0, 99), between(0, 70), fc.boolean()).map(([a, b, cameraOn]) => ({
      [a]: { screenOn: true, cameraOn },
      [b]: { calledOnAt: '2027-01-06T09:00:00Z' },
    })),
  })
  .map(roomOf);

const wholeStages = fc.oneof(
  fc.record({ width: between(320, 2560), height: between(400, 1400) }),
  fc.record({ width: between(490, 1000), height: between(240, 400) }),
);
const anyStages = fc.oneof(
  wholeStages,
  fc.record({ width: between(180, 820), height: between(96, 400) }),
);

const idsAt = (place, { tiles }) =>
  tiles.filter((tile) => tile.place === place).map((tile) => tile.userId);
const everyPage = (room, size) =>
  Array.from({ length: arrangeStage(room, size).grid.pages }, (_, page) =>
    arrangeStage(room, size, page),
  );
const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
const contains = (outer, { x, y, width, height }) =>
  x >= outer.x &&
  y >= outer.y &&
  x + width <= outer.x + outer.width &&
  y + height <= outer.y + outer.height;
const surface = ({ width, height }) => width * height;
const besidePodium = ({ tiles }) => tiles.filter(({ place }) => ['strip', 'grid'].includes(place));

test('everything lies on the stage, and nothing overlaps', () => {
  check(anyRooms, anyStages, between(-1, 9), (room, size, page) => {
    const layout = arrangeStage(room, size, page);
    const { podium, stripLabel, grid } = layout;
    const parts = [podium?.area, stripLabel, grid?.heading, ...besidePodium(layout)].filter(
      Boolean,
    );
    parts.forEach((part, index) => {
      assert.ok(part.width > 0 && part.height > 0);
      assert.ok(contains({ x: 0, y: 0, ...size }, part));
      assert.ok(!parts.slice(index + 1).some((other) => overlap(part, other)));
    });
  });
});

test('the podium shows on any stage, however shrunken, and is larger than every tile', () => {
  check(lectures, anyStages, (room, size) => {
    const layout = arrangeStage(room, size);
    assert.deepEqual(idsAt('podium', layout), ['0']);
    for (const tile of besidePodium(layout)) assert.ok(surface(tile) < surface(layout.podium.area));
  });
});

test('the pages show everyone once, in tappable tiles, and the front never pages away', () => {
  check(anyRooms, wholeStages, (room, size) => {
    const pages = everyPage(room, size);
    const frontOf = ({ tiles }) => tiles.filter((tile) => tile.place !== 'grid');
    for (const page of pages) {
      assert.deepEqual(frontOf(page), frontOf(pages[0]));
      assert.ok(idsAt('grid', page).length <= MOST_TILES_PER_PAGE);
      assert.ok(page.tiles.every((tile) => Math.min(tile.width, tile.height) >= SMALLEST_TILE));
    }
    const shown = [
      ...idsAt('podium', pages[0]),
      ...idsAt('strip', pages[0]),
      ...pages.flatMap((page) => idsAt('grid', page)),
    ];
    assert.deepEqual(shown.sort(), room.people.map((person) => person.userId).sort());
  });
});

test('the strip holds up to six staff, and the other staff lead the grid', () => {
  check(lectures, wholeStages, (room, size) => {
    const pages = everyPage(room, size);
    const others = room.people.slice(1);
    const seated = Math.min(LIMITS.stripSeats, others.filter(({ role }) => isStaff(role)).length);
    const ids = others.map((person) => person.userId);
    assert.deepEqual(idsAt('strip', pages[0]), ids.slice(0, seated));
    assert.deepEqual(
      pages.flatMap((page) => idsAt('grid', page)),
      ids.slice(seated),
    );
    assert.equal(pages[0].stripLabel !== null, seated > 0);
  });
});

test("a called-on student is on everyone's first page, and at most one other tile moves", () => {
  check(lectures, wholeStages, fc.nat(), fc.nat(), (lecture, size, pick, viewer) => {
    const room = { ...lecture, viewerId: String(viewer % lecture.people.length) };
    const student = room.people[pick % room.people.length];
    fc.pre(student.role === 'student');
    const people = room.people.with(student.seatNumber, { ...student, calledOnAt: new Date(0) });
    const [before, after] = [room, { ...room, people }].map((each) =>
      everyPage(each, size).map((page) => idsAt('grid', page)),
    );
    assert.ok(after[0].includes(student.userId));
    const order = before.flat();
    assert.ok(after.flat().filter((userId, index) => userId !== order[index]).length <= 2);
  });
});

test('no tile moves for a hand, a microphone, a camera or the order of the list', () => {
  check(lectures, anyStages, (room, size) => {
    const busy = { handRaisedAt: new Date(0), micOn: true, cameraOn: true };
    const people = room.people.map((each, index) => (index % 3 ? each : { ...each, ...busy }));
    const changed = { ...room, people: people.reverse() };
    assert.deepEqual(arrangeStage(changed, size), arrangeStage(room, size));
  });
});

test('a class of 1,000 puts no more tiles on a device than a class of 30', () => {
  const [small, large] = [30, 1000].map((students) => roomOf({ students }));
  check(anyStages, (size) => {
    assert.deepEqual(arrangeStage(large, size).tiles, arrangeStage(small, size).tiles);
  });
});

test('a shared screen fills the podium, with the camera inset on top', () => {
  const room = roomOf({ students: 8, marks: { 0: { screenOn: true, cameraOn: true } } });
  check(anyStages, (size) => {
    const { podium, tiles } = arrangeStage(room, size);
    const [screen, camera] = tiles;
    assert.deepEqual(screen, { userId: '0', source: 'screen', place: 'podium', ...podium.area });
    assert.deepEqual([camera.userId, camera.source], ['0', 'camera']);
    assert.ok(contains(screen, camera));
  });
});

test('an enlarged screen has the stage to itself, until its share ends', () => {
  const room = { staff: 2, students: 30, enlarged: true };
  const { tiles } = arrangeStage(roomOf({ ...room, marks: { 0: { screenOn: true } } }), PHONE);
  assert.equal(tiles.length, 1);
  assert.ok(surface(tiles[0]) > 0.9 * surface(PHONE));
  assert.deepEqual(idsAt('strip', arrangeStage(roomOf(room), PHONE)), ['1', '2']);
});

test('students find their own tile first', () => {
  const layout = arrangeStage(roomOf({ students: 300, viewerId: '250' }), PHONE);
  assert.deepEqual(idsAt('grid', layout).slice(0, 2), ['250', '1']);
});

test('without its holder the main room keeps a vacant podium, and a breakout has none', () => {
  const room = roomOf({ students: 3, podiumUserId: 'absent' });
  assert.equal(arrangeStage(room, DESKTOP).podium.shows, 'vacant');
  const { podium, tiles } = arrangeStage({ ...room, inBreakout: true }, DESKTOP);
  assert.equal(podium, null);
  assert.ok(tiles.length * surface(tiles[0]) > 0.8 * surface(DESKTOP));
});

test('a linked meeting keeps the podium for the platform, and its holder leads the strip', () => {
  const room = roomOf({ staff: 8, students: 3, linked: true, marks: { 0: { seatNumber: 99 } } });
  for (const inBreakout of [false, true]) {
    const layout = arrangeStage({ ...room, inBreakout }, PHONE);
    assert.equal(layout.podium.shows, 'platform');
    assert.ok(!layout.tiles.some((tile) => overlap(tile, layout.podium.area)));
    assert.equal(idsAt('strip', layout)[0], '0');
  }
});

test("the strip stays beside the podium above a small phone's panel", () => {
  const layout = arrangeStage(roomOf({ staff: 3, students: 30 }), { width: 320, height: 120 });
  assert.deepEqual(idsAt('strip', layout), ['1', '2', '3']);
});

test('above an open panel, a called-on student joins the front of class', () => {
  const room = roomOf({ staff: 1, students: 30, marks: { 20: { calledOnAt: new Date(0) } } });
  const layout = arrangeStage(room, { width: 390, height: 190 });
  assert.equal(layout.grid, null);
  assert.deepEqual(idsAt('strip', layout), ['1', '20']);
});
