import * as yup from 'yup';

import { id } from '#rules/fields.js';

import { notFound } from '../core/errors.js';
import { route } from '../core/operations.js';

// The same answer for a file that is someone else's, so that an address gives nothing away.
const noSuchFile = () => notFound('That file does not exist, or was not sent to you.');

async function mayOpen(upload, userId, services) {
  if (upload.userId === userId) return true;
  for (const feature of services.features) {
    if (await feature.mayOpenFile?.({ uploadId: upload.id, userId }, services)) return true;
  }
  return false;
}

/** Whatever its name or content, a browser saves it and never shows or runs it. */
const sendAsDownload = (res, upload, root) =>
  new Promise((resolve, reject) => {
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Cache-Control': 'no-store, no-transform',
    };
    res.download(upload.id, upload.name, { root, headers }, (error) => {
      if (error && !res.destroyed) reject(error);
      else resolve();
    });
  });

export const downloadRoute = route('GET /uploads/:uploadId', {
  capability: 'readAccount',
  schema: yup.object({ uploadId: id() }),
  async handler({ input, actor, res }, services) {
    const upload = await services.db.row('select id, user_id, name from uploads where id = $1', [
      input.uploadId,
    ]);
    if (!upload || !(await mayOpen(upload, actor.userId, services))) throw noSuchFile();
    await sendAsDownload(res, upload, services.settings.uploadsDir);
  },
});
