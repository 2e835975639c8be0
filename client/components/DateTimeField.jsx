import { useField } from 'formik';

import { DateTimeInput } from '@/components/DateTimeInput';
import { IconButton } from '@/components/IconButton';
import { Labelled } from '@/components/Input';
import { Row, Stack } from '@/components/Stack';
import { localZone } from '@/utils/wording';

/** The form's field `name`, a Date or null, in the user's zone. An `optional` one can be cleared. */
export function DateTimeField({ name, label, hint, optional }) {
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  const problem = touched ? error : undefined;
  const zone = `Time zone: ${localZone().replaceAll('_', ' ')}.`;
  return (
    <Labelled label={label} hint={hint ? `${hint} ${zone}` : zone} error={problem}>
      <Row>
        <Stack grow>
          <DateTimeInput
            label={label}
            value={value}
            invalid={Boolean(problem)}
            onChange={(moment) => setValue(moment)}
          />
        </Stack>
        {optional && value && (
          <IconButton
            label="Clear the date"
            icon="close-circle"
            color="muted"
            onPress={() => setValue(null)}
          />
        )}
      </Row>
    </Labelled>
  );
}
