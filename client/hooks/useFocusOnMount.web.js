import { useEffect, useRef } from 'react';

/** A ref for the element that takes the keyboard's focus when it appears, and gives it back. */
export function useFocusOnMount() {
  const ref = useRef(null);
  useEffect(() => {
    const opener = document.activeElement;
    ref.current.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, []);
  return ref;
}
