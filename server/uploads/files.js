import { rm } from 'node:fs/promises';
import path from 'node:path';

import { fileUrlOf, uploadIdOf } from '#rules/files.js';

import { clearDeadline } from '../core/deadlines.js';
import { invalid } from '../core/errors.js';

/** The deadline that every upload has until something refers to it. */
export const UNUSED = 'upload:unused';

export const uploadView = ({ id, name, size }) => ({ id, fileUrl: fileUrlOf(id), name, size });

/**
 * `{ id, fileUrl, name, size }` of a file that this person uploaded, else a refusal. Call it in the
 * transaction that stores a reference to the file: once that commits, the file is kept for good.
 */
export async function findOwnUpload(tx, fileUrl, userId) {
  const find = () =>
    tx.row('select id, name, size from uploads where id = $1 and user_id = $2', [
      uploadIdOf(fileUrl),
      userId,
    ]);
  const own = await find();
  if (own) await clearDeadline(tx, UNUSED, own.id);
  // Clearing waits for a removal that is under way, which the second look then sees.
  if (!own || !(await find())) throw invalid('That file is not on the server. Attach it again.');
  return uploadView(own);
}

export const eraseBytes = ({ uploadsDir }, uploadId) =>
  rm(path.join(uploadsDir, uploadId), { force: true });

export async function removeUnused(tx, { id: uploadId }, { settings }) {
  await tx.rows('delete from uploads where id = $1', [uploadId]);
  tx.afterCommit(() => eraseBytes(settings, uploadId));
}
