import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { FieldError } from '@/components/Input';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePasskeys } from '@/hooks/usePasskeys';
import { supportsPasskeys } from '@/services/passkeys';
import { whenText } from '@/utils/wording';

function PasskeyRow({ passkey: { createdAt, lastUsedAt }, onRemove }) {
  const added = `added ${whenText(createdAt, 'd MMM yyyy, p')}`;
  return (
    <Row gap="medium">
      <Icon name="key" color="title" />
      <Stack gap="tight" grow>
        <Text variant="label">Passkey {added}</Text>
        <Text variant="secondary" color="muted">
          {lastUsedAt ? `Last used ${whenText(lastUsedAt)}` : 'Not used yet'}
        </Text>
      </Stack>
      <IconButton
        label={`Remove the passkey ${added}`}
        icon="trash-outline"
        color="danger"
        onPress={onRemove}
      />
    </Row>
  );
}

/** A device that cannot make passkeys still lists them, so that a lost one can be removed. */
export function PasskeyList() {
  const { query, add, remove } = usePasskeys();
  const passkeys = query.data ?? [];
  if (!supportsPasskeys() && passkeys.length === 0) return null;
  return (
    <Stack>
      <Stack gap="tight">
        <Text variant="cardTitle">Passkeys</Text>
        <Text variant="secondary" color="muted">
          Sign in with your fingerprint, face or screen lock. Add one only on a device of your own.
        </Text>
      </Stack>
      {passkeys.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => remove.mutate(passkey.id)} />
      ))}
      {supportsPasskeys() && (
        <Button
          kind="quiet"
          icon="finger-print"
          label="Add a passkey"
          busy={add.isPending}
          onPress={() => add.mutate()}
        />
      )}
      <FieldError message={(remove.error ?? add.error ?? query.error)?.message} />
    </Stack>
  );
}
