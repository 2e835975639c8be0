import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

/** A round button named by `label`. `color` and the optional `fill` are palette tokens. */
export function IconButton({ label, icon, color = 'text', fill, size = TARGET, style, ...props }) {
  const colors = useColors();
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[fill],
  };
  return (
    <Touchable aria-label={label} style={[styles.button, circle, style]} {...props}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
