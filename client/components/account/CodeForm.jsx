import { Lead } from '@/components/account/Lead';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { CodeField } from '@/components/Fields';
import { Form, SubmitButton } from '@/components/Form';
import { FieldError } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { useChangeInPlace } from '@/hooks/useResource';
import { requestCode, signInByCode } from '@/services/account';
import { codeCheckSchema } from '#rules/accounts.js';
import { MINUTE, SIGN_IN } from '#rules/limits.js';

function WhereToLook({ email, delivery, heldBack }) {
  if (heldBack) return <Notice icon="mail" message={heldBack} detail={email} />;
  if (delivery === 'terminal') {
    return (
      <Notice
        icon="terminal"
        message="Your code is printed in the server's terminal"
        detail={`This server has no mail set up, so nothing was sent to ${email}.`}
      />
    );
  }
  return (
    <Lead>
      We sent a code to {email}. It works for {SIGN_IN.codeLifetimeMs / MINUTE} minutes.
    </Lead>
  );
}

export function CodeForm({ email, onBack, ...sending }) {
  const resend = useChangeInPlace(() => requestCode(email));
  return (
    <Form schema={codeCheckSchema} initialValues={{ email, code: '' }} onSubmit={signInByCode}>
      <>
        <WhereToLook email={email} {...sending} />
        <CodeField
          name="code"
          label={`${SIGN_IN.codeDigits}-digit code`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <SubmitButton label="Verify" />
        <ButtonRow>
          <Button
            compact
            kind="quiet"
            label="Send again"
            busy={resend.isPending}
            onPress={() => resend.mutate()}
          />
          <Button compact kind="quiet" label="Change address" onPress={onBack} />
        </ButtonRow>
        {resend.isSuccess && <Notice icon="checkmark-circle" message="A new code is on its way." />}
        <FieldError message={resend.error?.message} />
      </>
    </Form>
  );
}
