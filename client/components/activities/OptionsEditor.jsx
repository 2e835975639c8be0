import { StyleSheet } from 'react-native';

import { OptionMark, roleFor } from '@/components/activities/OptionRow';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/Input';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TARGET } from '@/constants/theme';
import { toggled } from '@/utils/lists';
import { ACTIVITY_LIMITS } from '#rules/activities.js';

const KEY_HINTS = { radio: 'mark the correct one', checkbox: 'mark all that are correct' };

const withoutOption = ({ options, correct }, gone) => ({
  options: options.filter((_, index) => index !== gone),
  correct: correct.filter((index) => index !== gone).map((index) => index - Number(index > gone)),
});

/** A choice question's options, and its key when it is `scored`. */
export function OptionsEditor({ name, question, scored, onChange }) {
  const { options, correct } = question;
  const role = roleFor(question.kind);
  const mark = (index) =>
    onChange({ correct: role === 'radio' ? [index] : toggled(correct, index) });
  return (
    <Stack
      gap="small"
      role={scored && role === 'radio' ? 'radiogroup' : 'group'}
      aria-label="Options"
    >
      <Text variant="label">{scored ? `Options: ${KEY_HINTS[role]}` : 'Options'}</Text>
      {options.map((_, index) => (
        <Row key={index} gap="tight">
          {scored && (
            <Touchable
              role={role}
              aria-label={`Option ${index + 1} is correct`}
              aria-checked={correct.includes(index)}
              style={styles.mark}
              onPress={() => mark(index)}
            >
              <OptionMark role={role} selected={correct.includes(index)} />
            </Touchable>
          )}
          <TextField
            grow
            hideLabel
            name={`${name}.options[${index}]`}
            label={`Option ${index + 1}`}
            placeholder={`Option ${index + 1}`}
          />
          <IconButton
            label={`Remove option ${index + 1}`}
            icon="close"
            color="muted"
            disabled={options.length <= 2}
            onPress={() => onChange(withoutOption(question, index))}
          />
        </Row>
      ))}
      {options.length < ACTIVITY_LIMITS.options && (
        <Row>
          <Button
            compact
            kind="link"
            icon="add"
            label="Add option"
            onPress={() => onChange({ options: [...options, ''] })}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  mark: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
