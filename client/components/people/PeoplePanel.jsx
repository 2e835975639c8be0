import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { SearchInput } from '@/components/Input';
import { CalledOn, HandsQueue } from '@/components/people/HandsQueue';
import { Moderation } from '@/components/people/Moderation';
import { ListHeading, PanelList } from '@/components/people/PanelList';
import { PersonRow } from '@/components/people/PersonRow';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACE } from '@/constants/theme';
import { themed } from '@/hooks/useTheme';
import { lockMics, muteStudents } from '@/services/classCommands';
import { useCanInClass, useClassroom, useIsLinked } from '@/stores/classroom';
import { byName, searchFor } from '@/utils/people';
import { ROLES } from '#rules/permissions.js';

const SEARCH_FROM = 12;

const rankOf = ({ role }) => (role ? ROLES.indexOf(role) : ROLES.length);
const staffFirst = (a, b) => rankOf(a) - rankOf(b) || byName(a, b);

function MicControls() {
  const styles = useStyles();
  const locked = useClassroom((state) => state.session?.micsLocked);
  return (
    <Row gap="large" style={styles.footer}>
      <Button
        compact
        kind="quiet"
        icon="mic-off"
        label="Mute all"
        aria-label="Mute all students"
        onPress={muteStudents}
      />
      <Stack grow>
        <Toggle label="Lock unmuting" value={locked} onChange={lockMics} />
      </Stack>
    </Row>
  );
}

export function PeoplePanel({ params }) {
  const byUserId = useClassroom((state) => state.people);
  const manageable = useCanInClass('runClass');
  const linked = useIsLinked();
  const [search, setSearch] = useState('');
  const people = useMemo(() => Object.values(byUserId).sort(staffFirst), [byUserId]);
  const matches = searchFor(search);
  const found = people.filter(({ name }) => matches(name));

  const chosen = manageable && byUserId[params?.userId];
  if (chosen) return <Moderation person={chosen} />;
  return (
    <>
      <PanelList
        data={found}
        renderItem={({ item }) => <PersonRow person={item} manageable={manageable} />}
        ListHeaderComponent={
          <>
            {search === '' && <HandsQueue people={people} manageable={manageable} />}
            {search === '' && <CalledOn people={people} manageable={manageable} />}
            <ListHeading title={search ? 'Found' : 'In class'} count={found.length} />
            {(people.length >= SEARCH_FROM || search !== '') && (
              <SearchInput
                label="Search people"
                placeholder="Search by name"
                value={search}
                onChangeText={setSearch}
              />
            )}
          </>
        }
        ListEmptyComponent={<Text color="muted">Nobody in the class has that name.</Text>}
      />
      {manageable && !linked && <MicControls />}
    </>
  );
}

const useStyles = themed((colors) => ({
  footer: {
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.large,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
}));
