import { StackActions, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect } from 'react';

import { CLASS_SLICES } from '@/config/classFeatures';
import { attendClass } from '@/services/classSync';
import { askToConfirm } from '@/services/feedback';
import { closePanel, phaseOf, useClassroom } from '@/stores/classroom';
import { isStaff } from '#rules/permissions.js';

function askToLeave({ me, people }) {
  const hasColleague = Object.values(people).some(
    ({ userId, role }) => isStaff(role) && userId !== me.userId,
  );
  return askToConfirm({
    title: 'Leave the class?',
    message:
      isStaff(me.role) && !hasColleague
        ? 'It stays open with no staff in it. To finish it for everyone, use End class.'
        : 'It goes on without you. You can come back until it ends.',
    confirmLabel: 'Leave class',
    cancelLabel: 'Stay',
  });
}

/** Attends a class for as long as its screen is mounted. */
export function useClassVisit(sessionId) {
  const navigation = useNavigation();
  useEffect(() => attendClass(sessionId, CLASS_SLICES), [sessionId]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const leave = useCallback(async () => {
    const state = useClassroom.getState();
    if (phaseOf(state) === 'inside' && !(await askToLeave(state))) return;
    navigation.dispatch(
      state.role && phaseOf(state) !== 'removed'
        ? StackActions.popTo('Course', { courseId: state.session.courseId })
        : StackActions.popTo('Courses'),
    );
  }, [navigation]);

  // Android's back button.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const state = useClassroom.getState();
        if (event.data.action.type !== 'GO_BACK' || phaseOf(state) !== 'inside') return;
        event.preventDefault();
        if (state.panel) closePanel();
        else leave();
      }),
    [navigation, leave],
  );

  return { phase: useClassroom(phaseOf), leave };
}
