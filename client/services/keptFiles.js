import { File, Paths } from 'expo-file-system';

// The picker's copy is in the cache folder, which the system may empty at any time.
const keptFile = (key) => new File(Paths.document, `answer-${key}`);

export const keepFile = (key, picked) => new File(picked.uri).copy(keptFile(key));

/** Where the bytes are, as `uploadFile` wants it, or null when they are gone. */
export async function findKeptFile(key) {
  const file = keptFile(key);
  return file.exists ? { uri: file.uri } : null;
}

export async function discardKeptFile(key) {
  const file = keptFile(key);
  if (file.exists) file.delete();
}
