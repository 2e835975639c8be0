import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** One of several options: a checkbox, unless given `role="radio"`. */
export function Chip({ label, selected = false, role = 'checkbox', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {selected && <Icon name="checkmark" size={16} color="onFill" />}
      <Text variant="label" color={selected ? 'onFill' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Picks one of `options`, a list of `{ value, label }`. */
export function ChipChoice({ label, options, value, onChange }) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: 15,
    borderRadius: TARGET / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.berryFill, backgroundColor: colors.berryFill },
  label: { flexShrink: 1 },
}));
