import assert from 'node:assert/strict';
import { homedir } from 'node:os';
import { test } from 'node:test';

import { SetupProblem } from './problem.js';
import { readSettings } from './settings.js';

const SMTP_URL = 'smtps://ines:hunter2@mail.school.example';
const FINGERPRINT = Array(32).fill('0A').join(':');

function expectSettings(env, expected) {
  const settings = readSettings(env);
  assert.deepEqual(settings, { ...settings, ...expected });
}

test('with no settings it is a trial on loopback', () => {
  expectSettings(
    { PORT: '', PUBLIC_URL: ' ' },
    {
      host: '127.0.0.1',
      publicUrl: 'http://localhost:3000',
      trustProxy: false,
      dataDir: `${homedir()}/.local/share/virtual-classroom`,
      sharedDatabase: false,
      janus: undefined,
      turn: null,
    },
  );
});

test('a deployment is read as people type it', () => {
  expectSettings(
    {
      PORT: ' 8080 ',
      PUBLIC_URL: 'HTTPS://Class.School.example/',
      SMTP_URL,
      DATA_DIR: '~/my classes',
      DATABASE_URL: 'postgres:///school?host=/run/postgresql',
      JANUS_URLS: 'ws://a.example:8188, wss://b.example',
      JANUS_SECRET: 's',
      MEDIA_PORTS: '40000 - 40999',
      TURN_URLS: 'turn:t.example:3478?transport=udp turns:t.example:443',
      TURN_SECRET: 't',
      IOS_APP_ID: 'A1B2C3D4E5.example.school',
      ANDROID_PACKAGE: 'example.school',
      ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase(),
      LOG_LEVEL: 'WARN',
    },
    {
      port: 8080,
      host: '0.0.0.0',
      publicUrl: 'https://class.school.example',
      trustProxy: 'loopback',
      mailFrom: 'Virtual Classroom <no-reply@class.school.example>',
      uploadsDir: `${homedir()}/my classes/uploads`,
      sharedDatabase: true,
      janus: [
        { url: 'ws://a.example:8188', secret: 's' },
        { url: 'wss://b.example', secret: 's' },
      ],
      mediaPorts: [40000, 40999],
      turn: { urls: ['turn:t.example:3478?transport=udp', 'turns:t.example:443'], secret: 't' },
      phoneApps: {
        iosAppId: 'A1B2C3D4E5.example.school',
        androidPackage: 'example.school',
        androidFingerprints: [FINGERPRINT],
      },
      logLevel: 'warn',
    },
  );
  expectSettings({ TRUST_PROXY: '2', JANUS_URLS: 'None' }, { trustProxy: 2, janus: [] });
  expectSettings({ TRUST_PROXY: 'Loopback, ::1/128' }, { trustProxy: ['loopback', '::1/128'] });
});

test('a bad value is named, and never quoted', () => {
  const mistakes = {
    PORT: ['0', '65536', '80.5', 'http'],
    HOST: ['http://localhost'],
    PUBLIC_URL: ['class.school.example', 'https://school.example/class', 'https://'],
    TRUST_PROXY: ['true', '127.0.0.1/33'],
    DATABASE_URL: ['mysql://ines:hunter2@db/school'],
    SMTP_URL: ['ines:hunter2@mail.school.example'],
    MAIL_FROM: ['The school', 'a@b\nBcc: c@d'],
    JANUS_URLS: ['http://janus.example:8088', ','],
    MEDIA_PUBLIC_IP: ['school.example'],
    MEDIA_PORTS: ['20000', '30000-20000', '80-2000', '20000-20001'],
    TURN_URLS: ['turn://t.example'],
    IOS_APP_ID: ['example.school'],
    ANDROID_FINGERPRINTS: ['0A:0A'],
    LOG_LEVEL: ['loud'],
  };
  for (const [name, values] of Object.entries(mistakes)) {
    for (const value of values) {
      assert.throws(
        () => readSettings({ [name]: value }),
        (error) =>
          error instanceof SetupProblem &&
          error.message.startsWith(`${name} must be `) &&
          !error.message.includes('hunter2'),
        `${name}=${value}`,
      );
    }
  }
});

test('settings that need another say so, all at once', () => {
  assert.throws(
    () => readSettings({ PUBLIC_URL: 'https://school.example', TURN_URLS: 'turn:t.example' }),
    /PUBLIC_URL needs SMTP_URL.*\nTURN_URLS needs TURN_SECRET/,
  );
});
