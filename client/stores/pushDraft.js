import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { pickFile, uploadFile } from '@/services/files';
import { useAccount } from '@/stores/account';
import { sendToClass } from '@/stores/classroom';
import { PUSH_EVENTS } from '#rules/pushes.js';

const BLANK = {
  body: '',
  /** The attached file, once it is on the server. */
  file: null,
  /** `{ picked, progress, failure, cancel }` for a file that is not there yet. */
  upload: null,
  /** The `{ clientId, content }` of a send that was never answered. */
  lastTry: null,
};

/** What staff are about to send. It outlives the composer, a dropped connection and a reload. */
export const usePushDraft = create(
  persist(() => ({ ...BLANK, owner: null }), {
    name: 'push-draft',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ upload, ...kept }) => kept,
  }),
);

const { setState: set, getState: get } = usePushDraft;

export function removeAttachment() {
  get().upload?.cancel?.();
  set({ file: null, upload: null });
}

/** Devices are shared, so a draft is kept only for the person and the class that it was typed in. */
export function claimDraft(owner) {
  if (get().owner === owner) return;
  removeAttachment();
  set({ ...BLANK, owner });
}

useAccount.subscribe(({ user }, before) => {
  if (before.user && !user) claimDraft(null);
});

export const setDraftBody = (body) => set({ body });

export async function uploadAttachment(picked) {
  const controller = new AbortController();
  const { signal } = controller;
  const show = (state) => signal.aborted || set(state);
  const onProgress = (progress) =>
    show({ upload: { picked, progress, cancel: () => controller.abort() } });
  onProgress(0);
  try {
    show({ file: await uploadFile(picked, { signal, onProgress }), upload: null });
  } catch (failure) {
    show({ upload: { picked, failure } });
  }
  // Progress is throttled, so a last report can come after the answer.
  controller.abort();
}

export async function chooseAttachment() {
  try {
    const picked = await pickFile();
    if (picked) await uploadAttachment(picked);
  } catch (failure) {
    set({ upload: { failure } });
  }
}

/** Sending the same thing again after a failure reuses its id, so it can never arrive twice. */
export async function sendDraft({ roomIds, body, fileUrl }) {
  const { lastTry, body: typed, file } = get();
  const content = JSON.stringify([roomIds, body, fileUrl]);
  const clientId = lastTry?.content === content ? lastTry.clientId : randomUUID();
  set({ lastTry: { clientId, content } });
  await sendToClass(PUSH_EVENTS.push, { clientId, roomIds, body, fileUrl });
  // Whatever was typed or attached while it was on its way stays.
  set((now) => ({
    lastTry: null,
    body: now.body === typed ? '' : now.body,
    file: now.file === file ? null : now.file,
  }));
}
