import { useEffect } from 'react';

/** Hears Escape while nothing has the focus, as when a button went away on being pressed. */
export function useStrayEscape(onEscape) {
  useEffect(() => {
    function listen({ key, target }) {
      if (key !== 'Escape' || target !== document.body) return;
      if (!document.querySelector('[aria-modal]')) onEscape();
    }
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, [onEscape]);
}
