import { NameForm } from '@/components/account/NameForm';
import { ChosenServer, ServerForm } from '@/components/account/ServerForm';
import { SignInFrame, SignInTitle } from '@/components/account/SignInFrame';
import { SignInSteps } from '@/components/account/SignInSteps';
import { Button } from '@/components/Button';
import { ASKS_FOR_SERVER } from '@/config/server';
import { signOut } from '@/services/account';
import { useAccount } from '@/stores/account';

export function SignInScreen() {
  const server = useAccount((account) => account.server);
  const needsName = useAccount((account) => account.user !== null);

  if (ASKS_FOR_SERVER && !server) {
    return (
      <SignInFrame>
        <SignInTitle>Hello</SignInTitle>
        <ServerForm />
      </SignInFrame>
    );
  }
  if (needsName) {
    return (
      <SignInFrame>
        <SignInTitle>Welcome</SignInTitle>
        <NameForm />
        <Button kind="link" label="Use another account" onPress={signOut} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame>
      <SignInSteps standalone />
      {ASKS_FOR_SERVER && <ChosenServer origin={server} />}
    </SignInFrame>
  );
}
