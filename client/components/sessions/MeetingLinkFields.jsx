import { useField, useFormikContext } from 'formik';
import { useState } from 'react';

import { LinkField } from '@/components/Fields';
import { FieldError } from '@/components/Input';
import { Toggle } from '@/components/Toggle';

/** A course's remembered links as the text of the form's fields. */
export const typedLinks = (links) => ({
  url: links?.url ?? '',
  backupUrl: links?.backupUrl ?? '',
  viewOnlyUrl: links?.viewOnlyUrl ?? '',
  breakoutUrls: links?.breakoutUrls.join('\n') ?? '',
});

export function MeetingLinkFields({ remembered }) {
  const [{ value: links }, , { setValue }] = useField('meetingLinks');
  const [putAside, setPutAside] = useState(() => typedLinks(remembered));

  function switchTo(linked) {
    if (!linked) setPutAside(links);
    setValue(linked ? putAside : null);
  }

  return (
    <>
      <Toggle
        label="Use your school's meeting platform"
        hint="Its page takes the podium, in place of the built-in video."
        value={links !== null}
        onChange={switchTo}
      />
      {links && (
        <>
          <LinkField
            name="meetingLinks.url"
            label="Meeting link"
            placeholder="https://"
            hint="Only verified people whom you admit are given it."
          />
          <LinkField
            name="meetingLinks.backupUrl"
            label="Backup link"
            hint="Optional. It opens when the meeting cannot be reached."
          />
          <LinkField
            name="meetingLinks.viewOnlyUrl"
            label="View-only link"
            hint="Optional. Without it, guests must verify before they can watch."
          />
          <LinkField
            multiline
            name="meetingLinks.breakoutUrls"
            label="Breakout links"
            hint="For breakout rooms: one link per room, each on its own line, or a single link with {room} where the room's name goes."
          />
        </>
      )}
    </>
  );
}

/** For beside the submit button, since the link at fault may be scrolled out of view. */
export function MeetingLinkReminder() {
  const { errors, touched } = useFormikContext();
  const marked = errors.meetingLinks && touched.meetingLinks?.url;
  return <FieldError message={marked && 'One of the links needs correcting.'} />;
}
