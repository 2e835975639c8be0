import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, ROOMY_HEIGHT, SHADOW, SPACE, WIDTHS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/**
 * Open while mounted: a sheet from the bottom on phones, a dialog on wide screens. A tap outside
 * does not close it, so that typing is never lost by accident. The `footer` stays in view while the
 * rest scrolls, where the screen is tall enough or with `pinsFooter`.
 */
export function Sheet({ title, onClose, footer, pinsFooter, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDTHS.twoColumns;
  const pinned = Boolean(footer) && (pinsFooter || height >= ROOMY_HEIGHT);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clearOfNotch = { paddingTop: top, paddingRight: right, paddingLeft: left };
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, clearOfNotch, wide && styles.centered]}
      >
        <View style={[styles.sheet, wide ? styles.dialog : { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" variant="dialog" color="berry" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" color="muted" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
            {!pinned && footer}
          </ScrollView>
          {pinned && <Stack style={styles.footer}>{footer}</Stack>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...SHADOW.dialog,
  },
  dialog: { width: 520, borderRadius: RADIUS.sheet },
  header: { paddingTop: SPACE.medium, paddingLeft: SPACE.gutter, paddingRight: SPACE.medium },
  title: { flex: 1, minWidth: 0 },
  footer: {
    padding: SPACE.gutter,
    paddingTop: SPACE.large,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  body: { gap: SPACE.large, padding: SPACE.gutter, paddingTop: SPACE.small },
}));
