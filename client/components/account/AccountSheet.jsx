import { PasskeyList } from '@/components/account/PasskeyList';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { NameField } from '@/components/Fields';
import { Form, SubmitButton } from '@/components/Form';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useUnfinishedSheets } from '@/hooks/useRunner';
import { saveProfile, signOut } from '@/services/account';
import { profileSchema } from '#rules/accounts.js';

function SignOut() {
  const unsent = useUnfinishedSheets().some((sheet) => sheet.tappedAt);
  return (
    <>
      {unsent && (
        <Notice
          icon="cloud-offline"
          message="Your answers have not been sent yet"
          detail="If you sign out, they wait until you sign in on this device again."
        />
      )}
      <Button kind="quiet" icon="log-out-outline" label="Sign out" onPress={signOut} />
    </>
  );
}

export function AccountSheet({ user: { id, displayName, email, verified }, onClose }) {
  return (
    <Sheet pinsFooter title="Your account" footer={<SignOut />} onClose={onClose}>
      <Row gap="medium">
        <Avatar userId={id} name={displayName} size={56} />
        <Stack gap="tight" grow>
          <Text variant="cardTitle">{displayName}</Text>
          <Text variant="secondary" color="muted">
            {email}
          </Text>
          <Row>
            {verified ? (
              <Badge label="Verified" icon="checkmark" tone="success" />
            ) : (
              <Badge label="Guest" />
            )}
          </Row>
        </Stack>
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
                {dirty && <SubmitButton label="Save name" />}
              </Stack>
            )}
          </Form>
          <PasskeyList />
        </>
      )}
    </Sheet>
  );
}
