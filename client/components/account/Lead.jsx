import { Text } from '@/components/Text';

/** The sentence that opens a form. */
export function Lead(props) {
  return <Text color="muted" centered {...props} />;
}
