import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';

/** Asks for confirmation before a screen with unsaved changes is removed. */
export function DiscardConfirmation({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) {
    return null;
  }
  const closeSheet = (): void => setBlockedAction(undefined);
  const discardChanges = (): void => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };
  return (
    <Sheet
      title="Discard your changes?"
      onClose={closeSheet}
      actions={[
        { label: 'Discard', variant: 'destructive', onPress: discardChanges },
        { label: 'Keep editing', onPress: closeSheet },
      ]}
    >
      <AppText color="textSecondary">
        What you entered isn't saved to your garage yet.
      </AppText>
    </Sheet>
  );
}
