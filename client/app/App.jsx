import { Fredoka_300Light } from '@expo-google-fonts/fredoka/300Light';
import { Fredoka_400Regular } from '@expo-google-fonts/fredoka/400Regular';
import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screens } from '@/app/Screens';
import { SignInScreen } from '@/app/SignInScreen';
import { VerifySheet } from '@/components/account/VerifySheet';
import { FaultBoundary } from '@/components/FaultBoundary';
import { FeedbackHost } from '@/components/FeedbackHost';
import { useSubmissionQueue } from '@/hooks/useSubmissionQueue';
import { refreshUser, trackVisit } from '@/services/account';
import { queryClient } from '@/services/queries';
import { connectAs } from '@/services/socket';
import { useAccount } from '@/stores/account';

const FONT_FILES = { Fredoka_300Light, Fredoka_400Regular, Fredoka_500Medium, Fredoka_700Bold };

SplashScreen.preventAutoHideAsync();

/** Stays mounted when a guest verifies and their token changes, so that their class goes on. */
function SignedInApp() {
  const token = useAccount((account) => account.token);
  const verifying = useAccount((account) => account.verifying && !account.user?.verified);
  useEffect(() => {
    refreshUser();
    return connectAs(token);
  }, [token]);
  useEffect(() => trackVisit(), []);
  useSubmissionQueue();
  return (
    <>
      <Screens />
      {verifying && <VerifySheet />}
    </>
  );
}

export function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const signedIn = useAccount((account) => Boolean(account.user?.named));
  const restored = useAccount((account) => account.restored);
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <FaultBoundary>
          {signedIn ? <SignedInApp /> : <SignInScreen />}
          <FeedbackHost />
        </FaultBoundary>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
