import { useEffect, useState } from 'react';

/** Gives the keyboard's focus back to whatever opened this component, once it is gone. */
export function useFocusReturn() {
  // Read while rendering, since a box with `autoFocus` has the focus before any effect runs.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
