import { StyleSheet } from 'react-native';

import { Meter } from '@/components/Meter';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countOf } from '@/utils/wording';

function Votes({ label, votes, answered }) {
  return (
    <Stack gap="tight">
      <Row>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">
          {votes} · {Math.round((100 * votes) / (answered || 1))}%
        </Text>
      </Row>
      <Meter label={label} value={votes} max={answered} color="brand" />
    </Stack>
  );
}

/** A poll's answers so far, without names. */
export function Tally({ tally }) {
  return tally.map(({ id, prompt, answered, options, texts }) => (
    <Stack key={id} role="group" aria-label={prompt} gap="small">
      <Text variant="strong">{prompt}</Text>
      {options.map((option, index) => (
        <Votes key={index} {...option} answered={answered} />
      ))}
      {texts.map((text, index) => (
        <Text key={index} variant="secondary">
          “{text}”
        </Text>
      ))}
      <Text variant="caption" color="muted">
        {texts.length > 0 && texts.length < answered && `The latest ${texts.length} of `}
        {countOf(answered, 'answer')}
      </Text>
    </Stack>
  ));
}

const styles = StyleSheet.create({ label: { flex: 1, minWidth: 0 } });
