import { IconButton } from '@/components/IconButton';
import { Input, Labelled } from '@/components/Input';
import { Row } from '@/components/Stack';
import { RADIUS, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** A number to type, or to tap up and down. `text` is what its box holds, where 0 is left blank. */
export function Stepper({ label, noun, text, error, min, max, step = 1, placeholder, onChange }) {
  const styles = useStyles();
  const value = Math.round(Number(text)) || 0;
  const nudge = (by) => onChange(String(Math.min(max, Math.max(min, value + by)) || ''));
  return (
    <Labelled grow label={label} error={error}>
      <Row style={styles.stepper}>
        <IconButton
          label={`Fewer ${noun}`}
          icon="remove"
          color="berry"
          disabled={value <= min}
          onPress={() => nudge(-step)}
        />
        <Input
          grow
          hideLabel
          selectTextOnFocus
          label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          placeholder={placeholder}
          value={text}
          onChangeText={onChange}
          style={styles.box}
        />
        <IconButton
          label={`More ${noun}`}
          icon="add"
          color="berry"
          disabled={value >= max}
          onPress={() => nudge(step)}
        />
      </Row>
    </Labelled>
  );
}

const useStyles = themed((colors) => ({
  stepper: { gap: 0, borderRadius: RADIUS.control, backgroundColor: colors.page },
  box: { minHeight: TARGET, padding: 0, textAlign: 'center' },
}));
