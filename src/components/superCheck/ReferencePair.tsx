import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { Tell } from '../../domain/superCheck';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { cardStyles } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { ReferenceSheet } from './ReferenceSheet';
import {
  REFERENCE_ASPECT_RATIO,
  TELL_GUIDES,
  VERSION_BADGES,
  VERSIONS,
  type Version,
} from './tellGuides';

/** The Super's reference image beside the regular's. Each enlarges on press. */
export function ReferencePair({ tell }: { tell: Tell }): ReactElement {
  const [enlargedVersion, setEnlargedVersion] = useState<Version | null>(null);
  return (
    <>
      <View style={styles.pair}>
        {VERSIONS.map(version => {
          const { image, caption } = TELL_GUIDES[tell].references[version];
          const badge = VERSION_BADGES[version];
          return (
            <Touchable
              key={version}
              label={`${badge.label} ${tell}: ${caption}. Enlarge`}
              onPress={() => setEnlargedVersion(version)}
              style={[cardStyles.card, styles.card]}
            >
              <View aria-hidden>
                <Image source={image} style={styles.image} />
              </View>
              <View style={styles.text}>
                <View style={styles.badgeRow}>
                  <Badge {...badge} />
                  <ZoomIn size={16} color={colors.textSecondary} />
                </View>
                <AppText variant="caption">{caption}</AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      {enlargedVersion && (
        <ReferenceSheet
          tell={tell}
          initialVersion={enlargedVersion}
          onClose={() => setEnlargedVersion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, padding: 0 },
  image: { width: '100%', aspectRatio: REFERENCE_ASPECT_RATIO },
  text: { gap: 6, padding: 10 },
  badgeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
