import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/theme';

const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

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
