import { api } from '@/services/api';
import { whileMoving } from '@/services/filesTransfer';
import { MINUTE } from '#rules/limits.js';

export const asFormPart = (picked) => picked.file;

/** A refusal is JSON, also where bytes were asked for. */
const readBody = (bytes, headers) =>
  headers['content-type']?.startsWith('application/json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : new Blob([bytes], { type: 'application/octet-stream' });

export async function saveDownload(path, name) {
  const blob = await whileMoving(undefined, (options, moved) =>
    api.get(path, {
      ...options,
      responseType: 'arraybuffer',
      transformResponse: readBody,
      onDownloadProgress: moved,
    }),
  );
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
