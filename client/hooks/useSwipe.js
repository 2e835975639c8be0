import { useRef } from 'react';

const SWIPE_DISTANCE = 48;

/** Props for a View that call `onSwipe(1)` for a swipe to the left, and `onSwipe(-1)` to the right. */
export function useSwipe(onSwipe) {
  const startX = useRef(0);
  const travel = ({ nativeEvent }) => startX.current - nativeEvent.pageX;
  const isFarEnough = (event) => Math.abs(travel(event)) > SWIPE_DISTANCE;
  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      startX.current = nativeEvent.pageX;
      return false;
    },
    onMoveShouldSetResponderCapture: isFarEnough,
    onResponderRelease: (event) => isFarEnough(event) && onSwipe(Math.sign(travel(event))),
  };
}
