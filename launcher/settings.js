import { isIP, isIPv4 } from 'node:net';
import { homedir, hostname } from 'node:os';
import path from 'node:path';

import { SetupProblem } from './problem.js';
import { inPackage } from './programs.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const FEWEST_MEDIA_PORTS = 20;

// Each reader gives the value that a setting's text stands for, or undefined.
const when = (valid, value) => (valid ? value : undefined);
const matching = (pattern) => (text) => when(pattern.test(text), text);
const anyText = (text) => text;
const portNumber = (text) => when(/^\d+$/.test(text) && text >= 1 && text <= 65535, Number(text));

const listOf = (readItem) => (text) => {
  const items = (text.match(/[^\s,]+/g) ?? []).map(readItem);
  return when(items.length > 0 && !items.includes(undefined), items);
};

const urlWith = (schemes) => (text) =>
  when(schemes.test(text) && URL.canParse(text) && new URL(text).host, text);

function origin(text) {
  const url = urlWith(/^https?:\/\//i)(text) && new URL(text);
  return url && when(url.href === `${url.origin}/`, url.origin);
}

function portRange(text) {
  const [first, last, ...more] = text.split(/\s*[-–:]\s*/).map(portNumber);
  return when(first >= 1024 && last - first + 1 >= FEWEST_MEDIA_PORTS && !more.length, [
    first,
    last,
  ]);
}

function proxyRange(text) {
  const [, address, bits = 1] = text.match(/^(.*?)(?:\/([1-9]\d*))?$/);
  const isSubnet = isIP(address) && Number(bits) <= (isIPv4(address) ? 32 : 128);
  return when(isSubnet || PROXY_RANGES.includes(text), text);
}

/** `NAME: [what it must be, reader]` */
const SETTINGS = {
  PORT: ['a number from 1 to 65535', portNumber],
  HOST: [
    'an address to listen on, such as 127.0.0.1 or 0.0.0.0',
    (text) => when(isIP(text) || /^[\w.-]+$/.test(text), text),
  ],
  PUBLIC_URL: ['an address with no path, such as https://class.school.example', origin],
  TRUST_PROXY: [
    'the number of proxies in front of the server, or their addresses, such as 10.0.0.0/24',
    (text) => (/^\d+$/.test(text) ? Number(text) : listOf(proxyRange)(text.toLowerCase())),
  ],
  DATA_DIR: ['a folder', anyText],
  UPLOADS_DIR: ['a folder', anyText],
  DATABASE_URL: [
    'an address such as postgresql://user:password@host/database',
    matching(/^postgres(ql)?:\/\/\S+$/i),
  ],
  SMTP_URL: [
    'an address such as smtps://user:password@mail.school.example',
    urlWith(/^smtps?:\/\//i),
  ],
  MAIL_FROM: ['an e-mail address, such as classroom@school.example', matching(/^.*\S@\S+$/)],
  JANUS_URLS: [
    'a list of addresses such as ws://janus.school.example:8188, or "none"',
    (text) => (/^none$/i.test(text) ? [] : listOf(urlWith(/^wss?:\/\//i))(text)),
  ],
  JANUS_SECRET: ['text', anyText],
  MEDIA_PUBLIC_IP: ['an IPv4 address, such as 203.0.113.7', (text) => when(isIPv4(text), text)],
  MEDIA_PORTS: [
    `a range of at least ${FEWEST_MEDIA_PORTS} ports from 1024 up, such as 20000-29999`,
    portRange,
  ],
  TURN_URLS: [
    'a list of addresses such as turns:turn.school.example:443',
    listOf(matching(/^turns?:[^/]+$/)),
  ],
  TURN_SECRET: ['text', anyText],
  IOS_APP_ID: [
    'a team ID and a bundle ID, such as A1B2C3D4E5.example.school.classroom',
    matching(/^[A-Z0-9]{10}(\.[\w-]+)+$/),
  ],
  ANDROID_PACKAGE: ['a package name, such as example.school.classroom', matching(/^\w+(\.\w+)+$/)],
  ANDROID_FINGERPRINTS: [
    'a list of SHA-256 certificate fingerprints, each 32 pairs such as 14:6D:E9:…',
    (text) => listOf(matching(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/))(text.toUpperCase()),
  ],
  LOG_LEVEL: [
    `one of ${LOG_LEVELS.join(', ')}`,
    (text) => LOG_LEVELS.find((level) => level === text.toLowerCase()),
  ],
};

/** `[NAME, what it needs, why]` */
const COMPANIONS = [
  ['PUBLIC_URL', 'SMTP_URL', 'so that people get their sign-in codes'],
  ['JANUS_SECRET', 'JANUS_URLS', 'which names the servers that it is for'],
  ['TURN_URLS', 'TURN_SECRET', "the TURN server's shared secret"],
  ['TURN_SECRET', 'TURN_URLS', 'which names the servers that it is for'],
  ['ANDROID_PACKAGE', 'ANDROID_FINGERPRINTS', "which identifies the app's signing keys"],
  ['ANDROID_FINGERPRINTS', 'ANDROID_PACKAGE', 'which names the app'],
];

// Messages never quote a value, since several hold passwords.
function readGiven(env) {
  const given = {};
  const problems = [];
  for (const [name, [expectation, read]] of Object.entries(SETTINGS)) {
    const text = env[name]?.trim();
    if (!text) continue;
    given[name] = read(text);
    if (given[name] === undefined) problems.push(`${name} must be ${expectation}.`);
  }
  for (const [name, needed, why] of COMPANIONS) {
    if (name in given && !(needed in given)) problems.push(`${name} needs ${needed}, ${why}.`);
  }
  if (problems.length > 0) throw new SetupProblem(problems.join('\n'));
  return given;
}

export const describeSettings = () =>
  Object.entries(SETTINGS)
    .map(([name, [expectation]]) => `  ${name.padEnd(22)}${expectation}`)
    .join('\n');

/**
 * The settings that these environment variables give. Every mistake in them is reported at once.
 * `databaseUrl` and `janus` are undefined where the launcher is to start its own.
 */
export function readSettings(env) {
  const given = readGiven(env);
  const folder = (text) => path.resolve(text.replace(/^~(?=\/|$)/, homedir));
  const port = given.PORT ?? 3000;
  // Passkeys need a host name, so a trial is not at 127.0.0.1.
  const publicUrl = given.PUBLIC_URL ?? new URL(`http://localhost:${port}`).origin;
  const dataDir = folder(
    given.DATA_DIR ?? path.join(env.XDG_DATA_HOME || '~/.local/share', 'virtual-classroom'),
  );

  return {
    port,
    publicUrl,
    host: given.HOST ?? (given.PUBLIC_URL ? '0.0.0.0' : '127.0.0.1'),
    trustProxy: given.TRUST_PROXY ?? (publicUrl.startsWith('https:') && 'loopback'),
    logLevel: given.LOG_LEVEL ?? 'info',
    dataDir,
    // Servers that share a database can share a data folder, so each has a corner of its own.
    serverDir: given.DATABASE_URL
      ? path.join(dataDir, 'servers', `${hostname()}-${port}`)
      : dataDir,
    machineDir: given.DATABASE_URL ? path.join(dataDir, 'servers', hostname()) : dataDir,
    uploadsDir: folder(given.UPLOADS_DIR ?? path.join(dataDir, 'uploads')),
    distDir: inPackage('dist'),
    databaseUrl: given.DATABASE_URL,
    sharedDatabase: 'DATABASE_URL' in given,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `Virtual Classroom <no-reply@${new URL(publicUrl).hostname}>`,
    janus: given.JANUS_URLS?.map((url) => ({ url, secret: given.JANUS_SECRET })),
    mediaPublicIp: given.MEDIA_PUBLIC_IP,
    mediaPorts: given.MEDIA_PORTS ?? [20000, 29999],
    turn: given.TURN_URLS ? { urls: given.TURN_URLS, secret: given.TURN_SECRET } : null,
    phoneApps: {
      iosAppId: given.IOS_APP_ID,
      androidPackage: given.ANDROID_PACKAGE,
      androidFingerprints: given.ANDROID_FINGERPRINTS ?? [],
    },
  };
}
