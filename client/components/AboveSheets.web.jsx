import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

export function AboveSheets({ children }) {
  return createPortal(<View style={styles.layer}>{children}</View>, document.body);
}

// react-native-web puts its modals at 9999.
const styles = StyleSheet.create({
  layer: { position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10000 },
});
