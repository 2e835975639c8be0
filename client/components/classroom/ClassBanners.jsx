import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { CLASS_BANNERS } from '@/config/classFeatures';
import { SPACE } from '@/constants/theme';
import { startVerifying, useAccount } from '@/stores/account';
import { useClassroom } from '@/stores/classroom';
import { REFUSAL_MESSAGES } from '#rules/permissions.js';

export function ClassBanners({ inside }) {
  const inSync = useClassroom((state) => state.inSync);
  const refusal = useClassroom(({ failure }) => failure?.status && failure.message);
  const verified = useAccount((account) => account.user?.verified);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={[styles.banners, inside && styles.inside]}
    >
      {!inSync && <Notice icon="cloud-offline" message="Reconnecting…" detail={refusal} />}
      {!verified && (
        <Notice
          icon="shield-checkmark"
          message={REFUSAL_MESSAGES.unverified}
          action={{ label: 'Verify now', onPress: startVerifying }}
        />
      )}
      {inside && CLASS_BANNERS.map((Banner, index) => <Banner key={index} />)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '38%' },
  banners: { gap: 6, paddingBottom: 6 },
  inside: { paddingHorizontal: SPACE.small },
});
