import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useState } from 'react';

import { ActivityEditorScreen } from '@/app/ActivityEditorScreen';
import { ActivityRunnerScreen } from '@/app/ActivityRunnerScreen';
import { AttendanceScreen } from '@/app/AttendanceScreen';
import { ClassNotesScreen } from '@/app/ClassNotesScreen';
import { ClassroomScreen } from '@/app/ClassroomScreen';
import { CoursesScreen } from '@/app/CoursesScreen';
import { CourseTabs } from '@/app/CourseTabs';
import { GradingScreen } from '@/app/GradingScreen';
import { LINKING } from '@/config/linking';
import { useColors } from '@/hooks/useTheme';
import { linkSource } from '@/services/appLinks';

const Pages = createNativeStackNavigator();
const APP_NAME = 'Virtual Classroom';

/** A link to another class reuses the open screen, which must then start afresh. */
const afreshForEachClass = ({ route, children }) => (
  <Fragment key={route.params.sessionId}>{children}</Fragment>
);

const tabTitle = (options, route) =>
  !route || route.name === 'Courses' ? APP_NAME : `${options?.title ?? route.name} · ${APP_NAME}`;

/** Every screen of someone who is signed in. */
export function Screens() {
  const colors = useColors();
  const [linking] = useState(() => ({ ...LINKING, ...linkSource() }));
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ formatter: tabTitle }}>
      <Pages.Navigator screenOptions={{ headerShown: false }}>
        <Pages.Screen name="Courses" component={CoursesScreen} />
        <Pages.Screen name="Course" component={CourseTabs} />
        <Pages.Screen
          name="Classroom"
          component={ClassroomScreen}
          layout={afreshForEachClass}
          options={{ title: 'Class', gestureEnabled: false }}
        />
        <Pages.Screen name="Attendance" component={AttendanceScreen} />
        <Pages.Screen
          name="ClassNotes"
          component={ClassNotesScreen}
          options={{ title: 'Class notes' }}
        />
        <Pages.Screen
          name="ActivityEditor"
          component={ActivityEditorScreen}
          options={{ title: 'Activity editor' }}
        />
        <Pages.Screen
          name="ActivityRunner"
          component={ActivityRunnerScreen}
          options={{ title: 'Activity' }}
        />
        <Pages.Screen name="Grading" component={GradingScreen} />
      </Pages.Navigator>
    </NavigationContainer>
  );
}
