import { Notice } from '@/components/Notice';
import { startVerifying } from '@/stores/account';
import { REFUSAL_MESSAGES } from '#rules/permissions.js';

export function GuestBanner() {
  return (
    <Notice
      icon="eye"
      message={REFUSAL_MESSAGES.unverified}
      detail="As a guest you can only watch and listen."
      action={{ label: 'Verify now', onPress: startVerifying }}
    />
  );
}
