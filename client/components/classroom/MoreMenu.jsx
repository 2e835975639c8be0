import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Card';
import { ControlRow } from '@/components/classroom/ControlButton';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { endClass } from '@/services/classCommands';

const END_CLASS = { title: 'End class', icon: 'stop-circle', press: endClass };

/** The controls that the bar has no room for. `clearance` is the padding that keeps it off the bar. */
export function MoreMenu({ controls, mayEnd, clearance, onClose }) {
  const styles = useStyles();
  const closing = (control) => ({
    ...control,
    press() {
      onClose();
      control.press();
    },
  });
  return (
    <Modal
      transparent
      aria-label="More"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, clearance]}>
        <View role="region" aria-label="More" style={styles.menu}>
          <ScrollView contentContainerStyle={styles.rows}>
            {controls.map((control) => (
              <ControlRow key={control.key} control={closing(control)} />
            ))}
            {mayEnd && controls.length > 0 && (
              <View style={styles.apart}>
                <Divider />
              </View>
            )}
            {mayEnd && <ControlRow color="danger" control={closing(END_CLASS)} />}
          </ScrollView>
        </View>
        <Pressable
          role="button"
          aria-label="Close menu"
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </View>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACE.small,
    backgroundColor: colors.scrim,
  },
  menu: {
    zIndex: 1,
    width: 260,
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...SHADOW.dialog,
  },
  rows: { padding: SPACE.small },
  apart: { padding: SPACE.medium },
}));
