import { LobbyPanel } from '@/components/people/LobbyPanel';
import { PeoplePanel } from '@/components/people/PeoplePanel';
import { classroomSlice, useClassroom, useWaitingCount } from '@/stores/classroom';
import { isStaff } from '#rules/permissions.js';

const useHandsToAnswer = () =>
  useClassroom(({ people, me }) =>
    isStaff(me?.role) ? Object.values(people).filter((person) => person.handRaisedAt).length : 0,
  );

export default {
  slice: classroomSlice,
  panels: [
    {
      key: 'people',
      title: 'People',
      icon: 'people',
      primary: true,
      Component: PeoplePanel,
      useBadge: useHandsToAnswer,
      badgeIcon: 'hand-right',
    },
    {
      key: 'lobby',
      title: 'Lobby',
      icon: 'enter',
      capability: 'runClass',
      primary: true,
      Component: LobbyPanel,
      useBadge: useWaitingCount,
    },
  ],
};
