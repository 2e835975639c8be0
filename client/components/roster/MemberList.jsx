import { useState } from 'react';

import { BlankSlate } from '@/components/BlankSlate';
import { CardGrid } from '@/components/CardGrid';
import { InvitationCard, MemberCard } from '@/components/roster/MemberCard';
import { RosterHeader } from '@/components/roster/RosterHeader';
import { CourseSettingsSheet, InviteSheet, MemberSheet } from '@/components/roster/RosterSheets';
import { useArchiving } from '@/hooks/useCourses';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRemoveMember, useWithdrawInvitation } from '@/hooks/useRoster';
import { searchFor } from '@/utils/people';
import { canInCourse } from '#rules/permissions.js';

export function MemberList({ course, members, invitations }) {
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState(null);
  const remove = useRemoveMember(course);
  const withdraw = useWithdrawInvitation(course);
  const { archive } = useArchiving(course);
  const manages = canInCourse('manageCourse', course);
  const matches = searchFor(search);
  const shown = [...invitations, ...members].filter(({ displayName = '', email = '' }) =>
    matches(`${displayName} ${email}`),
  );

  const close = () => setSheet(null);
  const closeThen = (ask) => () => {
    close();
    ask(sheet.member);
  };

  const renderCard = (entry) =>
    entry.userId ? (
      <MemberCard
        member={entry}
        onManage={manages && !entry.owner && (() => setSheet({ member: entry }))}
      />
    ) : (
      <InvitationCard invitation={entry} onWithdraw={manages && (() => withdraw(entry))} />
    );

  return (
    <>
      <CardGrid
        data={shown}
        keyExtractor={(entry) => entry.userId ?? entry.id}
        renderCard={renderCard}
        windowSize={7}
        ListHeaderComponent={
          <RosterHeader
            course={course}
            members={members}
            search={search}
            onSearch={setSearch}
            onInvite={() => setSheet('invite')}
            onSettings={() => setSheet('settings')}
          />
        }
        ListEmptyComponent={<BlankSlate icon="search" title="Nobody here has that name" />}
        {...usePullToRefresh()}
      />
      {sheet === 'invite' && <InviteSheet course={course} onClose={close} />}
      {sheet === 'settings' && (
        <CourseSettingsSheet course={course} onArchive={closeThen(archive)} onClose={close} />
      )}
      {sheet?.member && (
        <MemberSheet
          course={course}
          member={sheet.member}
          onRemove={closeThen(remove)}
          onClose={close}
        />
      )}
    </>
  );
}
