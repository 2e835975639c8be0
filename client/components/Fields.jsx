import { useField } from 'formik';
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

const LONGEST_IN_LARGE_TYPE = 9;

/** A short code, large enough to compare with one on a board or in a message. */
export function CodeField(props) {
  const [{ value }] = useField(props.name);
  const style = [styles.code, value.length > LONGEST_IN_LARGE_TYPE && styles.long];
  return <TextField submits autoFocus autoCorrect={false} style={style} {...props} />;
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: FONTS.medium,
    fontSize: 24,
    letterSpacing: 6,
    textAlign: 'center',
  },
  long: { fontSize: 18, letterSpacing: 0 },
});
