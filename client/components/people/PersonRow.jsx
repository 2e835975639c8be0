import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PersonLine } from '@/components/people/PersonLine';
import { Touchable } from '@/components/Touchable';
import { useRoom } from '@/stores/breakouts';
import { openPanel, useClassroom, useIsLinked } from '@/stores/classroom';
import { standingText } from '@/utils/standing';

/** Someone in the class. For staff it is `manageable`, and leads to what they can do about them. */
export const PersonRow = memo(function PersonRow({ person, manageable }) {
  const { userId, name, micOn, cameraOn, micLock, cameraLocked, calledOnAt } = person;
  const own = useClassroom(({ me }) => me?.userId === userId);
  const room = useRoom(person.roomId);
  const hasMedia = !useIsLinked() && !person.guest;
  const facts = [
    standingText(person),
    own && 'You',
    room?.name,
    calledOnAt && 'Called on',
    manageable && (micLock || cameraLocked) && 'Locked',
  ].filter(Boolean);
  const media = hasMedia
    ? [micOn ? 'microphone on' : 'muted', `camera ${cameraOn ? 'on' : 'off'}`]
    : [];
  const opens = manageable && !own;
  const Surface = opens ? Touchable : View;
  return (
    <Surface
      accessible
      aria-label={[name, ...facts, ...media].join(', ')}
      {...(opens ? { onPress: () => openPanel('people', { userId }) } : { role: 'group' })}
    >
      <PersonLine person={person} detail={facts.join(' · ')}>
        {hasMedia && (
          <>
            <Icon name={micOn ? 'mic' : 'mic-off-outline'} color={micOn ? 'success' : 'muted'} />
            <Icon
              name={cameraOn ? 'videocam' : 'videocam-off-outline'}
              color={cameraOn ? 'success' : 'muted'}
            />
          </>
        )}
        {manageable && <Icon name="chevron-forward" size={16} color={opens ? 'muted' : 'card'} />}
      </PersonLine>
    </Surface>
  );
});
