import { DeliveryLine, StatusLine } from '@/components/pushes/DeliveryLine';
import { useLatestPushTo } from '@/stores/pushes';

/** The receipt of a room's latest push. It is always one line, so that the card keeps its height. */
export function RoomReceipt({ roomId }) {
  const latest = useLatestPushTo(roomId);
  if (!latest) return <StatusLine icon="megaphone-outline">Nothing sent yet</StatusLine>;
  return <DeliveryLine numberOfLines={1} {...latest} />;
}
