import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTES, SKIN_TONES } from '@/constants/theme';

// A picture keeps its colours in dark mode.
const ink = PALETTES.light;
const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const FRINGE = 'M-13-37C-14-55 14-55 13-37C8-39 1-41-3-45C-5-41-9-38-13-37Z';
const HAIR = {
  short: 'M-13-36C-18-57 18-57 13-36Z',
  long: 'M-15-17C-25-64 25-64 15-17Z',
  round: 'M0-58A18 18 0 1 1-0.1-58Z',
  bun: 'M0-60A7 7 0 1 1-0.1-60Z',
};

const STUDENTS = [
  { ground: ink.blob, shirt: ink.infoFill, skin: SKIN_TONES[1], hair: HAIR.long },
  { ground: ink.notice, shirt: ink.successFill, skin: SKIN_TONES[0], hair: HAIR.short },
  { ground: ink.action, shirt: ink.brandFill, skin: SKIN_TONES[3], hair: HAIR.round, asks: true },
  { ground: PALETTES.dark.info, shirt: ink.berryFill, skin: SKIN_TONES[1], hair: HAIR.short },
];

/** Head and shoulders, standing on the origin. `hand` is where a lifted hand ends. */
function Figure({ shirt, skin, hair, hand }) {
  return (
    <>
      <Path d={hair} fill={ink.stage} />
      {hand && (
        <>
          <Path
            d={`M14-11Q${hand.x - 2}-14 ${hand.x} ${hand.y}`}
            stroke={shirt}
            strokeWidth={8}
            {...PEN}
          />
          <Circle cx={hand.x} cy={hand.y - 2} r={5} fill={skin} />
        </>
      )}
      <Path d="M-22 0C-22-28 22-28 22 0Z" fill={shirt} />
      <Rect x={-4} y={-27} width={8} height={11} rx={4} fill={skin} />
      <Circle cy={-36} r={12.5} fill={skin} />
      <Path d={FRINGE} fill={ink.stage} />
      <Path
        d="M-4.5-36.5v1M4.5-36.5v1M-3.5-30.5Q0-27.5 3.5-30.5"
        stroke={ink.stage}
        strokeWidth={1.6}
        {...PEN}
      />
    </>
  );
}

/** A teacher on the podium above a row of students, one with a raised hand. */
export function ClassArtwork() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 372 284">
      <Rect x={26} y={22} width={320} height={252} rx={24} fill={ink.tile} />
      <Rect x={38} y={34} width={296} height={146} rx={15} fill={ink.page} />
      <Rect
        x={168}
        y={52}
        width={146}
        height={96}
        rx={8}
        fill={ink.successFill}
        stroke={ink.title}
        strokeWidth={4}
      />
      <G stroke={ink.onFill} strokeWidth={2.5} {...PEN}>
        <Path d="M188 70V130H250M262 76H298M262 88H286" />
        <Path d="M264 130L281 104L298 130Z" />
        <Path d="M194 120C208 118 208 92 220 96S236 92 244 74" stroke={ink.action} />
      </G>
      <G transform="translate(98 180) scale(1.95)">
        <Figure
          shirt={ink.berryFill}
          skin={SKIN_TONES[2]}
          hair={HAIR.bun}
          hand={{ x: 37, y: -32 }}
        />
      </G>

      {STUDENTS.map(({ ground, asks, ...student }, place) => (
        <G key={place} transform={`translate(${72 + place * 76} 262)`}>
          <Rect x={-34} y={-74} width={68} height={74} rx={12} fill={ground} />
          <Figure {...student} hand={asks && { x: 26, y: -52 }} />
        </G>
      ))}

      <Circle cx={338} cy={30} r={24} fill={ink.action} />
      <Path d="M327 30l8 8 14-16" stroke={ink.onAction} strokeWidth={4.5} {...PEN} />
      <Path
        d="M16 58H48A14 14 0 0 1 62 72V94L52 88H16A14 14 0 0 1 2 74V72A14 14 0 0 1 16 58Z"
        fill={ink.card}
      />
      <Path d="M20 73h0.1M32 73h0.1M44 73h0.1" stroke={ink.berry} strokeWidth={7} {...PEN} />
    </Svg>
  );
}
