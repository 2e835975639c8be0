import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS refuses a Modal while another is still fading out, and React Native never asks again. */
export function TopOverlay({ onClose, children }) {
  useEffect(() => void Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
