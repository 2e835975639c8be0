import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { PersonLine } from '@/components/people/PersonLine';
import { Row } from '@/components/Stack';
import { SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { admit, deny } from '@/services/classCommands';

export const LobbyEntry = memo(function LobbyEntry({ entry }) {
  const styles = useStyles();
  const { userId, name, email, verified, member, connected, status } = entry;
  const button = (label, kind, act) => (
    <Button
      compact
      kind={kind}
      label={label}
      aria-label={`${label} ${name}`}
      onPress={() => act(userId)}
    />
  );
  return (
    <View role="group" aria-label={name} style={styles.entry}>
      <PersonLine person={entry} detail={email ?? 'Can only watch and listen'} />
      <Row>
        <Row wrap grow gap="tight">
          {verified ? (
            <Badge tone="success" icon="shield-checkmark" label="Verified" />
          ) : (
            <Badge tone="danger" icon="alert-circle" label="Unverified" />
          )}
          {member ? (
            <Badge tone="info" label="Member" />
          ) : (
            <Badge tone="warning" label="Not a member" />
          )}
          {!connected && <Badge icon="cloud-offline" label="Offline" />}
        </Row>
        {status === 'waiting' && button('Deny', 'quiet', deny)}
        {status === 'waiting'
          ? button('Admit', 'confirm', admit)
          : button('Let in', 'quiet', admit)}
      </Row>
    </View>
  );
});

const useStyles = themed((colors) => ({
  entry: {
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.small,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
}));
