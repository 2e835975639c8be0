import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActivitiesScreen } from '@/app/ActivitiesScreen';
import { GradebookScreen } from '@/app/GradebookScreen';
import { RosterScreen } from '@/app/RosterScreen';
import { SessionsScreen } from '@/app/SessionsScreen';
import { Icon } from '@/components/Icon';
import { RADIUS, TYPE } from '@/constants/theme';
import { CourseIdContext } from '@/contexts/courseId';
import { useLeaveWhenRefused } from '@/hooks/useCourses';
import { themed, useColors } from '@/hooks/useTheme';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Sessions', icon: 'videocam', component: SessionsScreen },
  { name: 'Activities', icon: 'clipboard', component: ActivitiesScreen },
  { name: 'Gradebook', icon: 'ribbon', component: GradebookScreen },
  { name: 'Roster', icon: 'people', component: RosterScreen },
];

const PILL = { width: 60, height: 34 };

function TabIcon({ name, focused }) {
  const styles = useStyles();
  if (!focused) return <Icon name={`${name}-outline`} size={26} color="onFillMuted" />;
  return (
    <View style={styles.pill}>
      <Icon name={name} size={26} color="onFill" />
    </View>
  );
}

export function CourseTabs({ route }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  useLeaveWhenRefused(route.params.courseId);
  return (
    <CourseIdContext value={route.params.courseId}>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.onFill,
          tabBarInactiveTintColor: colors.onFillMuted,
          tabBarLabelPosition: 'below-icon',
          tabBarIconStyle: PILL,
          tabBarLabelStyle: TYPE.caption,
          tabBarStyle: {
            height: 68 + bottom,
            paddingTop: 6,
            borderTopWidth: 0,
            borderTopLeftRadius: RADIUS.bar,
            borderTopRightRadius: RADIUS.bar,
            backgroundColor: colors.bar,
          },
        }}
      >
        {TABS.map(({ name, icon, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarIcon: ({ focused }) => <TabIcon name={icon} focused={focused} />,
            }}
          />
        ))}
      </Tabs.Navigator>
    </CourseIdContext>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    ...PILL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL.height / 2,
    backgroundColor: colors.glass,
  },
}));
