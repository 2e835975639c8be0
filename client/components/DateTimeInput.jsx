import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useBoxStyles } from '@/components/Input';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { nextFullHour } from '@/utils/time';
import { whenText } from '@/utils/wording';

/** Android has one dialog for the day and another for the time. */
function askDayThenTime(value, onChange) {
  const ask = (mode, from, next) =>
    DateTimePickerAndroid.open({ mode, value: from, onValueChange: (_, picked) => next(picked) });
  ask('date', value, (day) => ask('time', day, onChange));
}

export function DateTimeInput({ label, value, invalid, onChange }) {
  const styles = useBoxStyles();

  if (Platform.OS === 'ios' && value) {
    return (
      <Row>
        <DateTimePicker
          mode="datetime"
          display="compact"
          accessibilityLabel={label}
          value={value}
          onValueChange={(_, picked) => onChange(picked)}
        />
      </Row>
    );
  }

  function choose() {
    const from = value ?? nextFullHour();
    if (Platform.OS === 'ios') onChange(from);
    else askDayThenTime(from, onChange);
  }

  const shown = value ? whenText(value, 'EEE d MMM yyyy, p') : 'Choose a date and time';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      style={[styles.box, invalid && styles.invalid]}
      onPress={choose}
    >
      <Text color={value ? 'text' : 'muted'}>{shown}</Text>
    </Touchable>
  );
}
