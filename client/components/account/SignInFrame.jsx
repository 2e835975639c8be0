import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClassArtwork } from '@/components/account/ClassArtwork';
import { Curve } from '@/components/Backdrop';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SHADOW, SPACE, WIDTHS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

const ABOVE = 'M0 0H100V76C90 100 72 98 54 88C36 78 14 96 0 72Z';
const BESIDE = 'M0 0H92C103 16 97 30 91 44C84 60 106 78 94 100H0Z';

// What an upright phone keeps for the form, so that its main button shows without scrolling.
const FORM_HEIGHT = 520;
const LOWEST_ARTWORK = 130;

export function SignInTitle(props) {
  return <Text role="heading" variant="display" color="berry" centered {...props} />;
}

/**
 * Artwork above the form, or beside it in one card on wide screens. Both are the same tree, so
 * turning a tablet loses nothing that was typed.
 */
export function SignInFrame({ children }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const wide = width >= WIDTHS.splitSignIn;
  const above = {
    height: top + Math.max(LOWEST_ARTWORK, Math.min(400, height - top - FORM_HEIGHT)),
    paddingTop: top + SPACE.large,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {!wide && <StatusBar style="light" />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={wide ? styles.centered : { paddingBottom: bottom }}
      >
        <View style={wide && [styles.split, { minHeight: Math.min(700, height * 0.85) }]}>
          <View style={wide ? styles.beside : above}>
            <Curve outline={wide ? BESIDE : ABOVE} color="brandFill" style={styles.blob} />
            <Text variant={wide ? 'screenCompact' : 'dialog'} color="onFill" centered>
              Virtual Classroom
            </Text>
            <View aria-hidden style={styles.artwork}>
              <ClassArtwork />
            </View>
            {wide && (
              <Text variant="strong" color="onFill" centered>
                A video meeting that works like a classroom
              </Text>
            )}
          </View>
          <View style={[styles.formSide, wide && styles.half]}>
            <Stack role="main" style={[styles.form, !wide && styles.card]}>
              {children}
            </Stack>
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  centered: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.gutter },
  split: {
    width: '85%',
    maxWidth: 1200,
    alignSelf: 'center',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.signIn,
    backgroundColor: colors.card,
    ...SHADOW.header,
  },
  beside: { width: '52%', gap: SPACE.large, padding: 44, paddingRight: '8%' },
  blob: { bottom: 0, left: 0 },
  artwork: { flex: 1 },
  half: { flex: 1 },
  formSide: { alignItems: 'center', justifyContent: 'center', padding: SPACE.gutter },
  form: { width: '100%', maxWidth: 420, padding: SPACE.gutter },
  card: { borderRadius: RADIUS.sheet, backgroundColor: colors.card, ...SHADOW.card },
}));
