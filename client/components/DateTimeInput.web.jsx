import { isValid } from 'date-fns/isValid';
import { useEffect, useRef } from 'react';
import { unstable_createElement as createElement } from 'react-native';

import { useBoxStyles } from '@/components/Input';
import { useScheme } from '@/hooks/useTheme';
import { whenText } from '@/utils/wording';

/** An HTML input that takes React Native styles. */
const BrowserInput = (props) => createElement('input', props);

export function DateTimeInput({ label, value, invalid, onChange }) {
  const styles = useBoxStyles();
  const colorScheme = useScheme();
  const input = useRef(null);

  // A half-typed date reads as empty. It becomes an invalid Date, so that the form refuses it
  // instead of dropping it.
  const report = ({ target }) =>
    onChange(target.value || target.validity.badInput ? new Date(target.value) : null);

  // Typing passes through other times, such as an hour that a change of clocks skips, so the box
  // is left alone until the focus has moved on.
  useEffect(() => {
    if (input.current === document.activeElement) return;
    if (!value) input.current.value = '';
    else if (isValid(value)) input.current.value = whenText(value, "yyyy-MM-dd'T'HH:mm");
  }, [value]);

  return (
    <BrowserInput
      ref={input}
      type="datetime-local"
      max="9999-12-31T23:59"
      aria-label={label}
      aria-invalid={invalid}
      style={[styles.box, invalid && styles.invalid, { colorScheme, boxSizing: 'border-box' }]}
      onChange={report}
      onBlur={report}
    />
  );
}
