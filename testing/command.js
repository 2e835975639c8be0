import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readlinkSync } from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';

import { freePort } from '../launcher/ports.js';
import { inPackage } from '../launcher/programs.js';
import { SimulatedPerson } from '../simulation/person.js';
import { throwawayFolder } from './folders.js';
import { eventually } from './waiting.js';

const started = [];
after(() => Promise.all(started.map((run) => run.stop())));

/** Settings for a trial of its own. */
export const trialSettings = async (folderName = 'data') => ({
  PORT: String(await freePort()),
  DATA_DIR: path.join(await throwawayFolder(), folderName),
});

/** Runs the `virtual-classroom` command, or another `command`, with only these settings. */
export function runCli(settings, args = [], command = [process.execPath, 'launcher/cli.js']) {
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd: inPackage(),
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...settings },
  });
  const closed = once(child, 'close').then(([code]) => code);
  const run = {
    origin: `http://localhost:${settings.PORT}`,
    pid: child.pid,
    output: '',
    /** Resolves once the command has ended and its output is complete. */
    exitCode: closed,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return closed;
    },
    async ready() {
      await Promise.race([announced, closed.then(() => assert.fail(run.output))]);
      return run;
    },
    /** Signs in with the code that a trial prints. */
    signIn(email) {
      const from = run.output.length;
      const readCode = () => eventually(() => run.output.slice(from).match(/code is (\d{6})/)[1]);
      return SimulatedPerson.verified(run.origin, { email, displayName: 'Ines Okafor' }, readCode);
    },
  };
  const announced = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        run.output += text;
        if (run.output.includes('Press Ctrl-C')) resolve();
      });
    }
  });
  started.push(run);
  return run;
}

/** The ids of the processes that work in this data folder: PostgreSQL's and Janus's. */
export const processesIn = ({ DATA_DIR }) =>
  readdirSync('/proc')
    .filter((pid) => {
      try {
        return readlinkSync(`/proc/${pid}/cwd`).startsWith(DATA_DIR);
      } catch {
        return false;
      }
    })
    .map(Number);

/** Signs in to a running trial, starts a class and checks that its chat is stored. */
export async function teachBriefly(run) {
  const teacher = await run.signIn('ines@school.example');
  const course = await teacher.post('/courses', { title: 'Biology 101', term: 'Spring' });
  const session = await teacher.post(`/courses/${course.id}/sessions`, { durationMin: 60 });
  await teacher.enter(session.id);
  await teacher.say('Good morning');
  assert.match(JSON.stringify(await teacher.snapshot()), /Good morning/);
  teacher.drop();
}
