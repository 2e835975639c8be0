import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { ScrollBody } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { whenText } from '@/utils/wording';
import { cellValue } from '#rules/gradebook.js';
import { TOP_PARTICIPATION } from '#rules/participation.js';

function Entry({ title, cell, outOf, variant }) {
  const scored = typeof cell === 'number';
  return (
    <Row accessible gap="medium">
      <Text variant={variant} style={styles.title}>
        {title}
      </Text>
      <Text
        variant={variant ?? (scored ? 'strong' : 'secondary')}
        color={scored ? 'text' : 'muted'}
      >
        {scored ? `${cell} / ${outOf}` : cellValue(cell)}
      </Text>
    </Row>
  );
}

function Section({ title, note, children }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="cardTitle" color="berry">
        {title}
      </Text>
      {children}
      <Text variant="secondary" color="muted">
        {note}
      </Text>
    </Card>
  );
}

/** A student's own row of the gradebook, as two lists. */
export function OwnGrades({ gradebook: { activities, sessions, students } }) {
  const [{ grades, total, possible, participation }] = students;
  return (
    <ScrollBody>
      <Section
        title="Your grades"
        note={
          activities.length > 0
            ? 'Your total counts released work only.'
            : 'Activities appear here once they are launched.'
        }
      >
        {activities.map(({ id, title, totalPoints }, index) => (
          <Entry key={id} title={title} cell={grades[index]} outOf={totalPoints} />
        ))}
        {possible > 0 && (
          <>
            <Divider />
            <Entry title="Total" cell={total} outOf={possible} variant="cardTitle" />
          </>
        )}
      </Section>
      <Section
        title="Your participation"
        note="Each class gets a score from your talk time, messages, raised hands and responses."
      >
        {sessions.map(({ id, heldAt }, index) => (
          <Entry
            key={id}
            title={whenText(heldAt)}
            cell={participation[index]}
            outOf={TOP_PARTICIPATION}
          />
        ))}
      </Section>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, minWidth: 0 } });
