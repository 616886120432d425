import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { Rect as Frame } from '../../domain/geometry';
import type { ScanMode } from '../../domain/suggestion';
import { PAINTS } from '../artwork/paints';
import { Glow } from '../common/Glow';

/** A card back or a base, with the text that identifies it highlighted. */
export function SubjectArtwork({ mode }: { mode: ScanMode }): ReactElement {
  return (
    <View aria-hidden>
      <Glow color={colors.accentGlow} />
      <View style={styles.artwork}>
        <Svg width="100%" height="100%" viewBox="0 0 240 150">
          {mode === 'card' ? <CardBack /> : <Base />}
        </Svg>
      </View>
    </View>
  );
}

function CardBack(): ReactElement {
  return (
    <G transform="translate(70 14) rotate(-4)">
      <Rect width={92} height={128} rx={8} fill={PAINTS.blue.base} />
      <G strokeWidth={4} strokeLinecap="round" stroke={colors.textPrimary}>
        <Path d="M37 10 H55" stroke={PAINTS.blue.shadow} strokeWidth={6} />
        <Path d="M48 28 H64 M71 28 H78" />
        <Path d="M13 54 H62 M13 65 H78 M13 76 H52" opacity={0.3} />
      </G>
      <Rect
        x={44}
        y={94}
        width={38}
        height={24}
        rx={2}
        fill={colors.textPrimary}
      />
      <Path
        d="M48 106 H78"
        stroke={colors.textInverse}
        strokeWidth={16}
        strokeDasharray="2 1 1 2 3 1"
      />
      <Highlight x={40} y={19} width={46} height={18} />
    </G>
  );
}

function Base(): ReactElement {
  return (
    <G transform="translate(25 38)">
      <Path
        d="M26 1 H54 M136 1 H164 M26 73 H54 M136 73 H164"
        stroke={PAINTS.black.base}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <Rect width={190} height={74} rx={18} fill={PAINTS.gray.base} />
      <Circle cx={20} cy={37} r={7} fill={PAINTS.gray.highlight} />
      <Circle cx={170} cy={37} r={7} fill={PAINTS.gray.highlight} />
      <Path
        d="M60 31 H130 M60 43 H88 M98 43 H114"
        stroke={colors.textPrimary}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Highlight x={48} y={20} width={94} height={34} />
    </G>
  );
}

function Highlight(frame: Frame): ReactElement {
  return (
    <Rect
      {...frame}
      rx={7}
      fill="none"
      stroke={colors.positive}
      strokeWidth={2}
    />
  );
}

const styles = StyleSheet.create({
  artwork: { height: 160 },
});
