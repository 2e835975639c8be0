import { useCallback, useState } from 'react';

/** `[size, onLayout]` for a view. The size is 0 by 0 until it has been measured. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A screen that is covered by another measures 0 in browsers.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, onLayout];
}
