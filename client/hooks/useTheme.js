import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { PALETTES } from '@/constants/theme';

const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One subscription for the app, so that every part of a screen changes in the same render.
export const useScheme = create(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme(), true));

export const useColors = () => PALETTES[useScheme()];

/** Turns `(colors) => styles` into a hook that gives the sheet for the current colour scheme. */
export function themed(describe) {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useThemedStyles() {
    return sheets[useScheme()];
  };
}
