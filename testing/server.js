import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

import pg from 'pg';

import { startServer } from '../server/index.js';
import { openMailbox } from '../simulation/mailbox.js';
import { SimulatedPerson } from '../simulation/person.js';
import { createSchool } from '../simulation/school.js';
import { createMovableClock } from './clock.js';

async function onCluster(sql) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

async function createDatabase() {
  if (!process.env.TEST_DATABASE_URL) throw new Error('Run server tests through `npm test`.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => onCluster(`drop database ${name} with (force)`) };
}

/**
 * Runs the server inside this test file's process, on its own database, with real SMTP and a
 * clock that `advance(ms)` moves. Call it at the top of the file; it cleans up after the file.
 */
export async function serveForTests(overrides = {}) {
  const database = await createDatabase();
  const mailbox = await openMailbox();
  const folder = await mkdtemp(path.join(tmpdir(), 'classroom-test-'));
  const clock = createMovableClock();
  const logLines = [];
  const logStream = {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) process.stderr.write(line);
    },
  };
  const settings = {
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'http://localhost',
    trustProxy: false,
    logLevel: 'debug',
    databaseUrl: database.url,
    sharedDatabase: false,
    smtpUrl: mailbox.url,
    mailFrom: 'classroom@school.example',
    uploadsDir: path.join(folder, 'uploads'),
    distDir: path.join(folder, 'dist'),
    janus: [],
    turn: null,
    phoneApps: {},
    ...overrides,
  };

  const servers = new Set();
  /** Starts a server on this database. A second one needs `sharedDatabase: true`. */
  async function addServer() {
    const server = await startServer(settings, { clock, logStream });
    servers.add(server);
    const stop = () => servers.delete(server) && server.close();
    return { services: server.services, origin: `http://127.0.0.1:${server.port}`, stop };
  }

  const { services, origin, stop } = await addServer();
  const school = createSchool(origin, mailbox);
  after(async () => {
    for (const server of servers) await server.close();
    await Promise.all([mailbox.close(), database.drop(), rm(folder, { recursive: true })]);
  });

  return {
    origin,
    services,
    db: services.db,
    clock,
    mailbox,
    school,
    logLines,
    addServer,
    stop,
    stranger: new SimulatedPerson(origin),
    /** Moves time on and fires whatever falls due. */
    async advance(ms) {
      clock.advance(ms);
      await services.fireDeadlines();
    },
  };
}
