import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '@/hooks/useTheme';

/** Decorative: whatever holds it gives the accessible name. `color` is a palette token. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
