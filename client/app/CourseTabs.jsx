import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActivitiesScreen } from '@/app/ActivitiesScreen';
import { GradebookScreen } from '@/app/GradebookScreen';
import { RosterScreen } from '@/app/RosterScreen';
import { SessionsScreen } from '@/app/SessionsScreen';
import { Icon } from '@/components/Icon';
import { RADIUS, TYPE } from '@/constants/theme';
import { CourseIdContext } from '@/contexts/courseId';
import { useLeaveWhenRefused } from '@/hooks/useCourses';
import { useColors } from '@/hooks/useTheme';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Sessions', icon: 'videocam', component: SessionsScreen },
  { name: 'Activities', icon: 'clipboard', component: ActivitiesScreen },
  { name: 'Gradebook', icon: 'ribbon', component: GradebookScreen },
  { name: 'Roster', icon: 'people', component: RosterScreen },
];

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
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={28}
                  color={focused ? 'onFill' : 'onFillMuted'}
                />
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </CourseIdContext>
  );
}
