import { createContext, use } from 'react';
import { Animated, useAnimatedValue } from 'react-native';

const OffsetsContext = createContext(null);

/** Scrolls both ways, and tells `onMove` each new offset as `{ x }` or `{ y }`. */
export function TwoWayScroll({ onMove, children }) {
  const offsets = { x: useAnimatedValue(0), y: useAnimatedValue(0) };
  const along = (axis) => ({
    bounces: false,
    overScrollMode: 'never',
    onScroll: Animated.event([{ nativeEvent: { contentOffset: { [axis]: offsets[axis] } } }], {
      useNativeDriver: true,
      listener: ({ nativeEvent }) => onMove({ [axis]: nativeEvent.contentOffset[axis] }),
    }),
  });
  return (
    <Animated.ScrollView {...along('y')}>
      <Animated.ScrollView horizontal {...along('x')}>
        <OffsetsContext value={offsets}>{children}</OffsetsContext>
      </Animated.ScrollView>
    </Animated.ScrollView>
  );
}

/** Stays at the `top` or `left` edge, by moving with the scroll on the native thread. */
export function Pinned({ edge, style, ...props }) {
  const { x, y } = use(OffsetsContext);
  const transform = [edge === 'top' ? { translateY: y } : { translateX: x }];
  return <Animated.View style={[style, { transform, zIndex: 1 }]} {...props} />;
}
