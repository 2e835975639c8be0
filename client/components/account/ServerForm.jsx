import { Lead } from '@/components/account/Lead';
import { Button } from '@/components/Button';
import { LinkField } from '@/components/Fields';
import { Form, SubmitButton } from '@/components/Form';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { chooseServer, forgetServer } from '@/services/account';
import { serverAddressSchema } from '#rules/addresses.js';

export function ServerForm() {
  return (
    <Form schema={serverAddressSchema} initialValues={{ address: '' }} onSubmit={chooseServer}>
      <>
        <Lead>Each school runs its own Virtual Classroom. Where is yours?</Lead>
        <LinkField
          submits
          name="address"
          label="School's address"
          placeholder="class.school.edu"
          hint="A class link from your teacher works too."
        />
        <SubmitButton label="Connect" />
      </>
    </Form>
  );
}

export function ChosenServer({ origin }) {
  return (
    <Row>
      <Stack grow>
        <Text variant="secondary" color="muted">
          {origin}
        </Text>
      </Stack>
      <Button compact kind="link" label="Change school" onPress={forgetServer} />
    </Row>
  );
}
