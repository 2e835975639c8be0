import { Button } from '@/components/Button';

export function EarlierButton(props) {
  return <Button compact kind="link" label="Show earlier messages" {...props} />;
}
