import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { clockRestored, serverNow } from '@/services/serverClock';
import { useAccount } from '@/stores/account';
import { BLANK_SHEET, isWorthKeeping } from '@/utils/answerSheet';

/** All by storage key, which names the account, so nobody sees or sends another person's answers. */
export const useAnswerSheets = create(() => ({
  sheets: {},
  /** `{ failures, retryAt }` for a sheet that could not reach the server. */
  stalled: {},
  /** True for a sheet that the device had no room for. */
  unstored: {},
}));

const prefixOf = (userId) => `answers:${userId}:`;
const ownPrefix = () => prefixOf(useAccount.getState().user?.id);

export const sheetKey = (activityId) => ownPrefix() + activityId;
export const isOwnKey = (key) => key.startsWith(ownPrefix());
export const sheetAt = (key) => useAnswerSheets.getState().sheets[key];

export const ownSheets = (sheets) =>
  Object.keys(sheets)
    .filter(isOwnKey)
    .map((key) => sheets[key]);

export const noteForSheet = (part, key, value) =>
  useAnswerSheets.setState((state) =>
    state[part][key] === value ? state : { [part]: { ...state[part], [key]: value } },
  );

/** Applies `change(sheet)` at once, and resolves when the device has stored the result. */
export function changeSheet(key, change) {
  const before = sheetAt(key) ?? BLANK_SHEET;
  const sheet = { ...before, ...change(before) };
  noteForSheet('sheets', key, sheet);
  const storing = isWorthKeeping(sheet, serverNow())
    ? AsyncStorage.setItem(key, JSON.stringify(sheet))
    : AsyncStorage.removeItem(key);
  return storing.then(
    () => noteForSheet('unstored', key, undefined),
    () => noteForSheet('unstored', key, true),
  );
}

/** Reads the signed-in person's stored sheets. Another browser tab may have stored newer ones. */
export async function restoreSheets() {
  await clockRestored;
  const pairs = await AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter(isOwnKey));
  for (const [key, stored] of pairs) {
    const sheet = JSON.parse(stored);
    if (sheet?.changedAt > (sheetAt(key)?.changedAt ?? -1)) changeSheet(key, () => sheet);
  }
}

// Someone who signs out leaves on the device only the work that the server does not have.
useAccount.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  const sheets = { ...useAnswerSheets.getState().sheets };
  for (const [key, { unsaved, tappedAt }] of Object.entries(sheets)) {
    if (unsaved.length > 0 || tappedAt) continue;
    delete sheets[key];
    AsyncStorage.removeItem(key).catch(() => {});
  }
  useAnswerSheets.setState({ sheets });
});
