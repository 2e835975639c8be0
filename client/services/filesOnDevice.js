import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { serverOrigin } from '@/config/server';
import { api } from '@/services/api';
import { useAccount } from '@/stores/account';

/** React Native reads the file at `uri` itself. Android refuses a part without a type. */
export const asFormPart = ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType ?? 'application/octet-stream',
});

export async function saveDownload(path, name) {
  const folder = new Directory(Paths.cache, 'downloads');
  folder.create({ idempotent: true });
  // Paths leaves [ ] | and ^ unescaped, and Android refuses an address that has them.
  const file = new File(Paths.join(folder, name).replace(/[[\]|^]/g, encodeURIComponent));
  try {
    await File.downloadFileAsync(serverOrigin() + path, file, {
      headers: { Authorization: `Bearer ${useAccount.getState().token}` },
      idempotent: true,
    });
  } catch {
    // The native download drops the server's reason, which asking for one byte brings out.
    await api.get(path, { headers: { Range: 'bytes=0-0' } });
    throw new Error('The file could not be saved. Check your connection and free space.');
  }
  await shareAsync(file.uri, { dialogTitle: name });
}
