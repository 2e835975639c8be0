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

/** The top of the monitor. Close all is up here so that it is as far from Send as can be. */
export function MonitorTools({ round, filter }) {
  const styles = useStyles();
  const [tool, setTool] = useState(null);

  function setSearching(on) {
    filter.showFlaggedOnly(false);
    setTool(on ? 'search' : null);
  }

  if (tool === 'search') {
    return (
      <Row style={styles.tools}>
        <Input
          grow
          hideLabel
          autoFocus
          autoCorrect={false}
          label="Find a student or room"
          placeholder="Find a student or room"
          value={filter.search}
          onChangeText={filter.typeSearch}
          style={styles.search}
        />
        <Button compact kind="link" label="Done" onPress={() => setSearching(false)} />
      </Row>
    );
  }
  return (
    <Row wrap style={styles.tools}>
      <View style={styles.filter}>
        <Chip
          label={`Needs attention ${filter.concerns.size}`}
          selected={filter.flaggedOnly}
          onPress={() => filter.showFlaggedOnly(!filter.flaggedOnly)}
        />
      </View>
      <IconButton label="Find a student or room" icon="search" onPress={() => setSearching(true)} />
      <IconButton label="Timer" icon="timer-outline" onPress={() => setTool('timer')} />
      <Button
        compact
        kind="quiet"
        label="Close all"
        disabled={Boolean(round.closesAt)}
        onPress={closeAllRooms}
      />
      {tool === 'timer' && <TimerSheet round={round} onClose={() => setTool(null)} />}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  tools: { gap: 0, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
  filter: { flex: 1, alignItems: 'flex-start' },
  search: { minHeight: TARGET, paddingVertical: 0, backgroundColor: colors.card },
}));
