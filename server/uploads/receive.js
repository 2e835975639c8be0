import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { promisify } from 'node:util';

import { addDays, addHours, subDays } from 'date-fns';
import multer from 'multer';

import { nothing } from '#rules/fields.js';
import { sizeProblem, tidyFileName, TOO_LARGE_MESSAGE, UPLOADS } from '#rules/files.js';
import { LIMITS } from '#rules/limits.js';

import { clearDeadline, setDeadline } from '../core/deadlines.js';
import { invalid, Refusal, tooLarge, unavailable } from '../core/errors.js';
import { route } from '../core/operations.js';
import { eraseBytes, UNUSED, uploadView } from './files.js';

// Room for a form's boundaries, headers and name field.
const FORM_BYTES = 16 * 1024;

const unreadable = () => invalid('Send one file as multipart form data, in a field named "file".');

async function refuseIfOverQuota(db, userId, bytes, now) {
  const { used } = await db.row(
    'select coalesce(sum(size), 0) as used from uploads where user_id = $1 and uploaded_at > $2',
    [userId, subDays(now, UPLOADS.quotaDays)],
  );
  if (used + bytes <= UPLOADS.quotaBytes) return;
  const quota = `${UPLOADS.quotaBytes / 1024 ** 3} GB in ${UPLOADS.quotaDays} days`;
  throw tooLarge(`One account can upload ${quota}, and this file would pass that.`);
}

async function refuseIfDiskIsLow({ settings, log }) {
  const { bavail, bsize } = await fs.statfs(settings.uploadsDir);
  if (bavail * bsize >= UPLOADS.reserveBytes) return;
  log.warn(`Uploads are refused until there is more room on the disk of ${settings.uploadsDir}`);
  throw unavailable("The server's disk is nearly full. Tell whoever runs it, and try again later.");
}

/** Streams the form's file into the uploads folder, where it is on the disk when this resolves. */
async function saveToDisk({ req, res }, id, { settings, log }) {
  const readForm = multer({
    storage: multer.diskStorage({
      destination: (_req, _file, give) => give(null, settings.uploadsDir),
      filename: (_req, _file, give) => give(null, id),
      flush: true,
    }),
    defParamCharset: 'utf8',
    limits: { fileSize: LIMITS.fileBytes, files: 1, parts: 8, fieldSize: 2048 },
  }).single('file');
  try {
    // multer would wait for ever on a request that was cut before it began to read.
    if (!req.destroyed) await promisify(readForm)(req, res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge(TOO_LARGE_MESSAGE);
    if (!error.syscall) throw unreadable();
    log.error({ err: error }, 'An upload could not be written');
    throw unavailable('The server could not store the file. Its disk may be full.');
  }
  if (!req.file) throw unreadable();

  const folder = await fs.open(settings.uploadsDir);
  await folder.sync().finally(() => folder.close());
  // Phones percent-encode the name in the file's own header, so the app also sends it as a field.
  const name = typeof req.body.name === 'string' ? req.body.name : req.file.originalname;
  return { id, name: tidyFileName(name), size: req.file.size };
}

async function record(tx, { id, name, size }, userId, now) {
  if (sizeProblem(size)) throw invalid(sizeProblem(size));
  await tx.row('select from users where id = $1 for no key update', [userId]);
  await refuseIfOverQuota(tx, userId, size, now);
  await tx.row(
    'insert into uploads (id, user_id, name, size, uploaded_at) values ($1, $2, $3, $4, $5)',
    [id, userId, name, size, now],
  );
  await setDeadline(tx, UNUSED, id, addDays(now, UPLOADS.unusedDays));
}

export const uploadRoute = route('POST /uploads', {
  capability: 'useAccount',
  schema: nothing,
  rate: UPLOADS.rate,
  status: 201,
  async handler({ actor, req, res }, services) {
    const { db, clock, settings } = services;
    const leastBytes = Math.max(1, Number(req.get('content-length') ?? 0) - FORM_BYTES);
    if (leastBytes > LIMITS.fileBytes) throw tooLarge(TOO_LARGE_MESSAGE);
    await refuseIfOverQuota(db, actor.userId, leastBytes, clock.now());
    await refuseIfDiskIsLow(services);

    const id = randomUUID();
    // Set first, so that even a server killed halfway leaves no stray bytes for long.
    await setDeadline(db, UNUSED, id, addHours(clock.now(), 2));
    try {
      const upload = await saveToDisk({ req, res }, id, services);
      await db.transaction((tx) => record(tx, upload, actor.userId, clock.now()));
      return uploadView(upload);
    } catch (error) {
      // After a fault the row may or may not be stored, so that case is left to the deadline.
      if (error instanceof Refusal && error.status < 500) {
        await eraseBytes(settings, id);
        await clearDeadline(db, UNUSED, id);
      }
      throw error;
    }
  },
});
