import { setStringAsync } from 'expo-clipboard';

import { showFailure, showToast } from '@/services/feedback';

export async function copyText(what, text) {
  if (await setStringAsync(text)) showToast(`${what} copied`, text);
  else showFailure({ message: `${what} could not be copied: ${text}` });
}
