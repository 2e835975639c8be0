import { CardLine } from '@/components/CardLine';
import { Text } from '@/components/Text';
import { deliveredText, missingText } from '#rules/pushes.js';

export const lookOf = ({ total, delivered }) =>
  total > 0 && delivered === total
    ? { icon: 'checkmark-done', color: 'success' }
    : { icon: 'time-outline', color: 'warning' };

/** "Delivered 4 of 5" and who is missing, or once nobody is, any `summary` of what was sent. */
export function DeliveryLine({ receipt, summary, wraps }) {
  const { icon, color } = lookOf(receipt);
  const detail = missingText(receipt) ?? summary;
  return (
    <CardLine icon={icon} iconColor={color} wraps={wraps}>
      <Text variant="label" color={color}>
        {deliveredText(receipt)}
      </Text>
      {detail && ` · ${detail}`}
    </CardLine>
  );
}
