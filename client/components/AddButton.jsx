import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SHADOW, SPACE } from '@/constants/theme';

/** The floating berry circle in a screen's bottom corner. */
export function AddButton(props) {
  return (
    <IconButton
      icon="add"
      size={60}
      color="onFill"
      fill="berryFill"
      style={styles.floating}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: SPACE.gutter, bottom: SPACE.gutter, ...SHADOW.dialog },
});
