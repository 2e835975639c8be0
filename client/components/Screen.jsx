import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/Backdrop';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, ROOMY_HEIGHT, SHADOW, SPACE, WIDTHS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** A page: the blob, a header card with `actions` at its end, and the rest for `children`. */
export function Screen({ title, subtitle, icon, onBack, actions, children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const roomy = width >= WIDTHS.twoColumns && height >= ROOMY_HEIGHT;
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Backdrop />
      <SafeAreaView
        edges={aboveTabBar ? ['top', 'left', 'right'] : undefined}
        style={styles.column}
      >
        <Row gap={roomy ? 'large' : 'small'} style={[styles.header, roomy && styles.roomyHeader]}>
          {onBack && <IconButton label="Back" icon="arrow-back" color="title" onPress={onBack} />}
          {icon && (roomy || !onBack) && <Icon name={icon} size={roomy ? 48 : 36} color="title" />}
          <View style={styles.fill}>
            <Text
              role="heading"
              variant={roomy ? 'screen' : 'screenCompact'}
              color="title"
              numberOfLines={2}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </Row>
        <View style={styles.fill}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** Scrolling content at a readable width, for a form or a report. */
export function ScrollBody({ children }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      <Stack gap="large" style={styles.body}>
        {children}
      </Stack>
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: WIDTHS.page, alignSelf: 'center' },
  fill: { flex: 1 },
  header: {
    marginTop: SPACE.large,
    marginBottom: SPACE.small,
    marginHorizontal: SPACE.gutter,
    paddingVertical: SPACE.medium,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.header,
    backgroundColor: colors.card,
    ...SHADOW.header,
  },
  roomyHeader: { marginTop: 50, paddingVertical: SPACE.gutter, paddingHorizontal: 24 },
  body: {
    width: '100%',
    maxWidth: 860,
    alignSelf: 'center',
    paddingTop: SPACE.small,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.listEnd,
  },
}));
