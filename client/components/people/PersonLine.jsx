import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

/** A person in a list: avatar, name and `detail`, with `children` at the end of the line. */
export function PersonLine({ person: { userId, name }, detail, children }) {
  return (
    <Row style={styles.line}>
      <Avatar userId={userId} name={name} size={36} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52, paddingVertical: 2 },
  words: { flex: 1, paddingLeft: 2 },
});
