import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { AboveSheets } from '@/components/AboveSheets';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TopOverlay } from '@/components/TopOverlay';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { useQuestion } from '@/services/feedback';

function Question({ title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer }) {
  const styles = useStyles();
  return (
    <TopOverlay title={title} onClose={() => answer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centered}
      >
        <Stack style={styles.dialog}>
          <Icon
            name={danger ? 'alert-circle' : 'help-circle'}
            size={60}
            color={danger ? 'danger' : 'title'}
            style={styles.icon}
          />
          <Text role="heading" variant="dialog" centered>
            {title}
          </Text>
          <Text color="muted" centered>
            {message}
          </Text>
          <Row gap="medium">
            <Button
              label={cancelLabel}
              kind="quiet"
              style={styles.half}
              onPress={() => answer(false)}
            />
            <Button
              label={confirmLabel}
              kind={danger ? 'danger' : 'confirm'}
              style={styles.half}
              onPress={() => answer(true)}
            />
          </Row>
        </Stack>
      </ScrollView>
    </TopOverlay>
  );
}

function ToastNotice({ isVisible, type, text1, text2 }) {
  const styles = useStyles();
  if (!isVisible) return null;
  const look = type === 'error' ? { tone: 'danger' } : { icon: 'checkmark-circle' };
  return <Notice message={text1} detail={text2} style={styles.toast} {...look} />;
}

const renderToast = (toast) => <ToastNotice {...toast} />;
const TOASTS = { success: renderToast, error: renderToast };

/** The app's one dialog and one toast. */
export function FeedbackHost() {
  const question = useQuestion((state) => state.question);
  const { top } = useSafeAreaInsets();
  return (
    <>
      {question && <Question {...question} />}
      <AboveSheets>
        <Toast config={TOASTS} topOffset={top + SPACE.medium} />
      </AboveSheets>
    </>
  );
}

const useStyles = themed((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: 25,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...SHADOW.dialog,
  },
  icon: { alignSelf: 'center' },
  half: { flex: 1, paddingHorizontal: SPACE.small },
  // Taps pass through to the controls that it covers.
  toast: { width: '90%', maxWidth: 420, pointerEvents: 'none', ...SHADOW.dialog },
}));
