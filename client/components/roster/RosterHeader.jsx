import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ArchivedNotice } from '@/components/courses/ArchivedNotice';
import { JoinCode } from '@/components/courses/JoinCode';
import { SearchInput } from '@/components/Input';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countOf } from '@/utils/wording';
import { canInCourse, isStaff } from '#rules/permissions.js';

const MOST_WITHOUT_SEARCH = 8;

export function RosterHeader({ course, members, search, onSearch, onInvite, onSettings }) {
  const staff = members.filter((member) => isStaff(member.role)).length;
  return (
    <Stack gap="large">
      {course.archived && <ArchivedNotice course={course} />}
      {canInCourse('manageCourse', course) && (
        <ButtonRow>
          {!course.archived && (
            <Button compact icon="person-add" label="Invite" onPress={onInvite} />
          )}
          <Button
            compact
            kind="quiet"
            icon="settings-outline"
            label="Course settings"
            onPress={onSettings}
          />
        </ButtonRow>
      )}
      <Card>
        <Row wrap gap="medium">
          <Text variant="cardTitle" color="berry" style={styles.part}>
            {countOf(members.length - staff, 'student')} · {staff} staff
          </Text>
          {course.joinCode && !course.archived && (
            <View style={styles.part}>
              <JoinCode code={course.joinCode} />
            </View>
          )}
          {(members.length > MOST_WITHOUT_SEARCH || search !== '') && (
            <View style={styles.part}>
              <SearchInput
                label="Search the roster"
                placeholder="Search the roster"
                value={search}
                onChangeText={onSearch}
              />
            </View>
          )}
        </Row>
        {members.length === staff && !course.archived && (
          <Text variant="secondary" color="muted">
            Give your students the join code. They show here as they enter it.
          </Text>
        )}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1, flexBasis: 220 } });
