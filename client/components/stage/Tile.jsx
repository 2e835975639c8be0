import { memo } from 'react';

import { TileFace } from '@/components/stage/TileFace';
import { TileTag } from '@/components/stage/TileTag';
import { openPanel, useCanInClass, useClassroom, useIsLinked } from '@/stores/classroom';
import { useIsSpeaking } from '@/stores/talk';
import { standingText } from '@/utils/standing';

const TINY_BELOW = 84;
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
  return width < TINY_BELOW ? 'tiny' : 'small';
}

function roleTag(person, place, { width }) {
  const { role } = person;
  if (role === 'student') return null;
  const [fill, text] = [ROLE_FILLS[role] ?? 'neutralFill', standingText(person)];
  if (place === 'podium') {
    return { fill, icon: 'easel', text: width >= 480 ? `Podium · ${text}` : 'Podium' };
  }
  if (role === 'instructor' && width < 130) return { fill, icon: 'school' };
  return !role && width < TINY_BELOW ? { fill, icon: 'person-outline' } : { fill, text };
}

function turnTag({ calledOnAt }, handPlace) {
  if (!handPlace && !calledOnAt) return null;
  const icon = handPlace ? 'hand-right' : 'megaphone';
  return { fill: 'action', color: 'onAction', icon, text: handPlace };
}

function PersonTile({ person, place, source, handPlace, rect }) {
  const { userId, name, calledOnAt } = person;
  const own = useClassroom(({ me }) => me?.userId === userId);
  const manageable = useCanInClass('runClass') && !own;
  const voice = useVoice(person);
  const scale = scaleOf(rect);
  const [large, edge] = [scale === 'large', EDGES[scale]];
  const role = source === 'camera' && place !== 'inset' && roleTag(person, place, rect);
  const turn = turnTag(person, handPlace);
  // A tiny tile needs its whole bottom line for the name.
  const [left, right] = scale === 'tiny' ? [VOICES[voice], turn ?? role] : [role, turn];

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
      own={own}
      aria-label={description.filter(Boolean).join(', ')}
      ring={voice === 'speaking' ? 'speaking' : calledOnAt && 'featured'}
      onPress={manageable ? () => openPanel('people', { userId }) : undefined}
    >
      {left && <TileTag large={large} style={{ top: edge, left: edge }} {...left} />}
      {right && <TileTag large={large} style={{ top: edge, right: edge }} {...right} />}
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
export const Tile = memo(function Tile({ userId, place, source, handPlace, x, y, width, height }) {
  const person = useClassroom((state) => state.people[userId]);
  return (
    person && (
      <PersonTile {...{ person, place, source, handPlace }} rect={{ x, y, width, height }} />
    )
  );
});
