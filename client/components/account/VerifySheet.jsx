import { SignInSteps } from '@/components/account/SignInSteps';
import { Sheet } from '@/components/Sheet';
import { stopVerifying, useAccount } from '@/stores/account';

export function VerifySheet() {
  const email = useAccount((account) => account.user?.email);
  return (
    <Sheet title="Verify your e-mail" onClose={stopVerifying}>
      <SignInSteps knownEmail={email} />
    </Sheet>
  );
}
