import { ActivityIndicator, StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export function Spinner({ caption = 'Loading…' }) {
  const colors = useColors();
  return (
    <Stack style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={colors.title} />
      <Text role="status">{caption}</Text>
    </Stack>
  );
}

/**
 * Shows a query's spinner, its retry banner, and `children(data)`. Data that was loaded earlier
 * stays while the server is out of reach, but not once it refuses.
 */
export function Fetched({ query, children }) {
  const { data, error, isFetching, refetch } = query;
  if (data === undefined && !error) return <Spinner />;
  const retry = { label: 'Retry', busy: isFetching, onPress: () => refetch() };
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          message={error.message}
          action={error.transient && retry}
          style={styles.banner}
        />
      )}
      {data !== undefined && (!error || error.transient) && children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { alignItems: 'center', padding: 40 },
  banner: { marginVertical: SPACE.small, marginHorizontal: SPACE.gutter },
});
