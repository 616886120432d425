import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { FREE_DAILY_SESSION_LIMIT } from '../../domain/pegSession';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface SessionLimitSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

export function SessionLimitSheet({
  onContinue,
  onClose,
}: SessionLimitSheetProps): ReactElement | null {
  const navigation = useNavigation();
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Sheet
      overline={`${FREE_DAILY_SESSION_LIMIT} free sessions used today`}
      title="Keep hunting"
      onClose={onClose}
    >
      <AppText color="textSecondary" style={styles.message}>
        Pro updates the chase lists before every session. The list saved on your
        phone stays free, but it may miss newly announced cars.
      </AppText>
      <Button
        label="Get Castmark Pro"
        onPress={() => navigation.navigate('Paywall', { reason: 'pegCheck' })}
      />
      <Button
        variant="secondary"
        label="Continue with saved list"
        onPress={onContinue}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
