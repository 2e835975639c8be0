import { StyleSheet } from 'react-native';

import { TextField } from '@/components/Input';
import { FONTS } from '@/constants/theme';

export function EmailField(props) {
  return (
    <TextField
      submits
      name="email"
      label="E-mail address"
      placeholder="name@school.edu"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NameField(props) {
  return (
    <TextField
      submits
      name="displayName"
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function LinkField(props) {
  return <TextField inputMode="url" autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** A short code, large enough to compare with one on a board or in a message. */
export function CodeField(props) {
  return <TextField submits autoFocus autoCorrect={false} style={styles.code} {...props} />;
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.medium, fontSize: 24, letterSpacing: 6, textAlign: 'center' },
});
