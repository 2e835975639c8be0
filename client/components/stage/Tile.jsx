import { memo } from 'react';

import { TileFace } from '@/components/stage/TileFace';
import { TileTag } from '@/components/stage/TileTag';
import { openPanel, useCanInClass, useClassroom, useIsLinked } from '@/stores/classroom';
import { useIsSpeaking } from '@/stores/talk';
import { standingText } from '@/utils/standing';

const EDGES = { large: 10, small: 4, tiny: 2 };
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

function scaleOf({ width, height }) {
  if (width >= 280 && height >= 150) return 'large';
  return width < 84 ? 'tiny' : 'small';
}

/** The top left corner gives the role, or on a tiny tile the voice, to leave the name its line. */
function cornerTag(person, voice, rect) {
  const { role } = person;
  if (scaleOf(rect) === 'tiny' && voice) return VOICES[voice];
  if (role === 'student') return null;
  const fill = ROLE_FILLS[role] ?? 'neutralFill';
  const wordFits = role !== 'instructor' || rect.width >= 150;
  return wordFits ? { fill, text: standingText(person) } : { fill, icon: 'school' };
}

function PersonTile({ person, source, handPlace, rect }) {
  const { userId, name, calledOnAt } = person;
  const own = useClassroom(({ me }) => me?.userId === userId);
  const manageable = useCanInClass('runClass') && !own;
  const voice = useVoice(person);
  const scale = scaleOf(rect);
  const [large, edge] = [scale === 'large', EDGES[scale]];
  const corner = source === 'camera' && cornerTag(person, voice, rect);

  const shortName = own ? 'You' : name.split(' ')[0];
  const fullName = source === 'screen' ? `${name}’s screen` : `${name}${own ? ' (you)' : ''}`;
  const description = [
    fullName,
    standingText(person),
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
      {corner && <TileTag large={large} style={{ top: edge, left: edge }} {...corner} />}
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
        text={rect.width < (own ? 200 : 110) ? shortName : fullName}
        style={{ bottom: edge, left: edge, maxWidth: rect.width - 2 * edge }}
        {...(scale !== 'tiny' && VOICES[voice])}
      />
    </TileFace>
  );
}

/** Its props are all plain values, so a change to one person redraws one tile. */
export const Tile = memo(function Tile({ userId, source, handPlace, x, y, width, height }) {
  const person = useClassroom((state) => state.people[userId]);
  return person && <PersonTile {...{ person, source, handPlace }} rect={{ x, y, width, height }} />;
});
