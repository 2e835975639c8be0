import { useEffect, useState } from 'react';

import { serverNow } from '@/services/serverClock';

/** The server's time in milliseconds, ticking. Keep it in a small component: each tick redraws. */
export function useServerNow(tickMs = 500) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}
