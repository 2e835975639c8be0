import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ControlButton } from '@/components/classroom/ControlButton';
import { MoreMenu } from '@/components/classroom/MoreMenu';
import { RADIUS, SPACE } from '@/constants/theme';
import { useClassControls } from '@/hooks/useClassControls';
import { themed } from '@/hooks/useTheme';
import { endClass } from '@/services/classCommands';
import { useCanInClass } from '@/stores/classroom';

const THICKNESS = 64;
const SLOT = { snug: 54, roomy: 76 };
const END_BUTTON_ROOM = 180;

/** Primary controls always stay on the bar. The others fill the `slots` that are left. */
function splitControls(controls, slots, needsMenu) {
  if (controls.length <= slots && !needsMenu) return [controls, []];
  const optional = controls.filter((control) => !control.primary);
  const spare = Math.max(0, slots - 1 - (controls.length - optional.length));
  const inMenu = optional.slice(spare);
  return [controls.filter((control) => !inMenu.includes(control)), inMenu];
}

/** Along the bottom of the screen, or as a `rail` down the side of a phone held sideways. */
export function ControlBar({ rail }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const controls = useClassControls();
  const mayEnd = useCanInClass('runClass');
  const [menuOpen, setMenuOpen] = useState(false);

  const length = (rail ? height : width) - SPACE.small;
  const roomy = !rail && length >= controls.length * SLOT.roomy + 2 * END_BUTTON_ROOM;
  const endInMenu = mayEnd && !roomy;
  const [onBar, inMenu] = splitControls(controls, Math.floor(length / SLOT.snug), endInMenu);
  const more = {
    key: 'more',
    title: 'More',
    icon: 'ellipsis-horizontal',
    badge: inMenu.reduce((sum, { badge }) => sum + (badge ?? 0), 0),
    press: () => setMenuOpen(true),
  };
  const shown = inMenu.length > 0 || endInMenu ? [...onBar, more] : onBar;
  const [side, inset] = rail ? ['paddingRight', insets.right] : ['paddingBottom', insets.bottom];

  return (
    <View style={styles.dock}>
      <View
        role="toolbar"
        aria-label="Class controls"
        style={[
          rail ? styles.rail : styles.bar,
          { [side]: inset, [rail ? 'width' : 'height']: THICKNESS + inset },
          roomy && { maxWidth: shown.length * SLOT.roomy + SPACE.gutter },
        ]}
      >
        {shown.map((control) => (
          <ControlButton key={control.key} control={control} cramped={length / shown.length < 60} />
        ))}
      </View>
      {mayEnd && roomy && (
        <Button
          compact
          kind="danger"
          icon="stop-circle"
          label="End class"
          style={styles.end}
          onPress={endClass}
        />
      )}
      {menuOpen && (
        <MoreMenu
          controls={inMenu}
          mayEnd={endInMenu}
          clearance={{ [side]: THICKNESS + inset + SPACE.small }}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: { flexDirection: 'row', justifyContent: 'center' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    paddingTop: SPACE.tight,
    paddingHorizontal: SPACE.tight,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: colors.bar,
  },
  rail: {
    paddingVertical: SPACE.tight,
    borderTopLeftRadius: RADIUS.bar,
    borderBottomLeftRadius: RADIUS.bar,
    backgroundColor: colors.bar,
  },
  end: { position: 'absolute', top: SPACE.small, right: SPACE.small },
}));
