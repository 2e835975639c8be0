import { PasskeyList } from '@/components/account/PasskeyList';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { NameField } from '@/components/Fields';
import { Form, SubmitButton } from '@/components/Form';
import { Sheet } from '@/components/Sheet';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { saveProfile, signOut } from '@/services/account';
import { profileSchema } from '#rules/accounts.js';

export function AccountSheet({ user: { id, displayName, email, verified }, onClose }) {
  return (
    <Sheet title="Your account" onClose={onClose}>
      <Row gap="medium">
        <Avatar userId={id} name={displayName} size={56} />
        <Stack gap="tight" grow>
          <Text variant="cardTitle">{displayName}</Text>
          <Text variant="secondary" color="muted">
            {email}
          </Text>
        </Stack>
        {verified ? (
          <Badge label="Verified" icon="checkmark" tone="success" />
        ) : (
          <Badge label="Guest" />
        )}
      </Row>
      {verified && (
        <>
          <Form
            enableReinitialize
            schema={profileSchema}
            initialValues={{ displayName }}
            onSubmit={saveProfile}
          >
            {({ dirty }) => (
              <Stack>
                <NameField />
                <SubmitButton label="Save name" disabled={!dirty} />
              </Stack>
            )}
          </Form>
          <PasskeyList />
        </>
      )}
      <Divider />
      <Button kind="quiet" icon="log-out-outline" label="Sign out" onPress={signOut} />
    </Sheet>
  );
}
