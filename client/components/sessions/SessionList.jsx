import { useState } from 'react';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { ChipChoice } from '@/components/Chip';
import { ArchivedNotice } from '@/components/courses/ArchivedNotice';
import { ListTools } from '@/components/ListTools';
import { SessionCard } from '@/components/sessions/SessionCard';
import { SessionSheet } from '@/components/sessions/SessionSheet';
import { Stack } from '@/components/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServerNow } from '@/hooks/useServerNow';
import { sortSessions } from '@/utils/sessions';
import { MINUTE } from '#rules/limits.js';
import { canInCourse } from '#rules/permissions.js';

export function SessionList({ course, sessions }) {
  const [sheet, setSheet] = useState(null);
  const [wantsPast, setWantsPast] = useState(false);
  const { upcoming, past } = sortSessions(sessions, useServerNow(MINUTE));
  const due = upcoming.find((session) => session.due);
  const hasBoth = upcoming.length > 0 && past.length > 0;
  const showsPast = hasBoth ? wantsPast : past.length > 0;
  const plans = canInCourse('manageCourse', course) && !course.archived;

  function plan(kind) {
    setSheet(kind);
    setWantsPast(false);
  }

  const buttons = plans && (
    <ButtonRow>
      {!course.liveSessionId && (
        <Button
          compact
          kind={due ? 'quiet' : 'main'}
          icon="videocam"
          label="Start now"
          onPress={() => plan('now')}
        />
      )}
      <Button
        compact
        kind="quiet"
        icon="calendar-outline"
        label="Schedule"
        onPress={() => plan('later')}
      />
    </ButtonRow>
  );

  const tools = (
    <ListTools>
      {buttons}
      {hasBoth && (
        <ChipChoice
          label="Classes to show"
          options={[
            { value: false, label: `Upcoming (${upcoming.length})` },
            { value: true, label: `Past (${past.length})` },
          ]}
          value={showsPast}
          onChange={setWantsPast}
        />
      )}
    </ListTools>
  );

  const blank = (
    <Card>
      <BlankSlate
        icon="calendar-outline"
        title="No classes yet"
        detail={
          plans
            ? 'Start one now, or schedule one for later.'
            : 'They show here as soon as an instructor schedules or starts one.'
        }
      >
        {buttons}
      </BlankSlate>
    </Card>
  );

  return (
    <>
      <CardGrid
        data={showsPast ? past : upcoming}
        renderCard={(session) => <SessionCard course={course} session={session} />}
        ListHeaderComponent={
          <Stack>
            {course.archived && <ArchivedNotice course={course} />}
            {sessions.length > 0 ? tools : blank}
          </Stack>
        }
        {...usePullToRefresh()}
      />
      {sheet && (
        <SessionSheet
          course={course}
          latest={sessions.at(-1)}
          due={due}
          startsNow={sheet === 'now'}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
