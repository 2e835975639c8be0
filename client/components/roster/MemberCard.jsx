import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge, RoleBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

function PersonCard({ name, detail, role, avatar, badge, action }) {
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Avatar name={name} size={44} {...avatar} />
      <Stack gap="tight" grow>
        <Text variant="strong">{name}</Text>
        {detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
        <Row wrap gap="tight">
          <RoleBadge role={role} />
          {badge && <Badge {...badge} />}
        </Row>
      </Stack>
      {action.onPress && <IconButton color="muted" {...action} />}
    </Card>
  );
}

export function MemberCard({ member: { userId, displayName, email, role, owner }, onManage }) {
  return (
    <PersonCard
      name={displayName}
      detail={email}
      role={role}
      avatar={{ userId }}
      badge={owner && { label: 'Owner' }}
      action={{ label: `Manage ${displayName}`, icon: 'ellipsis-vertical', onPress: onManage }}
    />
  );
}

export function InvitationCard({ invitation: { email, role }, onWithdraw }) {
  return (
    <PersonCard
      name={email}
      detail="Joins on signing in"
      role={role}
      avatar={{ fill: useColors().neutralFill }}
      badge={{ label: 'Invited', icon: 'mail', tone: 'warning' }}
      action={{ label: `Withdraw the invitation to ${email}`, icon: 'close', onPress: onWithdraw }}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACE.medium },
});
