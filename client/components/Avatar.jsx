import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { initialsOf, personFill } from '@/utils/people';

export function Avatar({ userId, name, size = 40, fill = personFill(userId) }) {
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        variant="strong"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
