import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { CLASS_BANNERS } from '@/config/classFeatures';
import { SPACE } from '@/constants/theme';
import { startVerifying, useAccount } from '@/stores/account';
import { useClassroom } from '@/stores/classroom';
import { REFUSAL_MESSAGES } from '#rules/permissions.js';

const GAP = 6;

function Reconnecting() {
  const inSync = useClassroom((state) => state.inSync);
  const refusal = useClassroom(({ failure }) => failure?.status && failure.message);
  return !inSync && <Notice icon="cloud-offline" message="Reconnecting…" detail={refusal} />;
}

function VerifyPrompt() {
  const verified = useAccount((account) => account.user?.verified);
  if (verified) return null;
  return (
    <Notice
      icon="shield-checkmark"
      message={REFUSAL_MESSAGES.unverified}
      action={{ label: 'Verify now', onPress: startVerifying }}
    />
  );
}

/** Shares a line with its neighbours on a wide screen, and takes no room while it has no banner. */
function Slot({ Banner }) {
  const [filled, setFilled] = useState(false);
  return (
    <View
      style={filled ? styles.filled : styles.vacant}
      onLayout={({ nativeEvent }) => setFilled(nativeEvent.layout.height > 0)}
    >
      <Banner />
    </View>
  );
}

export function ClassBanners({ inside, style }) {
  const banners = [Reconnecting, VerifyPrompt, ...(inside ? CLASS_BANNERS : [])];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.frame, inside && styles.inside, style]}
      contentContainerStyle={styles.banners}
    >
      {banners.map((Banner, index) => (
        <Slot key={index} Banner={Banner} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '38%', marginBottom: GAP },
  inside: { marginHorizontal: SPACE.small },
  // Later banners join from the left, so that the buttons of the first stay where they are.
  banners: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'flex-start', gap: GAP },
  filled: { flexGrow: 1, flexShrink: 1, flexBasis: 370, maxWidth: '100%', gap: GAP },
  vacant: { position: 'absolute', width: '100%', opacity: 0 },
});
