import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { placed } from '@/components/stage/placed';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';

/** Says why a part of the stage has nobody in it, as fully as its area allows. */
export function EmptyPlace({ area, icon, title, detail, children }) {
  const styles = useStyles();
  return (
    <Stack gap="small" style={[styles.outline, placed(area)]}>
      {area.height >= 220 && <Icon name={icon} size={48} color="onFillMuted" />}
      <Text role="status" variant="strong" color="onFill" centered>
        {title}
      </Text>
      {area.height >= 170 && (
        <>
          <Text variant="secondary" color="onFillMuted" centered>
            {detail}
          </Text>
          {children}
        </>
      )}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: SPACE.medium,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.glass,
  },
}));
