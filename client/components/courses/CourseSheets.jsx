import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { CodeField, LinkField } from '@/components/Fields';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/Input';
import { createCourse, joinCourse } from '@/services/courses';
import { showToast } from '@/services/feedback';
import { classLinkSchema, sessionIdIn } from '#rules/addresses.js';
import { courseSchema, JOIN_CODE_LENGTH, joinCourseSchema } from '#rules/courses.js';

export function CourseFields({ autoFocus }) {
  return (
    <>
      <TextField submits name="title" label="Title" autoFocus={autoFocus} />
      <TextField submits name="term" label="Term" hint="Optional, such as Autumn or Semester 2." />
    </>
  );
}

export function CreateCourseSheet({ onClose }) {
  const [clientId] = useState(randomUUID);
  return (
    <FormSheet
      title="New course"
      submitLabel="Create"
      schema={courseSchema}
      initialValues={{ clientId, title: '', term: '' }}
      onSubmit={createCourse}
      onClose={onClose}
    >
      <CourseFields autoFocus />
    </FormSheet>
  );
}

export function JoinCourseSheet({ onClose }) {
  return (
    <FormSheet
      quickToRetype
      title="Join a course"
      submitLabel="Join"
      schema={joinCourseSchema}
      initialValues={{ joinCode: '' }}
      onSubmit={async (code) => showToast(`You are in ${(await joinCourse(code)).title}`)}
      onClose={onClose}
    >
      <CodeField
        name="joinCode"
        label="Join code"
        hint={`Your instructor has it: ${JOIN_CODE_LENGTH} letters and digits.`}
        autoCapitalize="characters"
        autoComplete="off"
      />
    </FormSheet>
  );
}

export function ClassLinkSheet({ onClose }) {
  const navigation = useNavigation();
  return (
    <FormSheet
      quickToRetype
      title="Visit a class"
      submitLabel="Open"
      schema={classLinkSchema}
      initialValues={{ link: '' }}
      onSubmit={({ link }) => navigation.navigate('Classroom', { sessionId: sessionIdIn(link) })}
      onClose={onClose}
    >
      <LinkField
        submits
        autoFocus
        name="link"
        label="Class link"
        hint="It takes you to the lobby, even if you are not in the course."
      />
    </FormSheet>
  );
}
