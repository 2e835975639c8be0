import { memo } from 'react';

import { Button } from '@/components/Button';
import { FileRow } from '@/components/FileRow';
import { Icon } from '@/components/Icon';
import { LinkButtons } from '@/components/LinkButtons';
import { KIND_ICONS } from '@/components/pushes/kinds';
import { PushReceipts } from '@/components/pushes/PushReceipts';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useChange } from '@/hooks/useResource';
import { themed } from '@/hooks/useTheme';
import { downloadFile } from '@/services/files';
import { whenText } from '@/utils/wording';
import { sizeText } from '#rules/files.js';

function PushedFile({ push: { fileUrl, fileName, fileSize } }) {
  const download = useChange(() => downloadFile(fileUrl, fileName));
  return (
    <FileRow name={fileName} detail={sizeText(fileSize)}>
      <Button
        compact
        label="Save"
        aria-label={`Save ${fileName}`}
        icon="download-outline"
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </FileRow>
  );
}

/** One push. Staff's copy has `rooms`, and so shows its receipts. */
export const PushCard = memo(function PushCard({ push, onOpenActivity }) {
  const styles = useStyles();
  return (
    <Stack role="article" gap="small" style={styles.card}>
      <Row>
        <Icon name={KIND_ICONS[push.kind]} size={18} color="title" />
        <Text variant="label" color="berry" numberOfLines={1} style={styles.sender}>
          {push.senderName}
        </Text>
        <Text variant="caption" color="muted">
          {whenText(push.sentAt, 'p')}
        </Text>
      </Row>
      {push.body !== '' && (
        <Text selectable>{push.activityId ? `Activity: ${push.body}` : push.body}</Text>
      )}
      <LinkButtons text={push.body} />
      {push.fileUrl && <PushedFile push={push} />}
      {push.activityId && onOpenActivity && (
        <Button compact label="Open activity" onPress={() => onOpenActivity(push.activityId)} />
      )}
      {push.rooms && <PushReceipts push={push} />}
    </Stack>
  );
});

const useStyles = themed((colors) => ({
  card: {
    padding: SPACE.medium,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  sender: { flex: 1 },
}));
