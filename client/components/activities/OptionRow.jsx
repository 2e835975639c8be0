import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
};

export const roleFor = (kind) => (kind === 'multi' ? 'checkbox' : 'radio');

export function OptionMark({ role, selected }) {
  return (
    <Icon name={MARKS[role][Number(selected)]} size={24} color={selected ? 'berry' : 'muted'} />
  );
}

/** A radio button or checkbox as wide as its list. Without `onPress` it only shows a choice. */
export function OptionRow({ role, label, detail, selected, onPress, children }) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      accessible
      role={role}
      aria-checked={selected}
      style={[styles.row, selected && styles.selected]}
      {...(onPress ? { onPress } : { 'aria-disabled': true })}
    >
      <OptionMark role={role} selected={selected} />
      <Stack grow gap="tight">
        <Text variant={detail ? 'strong' : 'body'}>{label}</Text>
        {detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {children}
    </Surface>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  selected: { borderColor: colors.berry },
}));
