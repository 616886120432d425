import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { WheelPosition } from './bodyShapes';

/** The radius at which the wheel is drawn before scaling. */
const UNIT_RADIUS = 20;
const FIVE_SPOKES =
  'M0 0 L3 -12 M0 0 L12.4 -0.9 M0 0 L4.6 11.5 M0 0 L-9.5 8 M0 0 L-10.5 -6.6';

interface WheelArtworkProps extends WheelPosition {
  rimColor: string;
}

export function WheelArtwork({
  x,
  y,
  radius,
  rimColor,
}: WheelArtworkProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / UNIT_RADIUS})`}>
      <Circle
        r={UNIT_RADIUS}
        fill="#0B0C0F"
        stroke="#30343D"
        strokeWidth={1.2}
      />
      <Circle r={13.6} fill="#15171C" stroke={rimColor} strokeWidth={2.2} />
      <Path d={FIVE_SPOKES} stroke={rimColor} strokeWidth={4.2} />
      <Circle r={1.4} fill="#15171C" />
    </G>
  );
}
