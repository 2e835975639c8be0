import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** With `onPress` the whole card is one button, so it must hold no other. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.medium,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    ...SHADOW.card,
  },
  divider: { height: 1, backgroundColor: colors.line },
}));
