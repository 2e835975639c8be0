import { useState } from 'react';

import { GuestBanner } from '@/components/account/GuestBanner';
import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { ChipChoice } from '@/components/Chip';
import { CourseCard } from '@/components/courses/CourseCard';
import { ListTools } from '@/components/ListTools';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

export function CourseList({ courses, asGuest, onCreate, onJoin, onOpenLink }) {
  const [wantsArchived, setWantsArchived] = useState(false);
  const archivedCount = courses.filter((course) => course.archived).length;
  const showsArchived = wantsArchived && archivedCount > 0;
  const shown = courses
    .filter((course) => course.archived === showsArchived)
    .sort((a, b) => Boolean(b.liveSessionId) - Boolean(a.liveSessionId));

  const buttons = (
    <ButtonRow>
      <Button compact icon="add" label="Create course" onPress={onCreate} />
      <Button
        compact
        kind="quiet"
        icon="keypad-outline"
        label="Join with a code"
        onPress={onJoin}
      />
    </ButtonRow>
  );

  const tools =
    courses.length > 0 ? (
      <ListTools>
        {buttons}
        {archivedCount > 0 && (
          <ChipChoice
            label="Courses to show"
            options={[
              { value: false, label: 'Current' },
              { value: true, label: `Archived (${archivedCount})` },
            ]}
            value={showsArchived}
            onChange={setWantsArchived}
          />
        )}
      </ListTools>
    ) : null;

  return (
    <CardGrid
      data={shown}
      renderCard={(course) => <CourseCard course={course} />}
      ListHeaderComponent={asGuest ? <GuestBanner /> : tools}
      ListFooterComponent={
        shown.length > 0 ? null : (
          <Card>
            {courses.length > 0 ? (
              <BlankSlate icon="archive-outline" title="All your courses are archived." />
            ) : (
              <BlankSlate
                icon="library-outline"
                title="No courses yet. Create one or join with a code."
              >
                {buttons}
                <Button compact kind="link" label="I have a class link" onPress={onOpenLink} />
              </BlankSlate>
            )}
          </Card>
        )
      }
      {...usePullToRefresh()}
    />
  );
}
