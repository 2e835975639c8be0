import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { placed } from '@/components/stage/placed';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { useHasVideo } from '@/stores/conference';
import { personFill } from '@/utils/people';

const ROOMY_FROM = 150;
const HALO_RINGS = [1.36, 1.76];

/** On a large tile, rings of the person's colour keep the avatar from looking lost. */
function Portrait({ userId, name, side }) {
  const styles = useStyles();
  const size = Math.round(Math.min(side * 0.44, 168));
  const circle = (width) => ({
    width,
    height: width,
    borderRadius: width / 2,
    backgroundColor: personFill(userId),
  });
  return (
    <>
      {side >= ROOMY_FROM &&
        HALO_RINGS.map((scale) => <View key={scale} style={[styles.halo, circle(size * scale)]} />)}
      <Avatar {...{ userId, name, size }} />
    </>
  );
}

/** A window onto the video beneath it, or an avatar while there is none. */
export function TileFace({ userId, name, own, source, rect, ring, children, ...props }) {
  const styles = useStyles();
  const hasVideo = useHasVideo(userId, source);
  const side = Math.min(rect.width, rect.height);
  const corners = { borderRadius: Math.min(RADIUS.card, side / 6) };
  const nameIsClose = side < 110 && rect.width > 84;
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      accessible
      role={props.onPress ? 'button' : 'img'}
      style={[placed(rect), corners]}
      {...props}
    >
      {!hasVideo && source === 'camera' && (
        <View
          style={[
            styles.cover,
            styles.centered,
            styles.ground,
            corners,
            nameIsClose && styles.aboveName,
          ]}
        >
          <Portrait {...{ userId, name, side }} />
        </View>
      )}
      {(own || !hasVideo) && source === 'screen' && (
        // It has no ground, which would hide the presenter's camera beneath it.
        <View style={[styles.cover, styles.centered, styles.plain, corners]}>
          <Icon name="desktop-outline" size={Math.min(side / 4, 72)} color="onFillMuted" />
          {side >= ROOMY_FROM && (
            <Text variant="strong" color="onFill" centered>
              {own ? 'You are sharing your screen' : 'Loading the shared screen…'}
            </Text>
          )}
        </View>
      )}
      {ring && <View style={[styles.cover, styles[ring], corners]} />}
      {children}
    </Surface>
  );
}

const useStyles = themed((colors) => ({
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ground: { backgroundColor: colors.tile },
  halo: { position: 'absolute', opacity: 0.14 },
  aboveName: { paddingBottom: 14 },
  speaking: { borderWidth: 3, borderColor: colors.speaking },
  plain: { borderWidth: 1, borderColor: colors.glass },
  featured: { borderWidth: 2, borderColor: colors.action },
}));
