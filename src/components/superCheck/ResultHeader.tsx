import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import type { SuperResult } from '../../domain/superCheck';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import { FadeInView } from '../common/FadeInView';
import { ReleaseImage } from '../release/ReleaseImage';
import { RESULT_TITLES } from './resultText';
import { Sparkles } from './Sparkles';

interface ResultHeaderProps {
  release: Release;
  result: SuperResult;
  reason: string;
}

export function ResultHeader({
  release,
  result,
  reason,
}: ResultHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  const isSuper = result === 'yes';
  const plainImageStyle = isCompact ? styles.compactImage : styles.image;
  return (
    <FadeInView style={styles.header}>
      <View>
        <ReleaseImage
          isTransparent
          release={release}
          style={isSuper ? styles.superImage : plainImageStyle}
        />
        {isSuper && <Sparkles />}
      </View>
      <AppText variant="display" role="heading" align="center">
        {RESULT_TITLES[result]}
      </AppText>
      <AppText color="textSecondary" align="center">
        {reason}
      </AppText>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  superImage: { width: 284, height: 128 },
  image: { width: 240, height: 100 },
  compactImage: { width: 170, height: 66 },
});
