import { StyleSheet } from 'react-native';

import { List } from '@/components/List';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACE, TARGET } from '@/constants/theme';

/** A list of people that fills a panel. */
export function PanelList(props) {
  return (
    <List
      tabIndex={0}
      initialNumToRender={14}
      windowSize={5}
      keyExtractor={(person) => person.userId}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

export function ListHeading({ title, count, children }) {
  return (
    <Row style={styles.heading}>
      <Text role="heading" aria-level={3} variant="label" color="muted">
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.large, paddingBottom: SPACE.large },
  heading: { minHeight: TARGET, justifyContent: 'space-between' },
});
