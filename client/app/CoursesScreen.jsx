import { useState } from 'react';

import { AccountSheet } from '@/components/account/AccountSheet';
import { UnfinishedWork } from '@/components/activities/UnfinishedWork';
import { Avatar } from '@/components/Avatar';
import {
  ClassLinkSheet,
  CreateCourseSheet,
  JoinCourseSheet,
} from '@/components/courses/CourseSheets';
import { CourseList } from '@/components/courses/CourseList';
import { Fetched } from '@/components/Fetched';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { TARGET } from '@/constants/theme';
import { useCourses } from '@/hooks/useCourses';
import { startVerifying, useAccount } from '@/stores/account';

export function CoursesScreen() {
  const query = useCourses();
  const user = useAccount((account) => account.user);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const onceVerified = (name) => (user.verified ? () => setSheet(name) : startVerifying);

  const actions = (
    <>
      <IconButton
        label="Open a class link"
        icon="link"
        color="title"
        onPress={() => setSheet('link')}
      />
      <Touchable
        aria-label="Your account"
        style={{ borderRadius: TARGET / 2 }}
        onPress={() => setSheet('account')}
      >
        <Avatar userId={user.id} name={user.displayName} size={TARGET} />
      </Touchable>
    </>
  );

  return (
    <Screen title="Courses" icon="school" actions={actions}>
      <UnfinishedWork />
      <Fetched query={query}>
        {(courses) => (
          <CourseList
            courses={courses}
            asGuest={!user.verified}
            onCreate={onceVerified('create')}
            onOpenLink={() => setSheet('link')}
            onJoin={onceVerified('join')}
          />
        )}
      </Fetched>
      {sheet === 'create' && <CreateCourseSheet onClose={close} />}
      {sheet === 'join' && <JoinCourseSheet onClose={close} />}
      {sheet === 'link' && <ClassLinkSheet onClose={close} />}
      {sheet === 'account' && <AccountSheet user={user} onClose={close} />}
    </Screen>
  );
}
