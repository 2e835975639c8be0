import { CardLine } from '@/components/CardLine';
import { DeliveryLine } from '@/components/pushes/DeliveryLine';
import { useLatestPushTo } from '@/stores/pushes';

/** The receipt of a room's latest push. It is always one line, so that the card keeps its height. */
export function RoomReceipt({ roomId }) {
  const latest = useLatestPushTo(roomId);
  if (!latest) return <CardLine icon="megaphone-outline">Nothing sent yet</CardLine>;
  return <DeliveryLine {...latest} />;
}
