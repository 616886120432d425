import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { BodyStyle } from '../../domain/bodyStyle';
import type { ColorFamily } from '../../domain/catalog';
import { BODY_SHAPES } from './bodyShapes';
import { PAINTS } from './paints';
import { WheelArtwork } from './WheelArtwork';

const CHROME_COLOR = '#CFD5DF';
const GOLD_COLOR = '#EBC872';

interface CarArtworkProps {
  bodyStyle: BodyStyle;
  colorFamily: ColorFamily;
  hasGoldRims?: boolean;
}

/** A decorative side view of a car, as wide as its parent. */
export function CarArtwork({
  bodyStyle,
  colorFamily,
  hasGoldRims = false,
}: CarArtworkProps): ReactElement {
  const id = useId();
  const shape = BODY_SHAPES[bodyStyle];
  const paint = PAINTS[colorFamily];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 320 126">
        <Defs>
          <LinearGradient
            id={`${id}paint`}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={20}
            x2={0}
            y2={102}
          >
            <Stop offset={0} stopColor={paint.base} />
            <Stop offset={0.46} stopColor={paint.highlight} />
            <Stop offset={0.58} stopColor={paint.base} />
            <Stop offset={1} stopColor={paint.shadow} />
          </LinearGradient>
          <LinearGradient id={`${id}glass`} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor="#33435C" />
            <Stop offset={1} stopColor="#090C12" />
          </LinearGradient>
          <RadialGradient id={`${id}shadow`}>
            <Stop offset={0} stopColor="#000" stopOpacity={0.85} />
            <Stop offset={1} stopColor="#000" stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${id}body`}>
            <Path d={shape.body} />
          </ClipPath>
        </Defs>
        <Ellipse
          cx={160}
          cy={113}
          rx={158}
          ry={10}
          fill={`url(#${id}shadow)`}
        />
        {shape.accessories !== undefined && (
          <Path d={shape.accessories} fill={paint.base} />
        )}
        <Path d={shape.body} fill={`url(#${id}paint)`} />
        <G clipPath={`url(#${id}body)`}>
          <Rect y={94} width={320} height={10} fill="#000" opacity={0.4} />
          <Path
            d={shape.seams}
            fill="none"
            stroke="#000"
            strokeOpacity={0.28}
          />
          {shape.wheels.map(({ x, y, radius }) => (
            <Circle key={x} cx={x} cy={y} r={radius + 4} fill="#050608" />
          ))}
        </G>
        <Path d={shape.glass} fill={`url(#${id}glass)`} />
        <Path d={shape.headlight} fill="#FFF6D8" />
        <Path d={shape.taillight} fill="#FF4A4A" />
        {shape.wheels.map(wheel => (
          <WheelArtwork
            key={wheel.x}
            {...wheel}
            rimColor={hasGoldRims ? GOLD_COLOR : CHROME_COLOR}
          />
        ))}
        {shape.chrome !== undefined && (
          <Path
            d={shape.chrome}
            fill="none"
            stroke={CHROME_COLOR}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', aspectRatio: 320 / 126 },
});
