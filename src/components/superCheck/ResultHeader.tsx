import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import type { Size } from '../../domain/geometry';
import type { SuperResult } from '../../domain/superCheck';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import { FadeInView } from '../common/FadeInView';
import { ReleaseImage } from '../release/ReleaseImage';
import { RESULT_TITLES } from './resultText';
import { Sparkles } from './Sparkles';

const IMAGE_HEIGHTS = { super: 128, regular: 104, compact: 72 };

/** The proportions of the frame until a photo replaces them with its own. */
const ARTWORK_SIZE: Size = { width: 284, height: 128 };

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
  const [photoSize, setPhotoSize] = useState<Size>();
  const imageSize = photoSize ?? ARTWORK_SIZE;
  const layout = isCompact ? 'compact' : 'regular';
  const height = IMAGE_HEIGHTS[isSuper ? 'super' : layout];
  const width = (height * imageSize.width) / imageSize.height;

  return (
    <FadeInView style={styles.header}>
      <View style={photoSize && styles.photo}>
        {isSuper && <Sparkles />}
        <ReleaseImage
          isTransparent
          release={release}
          onPhotoLoad={setPhotoSize}
          style={{ width, height }}
        />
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
  photo: { marginBottom: spacing.sm },
});
