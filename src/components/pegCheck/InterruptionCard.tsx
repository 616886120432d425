import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Card } from '../common/Card';
import { ScrollContent } from '../common/ScrollContent';

interface InterruptionCardProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Says, over the camera image, why sampling has stopped. */
export function InterruptionCard({
  title,
  message,
  action,
}: InterruptionCardProps): ReactElement {
  return (
    <ScrollContent>
      <Card style={styles.card}>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        <Button {...action} style={styles.button} />
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginVertical: 'auto', padding: spacing.screen },
  button: { marginTop: spacing.md },
});
