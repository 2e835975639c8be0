import { useState } from 'react';

import { Form, SubmitButton } from '@/components/Form';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useHoldOnLeave } from '@/hooks/useLeaveGuard';

function LeaveGuard({ onLeave }) {
  useHoldOnLeave(true, onLeave);
  return null;
}

/**
 * A Sheet holding one Form, which closes once `onSubmit` succeeds. It asks before dropping changes,
 * unless they are `quickToRetype`. `footer` follows the submit button.
 */
export function FormSheet({
  title,
  submitLabel,
  onSubmit,
  onClose,
  quickToRetype,
  footer,
  children,
  ...form
}) {
  const [askedAbout, setAskedAbout] = useState(null);

  async function submit(values) {
    await onSubmit(values);
    onClose();
  }

  const footerFor = (values) => (
    <>
      {askedAbout === values && (
        <Notice
          message="Close without saving?"
          action={{ label: 'Discard', kind: 'quiet', onPress: onClose }}
        />
      )}
      <SubmitButton label={submitLabel} />
      {footer}
    </>
  );

  return (
    <Form onSubmit={submit} {...form}>
      {({ dirty, values }) => (
        <Sheet
          title={title}
          footer={footerFor(values)}
          pinsFooter={askedAbout === values}
          onClose={dirty && !quickToRetype ? () => setAskedAbout(values) : onClose}
        >
          {children}
          {dirty && !quickToRetype && <LeaveGuard onLeave={() => setAskedAbout(values)} />}
        </Sheet>
      )}
    </Form>
  );
}
