import { Button } from '@/components/Button';
import { LobbyEntry } from '@/components/people/LobbyEntry';
import { ListHeading, PanelList } from '@/components/people/PanelList';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { admitMembers, deny, setAutoAdmit } from '@/services/classCommands';
import { useClassroom, useLobbyQueue } from '@/stores/classroom';

export function LobbyPanel() {
  const autoAdmit = useClassroom((state) => state.session?.autoAdmit);
  const [waiting, denied] = [useLobbyQueue('waiting'), useLobbyQueue('denied')];
  const outsiderIds = waiting.filter(({ member }) => !member).map(({ userId }) => userId);
  return (
    <PanelList
      data={[...waiting, ...denied]}
      ListHeaderComponent={
        <>
          <Stack>
            <Toggle
              label="Auto-admit"
              hint="Verified members skip the lobby."
              value={autoAdmit}
              onChange={setAutoAdmit}
            />
            <Button
              compact
              icon="checkmark-done"
              label="Admit all verified members"
              disabled={!waiting.some((entry) => entry.member)}
              onPress={admitMembers}
            />
          </Stack>
          <ListHeading title="Waiting" count={waiting.length}>
            {outsiderIds.length > 1 && (
              <Button
                compact
                kind="link"
                label="Deny all non-members"
                onPress={() => deny(...outsiderIds)}
              />
            )}
          </ListHeading>
          {waiting.length === 0 && <Text color="muted">Nobody is waiting.</Text>}
        </>
      }
      renderItem={({ item }) => (
        <>
          {item === denied[0] && <ListHeading title="Turned away" count={denied.length} />}
          <LobbyEntry entry={item} />
        </>
      )}
    />
  );
}
