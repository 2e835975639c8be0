import { useField, useFormikContext } from 'formik';
import { TextInput } from 'react-native';

import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { FONTS, RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themed, useColors } from '@/hooks/useTheme';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}

/** Puts a label above a control, and its error or else its hint below. */
export function Labelled({ label, hideLabel, hint, error, grow, children }) {
  return (
    <Stack gap="tight" grow={grow}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** A labelled text box for use on a card. With `hideLabel` only screen readers get the label. */
export function Input({ label, hideLabel, hint, error, grow, style, ...props }) {
  const styles = useBoxStyles();
  const colors = useColors();
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        // iOS brings a box out from under the keyboard only if the box does not scroll by itself.
        scrollEnabled={!props.multiline}
        placeholderTextColor={colors.muted}
        style={[styles.box, props.multiline && styles.multiline, error && styles.invalid, style]}
        {...props}
      />
    </Labelled>
  );
}

export function SearchInput(props) {
  return <Input hideLabel inputMode="search" autoCorrect={false} {...props} />;
}

/** An Input bound to the field `name` of the form around it. With `submits`, Enter sends it. */
export function TextField({ name, submits, ...props }) {
  const { isSubmitting, submitForm } = useFormikContext();
  const [field, { touched, error }, { setValue }] = useField(name);
  return (
    <Input
      value={String(field.value ?? '')}
      onChangeText={(text) => setValue(text)}
      // Text that the schema reads as a list has a list of errors.
      error={touched ? [error].flat().find(Boolean) : undefined}
      {...(submits && {
        enterKeyHint: 'go',
        blurOnSubmit: false,
        onSubmitEditing: () => isSubmitting || submitForm(),
      })}
      {...props}
    />
  );
}

export const useBoxStyles = themed((colors) => ({
  box: {
    minHeight: 48,
    padding: SPACE.medium,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.page,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
