import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { DateTimeField } from '@/components/DateTimeField';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/Input';
import { Notice } from '@/components/Notice';
import {
  MeetingLinkFields,
  MeetingLinkReminder,
  typedLinks,
} from '@/components/sessions/MeetingLinkFields';
import { createSession } from '@/services/courses';
import { showToast } from '@/services/feedback';
import { nextFullHour } from '@/utils/time';
import { whenText } from '@/utils/wording';
import { scheduledSessionSchema, sessionSchema } from '#rules/courses.js';

const USUAL_MINUTES = 60;

/** A new class starts out with the length and the kind of meeting of the course's `latest` one. */
export function SessionSheet({ course, latest, due, startsNow, onClose }) {
  const navigation = useNavigation();
  const [clientId] = useState(randomUUID);

  async function start(details) {
    // A colleague may have started one meanwhile, and a second would split the students.
    const sessionId = course.liveSessionId ?? (await createSession(course, details)).id;
    navigation.navigate('Classroom', { sessionId });
  }

  async function schedule(details) {
    const { startsAt } = await createSession(course, details);
    showToast('Class scheduled', whenText(startsAt));
  }

  return (
    <FormSheet
      title={startsNow ? 'Start a class now' : 'Schedule a class'}
      submitLabel={startsNow ? 'Start class' : 'Schedule class'}
      schema={startsNow ? sessionSchema : scheduledSessionSchema}
      initialValues={{
        clientId,
        startsAt: startsNow ? null : nextFullHour(),
        durationMin: latest?.durationMin ?? USUAL_MINUTES,
        meetingLinks: latest?.meetingKind === 'linked' ? typedLinks(course.meetingLinks) : null,
      }}
      footer={<MeetingLinkReminder />}
      onSubmit={startsNow ? start : schedule}
      onClose={onClose}
    >
      {startsNow && due && (
        <Notice
          message={`A class is already scheduled for ${whenText(due.startsAt, 'p')}`}
          detail="Students may be waiting in its lobby. This would start a separate class."
        />
      )}
      {!startsNow && <DateTimeField name="startsAt" label="Starts" />}
      <TextField
        submits
        name="durationMin"
        label="Duration in minutes"
        hint="Attendance counts for this long. The class goes on until you end it."
        inputMode="numeric"
      />
      <MeetingLinkFields remembered={course.meetingLinks} />
    </FormSheet>
  );
}
