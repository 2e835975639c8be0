import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFocusOnMount } from '@/hooks/useFocusOnMount';
import { useStrayEscape } from '@/hooks/useStrayEscape';
import { themed } from '@/hooks/useTheme';
import { closePanel, useClassroom } from '@/stores/classroom';

// Keys pressed in a sheet that the panel has opened pass through here too, and are the sheet's.
function closeOnEscape({ nativeEvent: { key, isComposing }, currentTarget, target }) {
  if (key === 'Escape' && !isComposing && currentTarget.contains(target)) closePanel();
}

export function PanelFrame({ panel: { title, icon, wide, Component }, style }) {
  const styles = useStyles();
  const heading = useFocusOnMount();
  const params = useClassroom((state) => state.panel?.params);
  useStrayEscape(closePanel);
  return (
    <View
      role="region"
      aria-label={title}
      onKeyDownCapture={closeOnEscape}
      style={[styles.frame, wide && styles.wide, style]}
    >
      <Row style={styles.header}>
        <Icon name={icon} size={22} color="title" />
        <Text
          ref={heading}
          role="heading"
          aria-level={2}
          tabIndex={-1}
          variant="cardTitle"
          color="berry"
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton label="Close panel" icon="close" color="muted" onPress={closePanel} />
      </Row>
      <View style={styles.body}>
        <Component params={params} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.sheet, backgroundColor: colors.card },
  wide: { backgroundColor: colors.page },
  header: { paddingVertical: 2, paddingLeft: SPACE.large, paddingRight: SPACE.tight },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  body: { flex: 1 },
}));
