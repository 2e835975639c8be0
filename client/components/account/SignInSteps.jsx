import { useState } from 'react';

import { CodeForm } from '@/components/account/CodeForm';
import { Lead } from '@/components/account/Lead';
import { SignInTitle } from '@/components/account/SignInFrame';
import { Button } from '@/components/Button';
import { EmailField, NameField } from '@/components/Fields';
import { Form, SubmitButton } from '@/components/Form';
import { FieldError } from '@/components/Input';
import { usePasskeySignIn } from '@/hooks/usePasskeys';
import { continueAsGuest, requestCode } from '@/services/account';
import { supportsPasskeys } from '@/services/passkeys';
import { codeRequestSchema, guestSchema } from '#rules/accounts.js';

function PasskeySignIn() {
  const { mutate, isPending, error } = usePasskeySignIn();
  return (
    <>
      <Button
        kind="quiet"
        icon="finger-print"
        label="Use a passkey"
        busy={isPending}
        onPress={() => mutate()}
      />
      <FieldError message={error?.message} />
    </>
  );
}

function GuestForm({ email, onBack }) {
  return (
    <Form
      schema={guestSchema}
      initialValues={{ displayName: '', email }}
      onSubmit={continueAsGuest}
    >
      {({ values }) => (
        <>
          <SignInTitle>Guest</SignInTitle>
          <Lead>Guests can watch and listen. Verify at any time to take part.</Lead>
          <NameField autoFocus />
          <EmailField />
          <SubmitButton label="Continue as a guest" />
          <Button kind="link" label="Sign in instead" onPress={() => onBack(values.email)} />
        </>
      )}
    </Form>
  );
}

/**
 * From an e-mail address to its code, or by passkey. When `standalone`, and so not in a guest's
 * sheet, each step has a title and can be skipped.
 */
export function SignInSteps({ knownEmail = '', standalone }) {
  const [{ step, email, ...sending }, setProgress] = useState({ step: 'email', email: knownEmail });
  const startOver = (typed) => setProgress({ step: 'email', email: typed });

  const guestButton = (typed) =>
    standalone && (
      <Button
        kind="link"
        label="Continue as a guest"
        onPress={() => setProgress({ step: 'guest', email: typed })}
      />
    );

  async function sendCode(values) {
    const outcome = await requestCode(values.email).catch((failure) => {
      // The codes that were sent already still work, so the person needs the box to type one in.
      if (failure.code === 'codes_sent') return { heldBack: failure.message };
      throw failure;
    });
    setProgress({ step: 'code', ...values, ...outcome });
  }

  if (step === 'guest') return <GuestForm email={email} onBack={startOver} />;
  if (step === 'code') {
    return (
      <>
        {standalone && <SignInTitle>Your code</SignInTitle>}
        <CodeForm email={email} {...sending} onBack={() => startOver(email)} />
        {guestButton(email)}
      </>
    );
  }
  return (
    <Form schema={codeRequestSchema} initialValues={{ email }} onSubmit={sendCode}>
      {({ values }) => (
        <>
          {standalone && <SignInTitle>Sign in</SignInTitle>}
          <Lead>We send you a one-time code. There is no password to remember.</Lead>
          <EmailField />
          <SubmitButton label="Send code" />
          {supportsPasskeys() && <PasskeySignIn />}
          {guestButton(values.email)}
        </>
      )}
    </Form>
  );
}
