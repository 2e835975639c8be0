import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns to the given screen, also when this one was opened from a link or by a reload. */
export function useGoBack(screen = 'Courses', params) {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo(screen, params));
}
