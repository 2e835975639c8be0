import { del, get, set } from 'idb-keyval';

// Stored as bytes: a picked File only points at the disk, where it can move or change.
export const keepFile = async (key, picked) => set(key, await picked.file.arrayBuffer());

export async function findKeptFile(key) {
  const bytes = await get(key);
  return bytes ? { file: new Blob([bytes]) } : null;
}

export const discardKeptFile = (key) => del(key);
