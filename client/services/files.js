import { getDocumentAsync } from 'expo-document-picker';

import { PUSHES } from '@/config/endpoints/pushes';
import { api } from '@/services/api';
import { refusedBy } from '@/services/failures';
import { asFormPart, saveDownload } from '@/services/filesOnDevice';
import { whileMoving } from '@/services/filesTransfer';
import { sizeProblem, tidyFileName } from '#rules/files.js';

function refuseBadSize({ size }) {
  const message = sizeProblem(size);
  if (message) throw refusedBy(400, { code: 'invalid', message });
}

/**
 * Opens the system's picker. Resolves to `{ name, size, mimeType, uri }`, in browsers with the Blob
 * as `file`, or to null when nothing is chosen. Rejects a file that the server would refuse.
 */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  refuseBadSize(assets[0]);
  return assets[0];
}

/** Resolves to `{ id, fileUrl, name, size }`. `onProgress` hears the share sent, from 0 to 1. */
export async function uploadFile(picked, { onProgress, signal } = {}) {
  refuseBadSize(picked);
  const form = new FormData();
  form.append('name', tidyFileName(picked.name));
  form.append('file', asFormPart(picked));
  return whileMoving(signal, (options, moved) =>
    api.postForm(PUSHES.uploads, form, {
      ...options,
      onUploadProgress({ progress = 0 }) {
        moved();
        onProgress?.(progress);
      },
    }),
  );
}

/** Fetches `path` as the signed-in person. Phones offer it to share or save; browsers save it. */
export const downloadFile = (path, name) => saveDownload(path, tidyFileName(name));
