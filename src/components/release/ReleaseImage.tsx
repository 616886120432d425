import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, radii } from '../../constants/theme';
import { selectBodyStyle } from '../../domain/bodyStyle';
import type { Release } from '../../domain/catalog';
import type { Size } from '../../domain/geometry';
import { CarArtwork } from '../artwork/CarArtwork';
import { PAINTS } from '../artwork/paints';
import { Glow } from '../common/Glow';

interface ReleaseImageProps {
  release: Release;
  /** Omits the tinted tile, for a screen that has its own glow. */
  isTransparent?: boolean;
  onPhotoLoad?: (photoSize: Size) => void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** The wiki photo once it has loaded, and artwork in the release's color until then. */
export function ReleaseImage({
  release,
  isTransparent = false,
  onPhotoLoad,
  style,
}: ReleaseImageProps): ReactElement {
  const { imageUrl, colorFamily } = release;
  // Holds a URL, not a flag, because lists recycle this component.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isPhotoLoaded = loadedUrl === imageUrl;
  const color = PAINTS[colorFamily].base;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        !isTransparent && { backgroundColor: applyOpacity(color, 0.1) },
        style,
      ]}
    >
      {!isTransparent && (
        <Glow color={color} intensity={0.32} style={styles.glow} />
      )}
      {!isPhotoLoaded && (
        <View style={styles.artwork}>
          <CarArtwork
            bodyStyle={selectBodyStyle(release.castingName)}
            colorFamily={colorFamily}
            hasGoldRims={release.chaseKind === 'STH'}
          />
        </View>
      )}
      {imageUrl !== null && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          alt=""
          contentFit="cover"
          onLoad={({ source }) => {
            setLoadedUrl(imageUrl);
            onPhotoLoad?.(source);
          }}
          style={[StyleSheet.absoluteFill, !isPhotoLoaded && styles.hidden]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
    overflow: 'hidden',
  },
  glow: { transform: [{ scale: 1.4 }] },
  artwork: { width: '90%' },
  hidden: { opacity: 0 },
});
