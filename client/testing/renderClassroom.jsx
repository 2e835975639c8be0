import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { ClassroomScreen } from '@/app/ClassroomScreen';
import { FeedbackHost } from '@/components/FeedbackHost';
import { queryClient } from '@/services/queries';
import { connectAs } from '@/services/socket';
import { rememberSignIn, useAccount } from '@/stores/account';
import { SESSION, SNAPSHOT_ROUTE } from '@/testing/snapshots';
import { standInServer } from '@/testing/standInServer';

const Pages = createNativeStackNavigator();
const Elsewhere = () => null;
const IN_CLASS = {
  routes: [{ name: 'Courses' }, { name: 'Classroom', params: { sessionId: SESSION.id } }],
};

function ClassOnly({ navigation }) {
  const token = useAccount((account) => account.token);
  useEffect(() => connectAs(token), [token]);
  useEffect(() => () => queryClient.clear(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigation} initialState={IN_CLASS}>
        <Pages.Navigator screenOptions={{ headerShown: false }}>
          <Pages.Screen name="Courses" component={Elsewhere} />
          <Pages.Screen name="Course" component={Elsewhere} />
          <Pages.Screen name="Classroom" component={ClassroomScreen} />
        </Pages.Navigator>
      </NavigationContainer>
      <FeedbackHost />
    </QueryClientProvider>
  );
}

export const signInAs = ({ userId, name, guest }) =>
  rememberSignIn({ token: userId, user: { id: userId, displayName: name, verified: !guest } });

/** Runs `task` and lets every request and render that it sets off finish. */
export const settle = (task = () => {}) => act(async () => void task());

export const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));

/**
 * Shows the classroom on an upright phone, against a `standInServer` that answers with `snapshot`.
 * Resolves to `{ server, navigation }`.
 */
export async function renderClassroom(snapshot, handlers) {
  const server = standInServer({ [SNAPSHOT_ROUTE]: () => snapshot, ...handlers });
  const navigation = createNavigationContainerRef();
  signInAs(snapshot.me);
  render(<ClassOnly navigation={navigation} />);
  await settle();
  const layout = { width: 390, height: 690 };
  await settle(() => fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout } }));
  return { server, navigation };
}
