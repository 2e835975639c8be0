import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A ref for the element that a screen reader should move to when it appears. */
export function useFocusOnMount() {
  const ref = useRef(null);
  useEffect(() => void AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus'), []);
  return ref;
}
