import { useState } from 'react';
import { View } from 'react-native';

import { TimerSheet } from '@/components/breakouts/TimerSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Row } from '@/components/Stack';
import { SPACE, TARGET } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { closeAllRooms } from '@/services/breakouts';

const SEARCH_LABEL = 'Find a student or room';

/** The top of the monitor. Close all is up here so that it is as far from Send as can be. */
export function MonitorTools({ round, view }) {
  const styles = useStyles();
  const [timing, setTiming] = useState(false);
  const filtered = view.kind === 'attention';

  if (view.kind === 'search') {
    return (
      <Row>
        <Input
          grow
          hideLabel
          autoFocus={!view.search}
          autoCorrect={false}
          label={SEARCH_LABEL}
          placeholder={SEARCH_LABEL}
          value={view.search}
          onChangeText={view.find}
          style={styles.search}
        />
        <Button compact kind="link" label="Done" onPress={() => view.show()} />
      </Row>
    );
  }
  return (
    <Row style={styles.tools}>
      <View style={styles.filter}>
        <Chip
          label={`Needs attention\u00a0${view.attentionCount}`}
          selected={filtered}
          style={styles.chip}
          onPress={() => view.show(filtered ? undefined : 'attention')}
        />
      </View>
      <IconButton label={SEARCH_LABEL} icon="search-outline" onPress={() => view.show('search')} />
      <IconButton label="Timer" icon="stopwatch-outline" onPress={() => setTiming(true)} />
      <Button
        compact
        kind="quiet"
        label="Close all"
        disabled={Boolean(round.closesAt)}
        onPress={closeAllRooms}
      />
      {timing && <TimerSheet round={round} onClose={() => setTiming(false)} />}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  tools: { gap: 0 },
  filter: { flex: 1, alignItems: 'flex-start' },
  chip: { paddingHorizontal: SPACE.small },
  search: { minHeight: TARGET, paddingVertical: 0, backgroundColor: colors.card },
}));
