import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { COLOR_FAMILIES, type ColorFamily } from '../../domain/catalog';
import { formatColorFamily } from '../../domain/searchFilters';
import { PAINTS } from '../artwork/paints';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Glow } from '../common/Glow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

interface ColorSheetProps {
  onSelect: (colorFamily: ColorFamily) => void;
  onClose: () => void;
}

export function ColorSheet({
  onSelect,
  onClose,
}: ColorSheetProps): ReactElement {
  return (
    <Sheet title="Body color" onClose={onClose}>
      <View style={styles.grid}>
        {COLOR_FAMILIES.map(family => (
          <Touchable
            key={family}
            label={formatColorFamily(family)}
            onPress={() => onSelect(family)}
            style={[cardStyles.card, styles.option]}
          >
            <View
              style={[styles.swatch, { backgroundColor: PAINTS[family].base }]}
            >
              {family === 'other' ? (
                <Ellipsis size={sizes.icon} color={colors.textPrimary} />
              ) : (
                <Glow
                  color={PAINTS[family].highlight}
                  intensity={0.9}
                  style={styles.highlight}
                />
              )}
            </View>
            <AppText variant="captionStrong">
              {formatColorFamily(family)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingTop: 10,
  },
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  highlight: { top: -8, left: -6, right: 4, bottom: 6 },
});
