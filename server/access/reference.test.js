import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { formatDistanceStrict } from 'date-fns';

import { ACTIVITY_EVENTS } from '#rules/activities.js';
import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { RATES, SECOND } from '#rules/limits.js';
import { MEDIA_EVENTS, VIDEO_EVENTS } from '#rules/media.js';
import { PUSH_EVENTS } from '#rules/pushes.js';

import { OPERATIONS } from './operations.js';

const page = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');

const EVENT_TABLES = [
  ACTIVITY_EVENTS,
  BREAKOUT_EVENTS,
  CLASS_EVENTS,
  MEDIA_EVENTS,
  PUSH_EVENTS,
  VIDEO_EVENTS,
];

test('docs/api.md names every route and event, and no other', () => {
  const named = page.match(/(?<=`)([A-Z]+ \/\S+?|[a-z]+:[a-z-]+)(?=`)/g);
  const real = [
    'GET /health',
    ...OPERATIONS.map(({ name }) => name),
    ...EVENT_TABLES.flatMap(Object.values),
  ];
  assert.deepEqual(
    {
      missing: real.filter((name) => !named.includes(name)),
      unknown: named.filter((name) => !real.includes(name)),
    },
    { missing: [], unknown: [] },
  );
});

test('docs/api.md states every rate', () => {
  const limited = [{ name: 'any request', rate: RATES.anyRequest }, ...OPERATIONS];
  for (const { name, rate } of limited.filter((operation) => operation.rate)) {
    const period = formatDistanceStrict(0, rate.seconds * SECOND);
    const words = `${rate.points.toLocaleString('en')} in ${period}`;
    assert.ok(page.includes(`| ${words}`), `${name}: ${words}`);
  }
});
