import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange) {
  const watches = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, onChange),
  );
  return () => watches.forEach((watch) => watch.remove());
}

export const useKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
