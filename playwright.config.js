import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  forbidOnly: Boolean(process.env.CI),
  // A worker runs a server, PostgreSQL, Janus and several pages with video: two cores' worth.
  workers: Math.min(Math.max(Math.floor(availableParallelism() / 2), 1), 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
