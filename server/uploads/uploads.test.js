import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs, { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { UPLOADS } from '#rules/files.js';
import { DAY, HOUR, LIMITS } from '#rules/limits.js';

import { upload } from '../../simulation/uploads.js';
import { serveForTests } from '../../testing/server.js';
import { eventually } from '../../testing/waiting.js';
import { findOwnUpload } from './files.js';

const { school, services, db, clock, advance, stranger } = await serveForTests();

const filesOnDisk = () => readdir(services.settings.uploadsDir);

/** Sends the start of an upload that claims to be this long, and no more. */
function startUpload(person, bytes) {
  const sending = request(`${person.origin}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${person.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': bytes,
    },
  });
  sending.on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  sending.write(Buffer.alloc(100_000));
  return sending;
}

test('exactly 25 MB goes up and comes down whole, and one byte more is refused', async () => {
  const person = await school.signUp('Ada');
  const bytes = randomBytes(LIMITS.fileBytes + 1);
  const { fileUrl, size } = await upload(person, 'big.bin', bytes.subarray(1));
  assert.equal(size, 25 * 1024 * 1024);
  const back = await (await person.fetch('GET', fileUrl)).arrayBuffer();
  assert.ok(bytes.subarray(1).equals(Buffer.from(back)));

  const before = await filesOnDisk();
  await assert.rejects(upload(person, 'big.bin', bytes), { status: 413, message: /over 25 MB/ });
  assert.deepEqual(await filesOnDisk(), before);
});

test('a far larger file is refused before it has been sent', async () => {
  const sending = startUpload(await school.signUp('Ada'), 2 * LIMITS.fileBytes);
  const [response] = await once(sending, 'response');
  assert.equal(response.statusCode, 413);
  assert.match((await json(response)).error.message, /over 25 MB/);
  sending.destroy();
});

test('an upload that is cut leaves nothing behind', async () => {
  const person = await school.signUp('Ada');
  const traces = async () => [
    await filesOnDisk(),
    await db.rows('select id from uploads union all select subject_id from deadlines order by 1'),
  ];
  const before = await traces();
  const sending = startUpload(person, 1_000_000);
  await eventually(async () => assert.equal((await filesOnDisk()).length, before[0].length + 1));
  sending.destroy();
  await eventually(async () => assert.deepEqual(await traces(), before));
});

test('the part of a file that its server never finished with is erased by a deadline', async () => {
  const before = await filesOnDisk();
  const sending = startUpload(await school.signUp('Ada'), 1_000_000);
  await eventually(async () => assert.equal((await filesOnDisk()).length, before.length + 1));
  await advance(2 * HOUR);
  assert.deepEqual(await filesOnDisk(), before);
  sending.destroy();
});

test('names in any script survive, and every file is served as a download', async () => {
  const person = await school.signUp('Ada');
  for (const name of ['実験ノート.html', 'ورقة "العمل".svg', 'Résumé; 50% 🧪.pdf', 'café.txt']) {
    const stored = await upload(person, name, '<p>Hello</p>');
    assert.equal(stored.name, name);
    const { headers } = await person.fetch('GET', stored.fileUrl);
    const [, encoded] = headers.get('content-disposition').match(/^attachment;.*UTF-8''(.*)$/);
    assert.equal(decodeURIComponent(encoded), name);
    assert.equal(headers.get('content-type'), 'application/octet-stream');
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  }
});

test("a name field wins over a phone's percent-encoded file name", async () => {
  const form = new FormData();
  form.append('name', 'Σχέδιο 1.pdf');
  form.append('file', new Blob(['plan']), encodeURIComponent('Σχέδιο 1.pdf'));
  assert.equal((await (await school.signUp('Ada')).post('/uploads', form)).name, 'Σχέδιο 1.pdf');
});

test('anything but one file with content is refused, and nothing is kept', async () => {
  const person = await school.signUp('Ada');
  const before = await filesOnDisk();
  const formOf = (...fields) => {
    const form = new FormData();
    fields.forEach((field) => form.append(field, new Blob(['text']), 'a.txt'));
    return form;
  };
  for (const body of [{}, formOf(), formOf('other'), formOf('file', 'file')]) {
    await assert.rejects(person.post('/uploads', body), { status: 400, message: /one file/ });
  }
  await assert.rejects(upload(person, 'a.txt', ''), { status: 400, message: /empty/ });
  assert.deepEqual(await filesOnDisk(), before);
});

test('a guest cannot upload, and a file that was sent to nobody is only for its owner', async () => {
  const [owner, other] = [await school.signUp('Ada'), await school.signUp('Ben')];
  await assert.rejects(upload(await school.guest('Gus'), 'a.txt', 'a'), { code: 'unverified' });
  const { fileUrl } = await upload(owner, 'a.txt', 'a');
  await assert.rejects(other.get(fileUrl), { status: 404 });
  await assert.rejects(stranger.get(fileUrl), { status: 401 });
  await assert.rejects(findOwnUpload(db, fileUrl, other.id), { status: 400 });
});

test('the quota holds against uploads made together, and frees up with time', async () => {
  const person = await school.signUp('Ada');
  await db.rows(`insert into uploads values ($1, $2, 'earlier', $3, $4)`, [
    randomUUID(),
    person.id,
    UPLOADS.quotaBytes - 10,
    clock.now(),
  ]);
  const tries = await Promise.allSettled([1, 2, 3].map(() => upload(person, 'a.txt', '12345')));
  const refusals = tries.filter((each) => each.reason).map((each) => each.reason.message);
  assert.equal(refusals.length, 1);
  assert.match(refusals[0], /2 GB in 30 days/);
  await advance(UPLOADS.quotaDays * DAY + HOUR);
  assert.equal((await upload(person, 'a.txt', '12345')).size, 5);
});

test('uploads stop before they fill the disk that the database may share', async (t) => {
  const person = await school.signUp('Ada');
  const before = await filesOnDisk();
  t.mock.method(fs, 'statfs', async () => ({ bsize: 1024 ** 2, bavail: 100 }));
  await assert.rejects(upload(person, 'a.txt', 'a'), { status: 503, message: /nearly full/ });
  assert.deepEqual(await filesOnDisk(), before);
});

test('an upload is removed in the end, unless something has referred to it', async () => {
  const person = await school.signUp('Ada');
  const [used, unused] = [await upload(person, 'a', 'a'), await upload(person, 'b', 'b')];
  await advance((UPLOADS.unusedDays - 1) * DAY);
  assert.deepEqual(await findOwnUpload(db, used.fileUrl, person.id), used);
  await advance(2 * DAY);
  assert.deepEqual(await filesOnDisk(), [used.id]);
  await assert.rejects(findOwnUpload(db, unused.fileUrl, person.id), /Attach it again/);
});
