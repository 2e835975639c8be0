import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/Backdrop';
import { ARRANGEMENTS, sceneOf } from '@/components/classroom/arrangements';
import { ClassBanners } from '@/components/classroom/ClassBanners';
import { ClassHeader } from '@/components/classroom/ClassHeader';
import { ControlBar } from '@/components/classroom/ControlBar';
import { Doorstep, DoorstepHeader } from '@/components/classroom/Doorstep';
import { NoClass } from '@/components/classroom/NoClass';
import { PanelFrame } from '@/components/classroom/PanelFrame';
import { Stage } from '@/components/stage/Stage';
import { CLASS_PANELS } from '@/config/classFeatures';
import { RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { useClassVisit } from '@/hooks/useClassVisit';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { themed } from '@/hooks/useTheme';
import { standingIn, useClassroom } from '@/stores/classroom';
import { can } from '#rules/permissions.js';

const openPanelIn = (state) =>
  CLASS_PANELS.find(
    ({ key, capability }) => key === state.panel?.key && can(capability, standingIn(state)),
  );

export function ClassroomScreen({ route }) {
  const styles = useStyles();
  const { phase, leave } = useClassVisit(route.params.sessionId);
  const session = useClassroom((state) => state.session);
  const panel = useClassroom(openPanelIn);
  const typing = useKeyboardShown();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scene = sceneOf(phase);
  const window = { width, height: height - top - bottom };
  const layout = ARRANGEMENTS[scene](window, { panel, typing });
  const [inside, onDoorstep] = [scene === 'inClass', scene === 'onDoorstep'];
  const visit = { phase, session, onLeave: leave };
  // The control bar runs under the screen's edge, and keeps its own buttons clear of it.
  const edges = inside ? ['top', 'left', layout.rail ? 'bottom' : 'right'] : undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={inside ? styles.dark : styles.page}>
      {inside ? <StatusBar style="light" /> : <Backdrop />}
      <SafeAreaView edges={edges} style={styles.fill}>
        <View style={[styles.fill, !inside && styles.around]}>
          <View style={[styles.fill, !inside && styles.card, layout.frame]}>
            <View style={styles.fill}>
              {inside && !layout.squeezed && <ClassHeader {...visit} />}
              {onDoorstep && <DoorstepHeader {...visit} />}
              {(inside || onDoorstep) && <ClassBanners inside={inside} style={layout.banners} />}
              <View style={[styles.fill, layout.body]}>
                <Stage inside={inside} preview={onDoorstep} style={layout.stage} />
                {inside && panel && (
                  <PanelFrame key={panel.key} panel={panel} style={layout.panel} />
                )}
                {onDoorstep && <Doorstep {...visit} />}
                {scene === 'withoutClass' && <NoClass {...visit} />}
              </View>
            </View>
            {inside && !typing && <ControlBar rail={layout.rail} />}
          </View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colors.page },
  dark: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  around: { alignItems: 'center', justifyContent: 'center', padding: SPACE.medium },
  card: {
    width: '100%',
    padding: SPACE.large,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...SHADOW.header,
  },
}));
