import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { TileFace } from '@/components/stage/TileFace';
import { TileTag } from '@/components/stage/TileTag';
import { openPanel, useCanInClass, useClassroom, useIsLinked } from '@/stores/classroom';
import { useIsSpeaking } from '@/stores/talk';
import { standingText } from '@/utils/standing';

const ROLE_FILLS = { instructor: 'berryFill', ta: 'brandFill' };
const VOICES = {
  muted: { icon: 'mic-off', iconColor: 'onFillMuted' },
  'microphone on': { icon: 'mic', iconColor: 'speaking' },
  speaking: { icon: 'volume-high', iconColor: 'speaking' },
};

function useVoice({ userId, micOn }) {
  const speaking = useIsSpeaking(userId);
  // A linked platform keeps its microphones to itself.
  if (useIsLinked()) return null;
  if (!micOn) return 'muted';
  return speaking ? 'speaking' : 'microphone on';
}

function PersonTile({ person, source, handPlace, rect }) {
  const { userId, name, role, calledOnAt } = person;
  const own = useClassroom(({ me }) => me?.userId === userId);
  const manageable = useCanInClass('runClass') && !own;
  const voice = useVoice(person);
  const standing = standingText(person);
  const large = rect.width >= 280;
  const tiny = rect.width < 84;
  const edge = large ? 10 : tiny ? 2 : 4;

  const shortName = own ? 'You' : name.split(' ')[0];
  const fullName = source === 'screen' ? `${name}’s screen` : `${name}${own ? ' (you)' : ''}`;
  const roleFits = rect.width >= (standing.length > 2 ? 150 : 0) || (!role && !tiny);
  const description = [
    fullName,
    standing,
    voice,
    handPlace && `hand raised, number ${handPlace}`,
    calledOnAt && 'called on',
  ];

  return (
    <TileFace
      {...{ userId, name, source, rect }}
      aria-label={description.filter(Boolean).join(', ')}
      ring={voice === 'speaking' ? 'speaking' : calledOnAt && 'featured'}
      onPress={manageable ? () => openPanel('people', { userId }) : undefined}
    >
      {role !== 'student' && source === 'camera' && (
        <TileTag
          large={large}
          fill={ROLE_FILLS[role] ?? 'neutralFill'}
          {...(roleFits ? { text: standing } : { icon: role ? 'school' : 'eye' })}
          style={{ top: edge, left: edge }}
        />
      )}
      {(handPlace || calledOnAt) && (
        <TileTag
          large={large}
          fill="action"
          color="onAction"
          icon={handPlace ? 'hand-right' : 'megaphone'}
          text={handPlace}
          style={{ top: edge, right: edge }}
        />
      )}
      <TileTag
        large={large}
        text={rect.width < (own ? 200 : 100) ? shortName : fullName}
        {...VOICES[voice]}
        style={[
          { bottom: edge, left: edge, maxWidth: rect.width - 2 * edge },
          tiny && styles.tight,
        ]}
      />
    </TileFace>
  );
}

/** Its props are all plain values, so a change to one person redraws one tile. */
export const Tile = memo(function Tile({ userId, source, handPlace, x, y, width, height }) {
  const person = useClassroom((state) => state.people[userId]);
  return person && <PersonTile {...{ person, source, handPlace }} rect={{ x, y, width, height }} />;
});

const styles = StyleSheet.create({ tight: { gap: 1, paddingHorizontal: 2 } });
