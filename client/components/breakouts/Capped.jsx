import { useState } from 'react';

import { Button } from '@/components/Button';
import { byName } from '@/utils/people';

const AT_A_TIME = 40;

/** `children(person)` in order of name, a few dozen at a time, as one room can hold hundreds. */
export function Capped({ people, children }) {
  const [limit, setLimit] = useState(AT_A_TIME);
  return (
    <>
      {[...people].sort(byName).slice(0, limit).map(children)}
      {people.length > limit && (
        <Button
          compact
          kind="link"
          label={`Show more (${people.length - limit} left)`}
          onPress={() => setLimit(limit * 2)}
        />
      )}
    </>
  );
}
