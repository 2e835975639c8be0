import { useField } from 'formik';

import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Chip';
import { CourseFields } from '@/components/courses/CourseSheets';
import { EmailField } from '@/components/Fields';
import { FormSheet } from '@/components/FormSheet';
import { Labelled } from '@/components/Input';
import { Toggle } from '@/components/Toggle';
import { changeCourse, changeRole, invite } from '@/services/courses';
import { showToast } from '@/services/feedback';
import { courseSettingsSchema, invitationSchema, roleSchema } from '#rules/courses.js';
import { ROLE_LABELS } from '#rules/permissions.js';

const ROLE_HINTS = {
  student: 'Takes part, and sees only their own records.',
  ta: 'Sits at the front of class, admits people and runs breakout rooms.',
  instructor: 'Can do all that you can, including managing this roster.',
};
const ROLE_OPTIONS = Object.keys(ROLE_HINTS).map((value) => ({ value, label: ROLE_LABELS[value] }));

function RoleField() {
  const [{ value }, , { setValue }] = useField('role');
  return (
    <Labelled label="Role" hint={ROLE_HINTS[value]}>
      <ChipChoice label="Role" options={ROLE_OPTIONS} value={value} onChange={setValue} />
    </Labelled>
  );
}

function ToggleField({ name, ...props }) {
  const [{ value }, , { setValue }] = useField(name);
  return <Toggle value={value} onChange={setValue} {...props} />;
}

export function InviteSheet({ course, onClose }) {
  async function send(invitation) {
    const { mailed } = await invite(course, invitation);
    if (mailed) showToast('Invitation sent');
    else showToast('Invited, but no e-mail went out', 'Ask them to sign in with that address.');
  }
  return (
    <FormSheet
      title="Invite someone"
      submitLabel="Send invitation"
      schema={invitationSchema}
      initialValues={{ email: '', role: 'ta' }}
      onSubmit={send}
      onClose={onClose}
    >
      <EmailField autoFocus autoComplete="off" />
      <RoleField />
    </FormSheet>
  );
}

export function MemberSheet({ course, member, onRemove, onClose }) {
  return (
    <FormSheet
      title={member.displayName}
      submitLabel="Save role"
      schema={roleSchema}
      initialValues={{ role: member.role }}
      onSubmit={({ role }) => changeRole(course, member.userId, role)}
      onClose={onClose}
      footer={
        <Button
          kind="quiet"
          icon="person-remove-outline"
          label="Remove from course"
          onPress={onRemove}
        />
      }
    >
      <RoleField />
    </FormSheet>
  );
}

export function CourseSettingsSheet({ course, onArchive, onClose }) {
  const { title, term, taGrading, archived } = course;
  return (
    <FormSheet
      title="Course settings"
      submitLabel="Save"
      schema={courseSettingsSchema}
      initialValues={{ title, term, taGrading, newJoinCode: false }}
      onSubmit={(changes) => changeCourse(course, changes)}
      onClose={onClose}
      footer={
        !archived && (
          <Button kind="quiet" icon="archive-outline" label="Archive course" onPress={onArchive} />
        )
      }
    >
      <CourseFields />
      <ToggleField
        name="taGrading"
        label="TAs can grade"
        hint="They can then enter points and release grades."
      />
      <ToggleField
        name="newJoinCode"
        label="Replace the join code"
        hint="The old one stops working. Members stay."
      />
    </FormSheet>
  );
}
