import * as yup from 'yup';

import { cleanText, ID_PATTERN } from './fields.js';
import { LIMITS } from './limits.js';

export const UPLOADS = {
  /** What one account may upload within `quotaDays`. */
  quotaBytes: 2 * 1024 ** 3,
  quotaDays: 30,
  /** Long enough for a submit that was queued offline to arrive after the holidays. */
  unusedDays: 90,
  /** Left free on the disk, since a database on the same one stops when it is full. */
  reserveBytes: 500 * 1024 ** 2,
  nameBytes: 255,
  rate: { points: 60, seconds: 60 },
};

export const TOO_LARGE_MESSAGE = 'That file is over 25 MB. Choose a smaller one.';

export const fileUrlOf = (uploadId) => `/uploads/${uploadId}`;

const FILE_URL = new RegExp(`^/uploads/(${ID_PATTERN})$`);

export const uploadIdOf = (fileUrl) => FILE_URL.exec(fileUrl)?.[1];

export const fileUrlField = () => yup.string().matches(FILE_URL, 'That is not an uploaded file.');

/** Why a file of this many bytes cannot be sent, or null when it can. */
export function sizeProblem(bytes) {
  if (bytes === 0) return 'That file is empty. Choose another one.';
  return bytes > LIMITS.fileBytes ? TOO_LARGE_MESSAGE : null;
}

const utf8Length = (text) => new TextEncoder().encode(text).length;

/** A name that any device can save under: no folders, nothing invisible, and not too long. */
export function tidyFileName(given) {
  const name = cleanText(given)
    .replace(/[\t\n]/g, ' ')
    .replace(/[/\\]/g, '_');
  if (/^\.*$/.test(name)) return 'file';
  if (utf8Length(name) <= UPLOADS.nameBytes) return name;

  const ending = `…${name.match(/\.\w{1,12}$/)?.[0] ?? ''}`;
  let start = '';
  for (const letter of name) {
    if (utf8Length(start + letter + ending) > UPLOADS.nameBytes) break;
    start += letter;
  }
  return start + ending;
}

/** "812 bytes", "34 KB", "2.5 MB" */
export function sizeText(bytes) {
  if (bytes < 1024) return `${bytes} ${bytes === 1 ? 'byte' : 'bytes'}`;
  if (bytes < 1000 * 1024) return `${Math.round(bytes / 1024)} KB`;
  return `${Number((bytes / 1024 ** 2).toFixed(1))} MB`;
}
