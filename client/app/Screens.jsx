import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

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

const Pages = createNativeStackNavigator();

/** Every screen of someone who is signed in. */
export function Screens() {
  const colors = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  return (
    <NavigationContainer linking={LINKING} theme={theme} documentTitle={{ enabled: false }}>
      <Pages.Navigator screenOptions={{ headerShown: false }}>
        <Pages.Screen name="Courses" component={CoursesScreen} />
        <Pages.Screen name="Course" component={CourseTabs} />
        <Pages.Screen
          name="Classroom"
          component={ClassroomScreen}
          options={{ gestureEnabled: false }}
        />
        <Pages.Screen name="Attendance" component={AttendanceScreen} />
        <Pages.Screen name="ClassNotes" component={ClassNotesScreen} />
        <Pages.Screen name="ActivityEditor" component={ActivityEditorScreen} />
        <Pages.Screen name="ActivityRunner" component={ActivityRunnerScreen} />
        <Pages.Screen name="Grading" component={GradingScreen} />
      </Pages.Navigator>
    </NavigationContainer>
  );
}
