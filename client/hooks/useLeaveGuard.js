import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { askToConfirm } from '@/services/feedback';
import { warnBeforeUnload } from '@/services/unloadWarning';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Keeps a screen with `unsaved` work open, and calls `onLeave` when someone tries to leave it. */
export function useHoldOnLeave(unsaved, onLeave) {
  usePreventRemove(unsaved, onLeave);
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);
}

/** Asks before a screen with `unsaved` work is left. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  useHoldOnLeave(unsaved, async ({ data }) => {
    if (await askToConfirm(QUESTION)) navigation.dispatch(data.action);
  });
}
