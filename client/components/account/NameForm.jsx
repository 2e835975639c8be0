import { Lead } from '@/components/account/Lead';
import { NameField } from '@/components/Fields';
import { Form, SubmitButton } from '@/components/Form';
import { saveProfile } from '@/services/account';
import { profileSchema } from '#rules/accounts.js';

export function NameForm() {
  return (
    <Form schema={profileSchema} initialValues={{ displayName: '' }} onSubmit={saveProfile}>
      <>
        <Lead>What should your classes call you?</Lead>
        <NameField autoFocus hint="It shows on your tile, in rosters and in gradebooks." />
        <SubmitButton label="Continue" />
      </>
    </Form>
  );
}
