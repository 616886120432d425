import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { BodyStyle } from '../../domain/bodyStyle';
import type { ColorFamily } from '../../domain/catalog';
import { CarArtwork } from '../artwork/CarArtwork';
import { PAINTS } from '../artwork/paints';
import { Glow } from '../common/Glow';

interface PegCardArtworkProps {
  bodyStyle: BodyStyle;
  colorFamily: ColorFamily;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative carded car. */
export function PegCardArtwork({
  bodyStyle,
  colorFamily,
  width,
  style,
}: PegCardArtworkProps): ReactElement {
  const unit = width / 12;
  return (
    <View
      aria-hidden
      style={[
        styles.card,
        { width, height: unit * 17, padding: unit, borderRadius: unit * 1.4 },
        style,
      ]}
    >
      <Glow color={colors.accentGlow} intensity={0.9} style={styles.glow} />
      <View style={[styles.hole, { width: unit * 3, height: unit * 0.7 }]} />
      <View
        style={[styles.blister, { borderRadius: unit, paddingVertical: unit }]}
      >
        <CarArtwork bodyStyle={bodyStyle} colorFamily={colorFamily} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    backgroundColor: PAINTS.blue.shadow,
    overflow: 'hidden',
  },
  glow: { top: '-70%', left: '-80%', right: '-40%' },
  hole: {
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  blister: {
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceTranslucent,
  },
});
