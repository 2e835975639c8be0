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

/** Primary controls stay on the bar and tucked ones in the menu. The rest fill the spare `slots`. */
function splitControls(controls, slots, needsMenu) {
  const optional = controls.filter(({ primary, tucked }) => !primary && !tucked);
  const spare = slots - controls.filter(({ primary }) => primary).length;
  const hasMenu = needsMenu || optional.length > spare || controls.some(({ tucked }) => tucked);
  const crowdedOut = optional.slice(Math.max(0, spare - Number(hasMenu)));
  const isInMenu = (control) => control.tucked || crowdedOut.includes(control);
  return [controls.filter((control) => !isInMenu(control)), controls.filter(isInMenu)];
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
  const slotsWanted = controls.filter(({ tucked }) => !tucked).length + 1;
  const roomy = !rail && length >= slotsWanted * SLOT.roomy + 2 * END_BUTTON_ROOM;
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
  const roomyWidth = shown.length * SLOT.roomy + SPACE.gutter;
  const [side, inset] = rail ? ['paddingRight', insets.right] : ['paddingBottom', insets.bottom];

  return (
    <View style={styles.dock}>
      <View
        role="toolbar"
        aria-label="Class controls"
        style={[
          rail ? styles.rail : styles.bar,
          { [side]: inset, [rail ? 'width' : 'height']: THICKNESS + inset },
          roomy && { maxWidth: roomyWidth },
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
          clearance={{
            ...(roomy && { paddingRight: (width - roomyWidth) / 2 }),
            [side]: THICKNESS + inset + SPACE.small,
          }}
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
