import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';

/** The sentence that opens a form. */
export function Lead(props) {
  return <Text color="muted" centered style={{ marginBottom: SPACE.tight }} {...props} />;
}
