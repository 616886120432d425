import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export interface DiagramProps {
  source: ImageProps['source'];
  /** The text of each numbered marker in the image, in order. */
  legend: string[];
}

export function Diagram({ source, legend }: DiagramProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <Image source={source} style={styles.image} />
      </View>
      <View style={styles.legend}>
        {legend.map((text, index) => (
          <View key={text} accessible style={styles.entry}>
            <AppText variant="code" color="accent">
              {index + 1}
            </AppText>
            <AppText variant="caption" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  image: { width: '100%', aspectRatio: 400 / 170 },
  legend: { gap: spacing.xs, padding: spacing.md },
  entry: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
