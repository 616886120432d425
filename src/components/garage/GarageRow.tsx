import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useGarageWrites } from '../../hooks/useGarageItem';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Touchable } from '../common/Touchable';
import {
  describeRow,
  GarageRowContent,
  type GarageRowProps,
} from './GarageRowContent';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

/** A press opens the Verdict, the pencil opens the form, and a swipe reveals Delete. */
export function GarageRow(props: GarageRowProps): ReactElement {
  const { item, release } = props.entry;
  const navigation = useNavigation();
  const { deleteItemWithRetry } = useGarageWrites();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this component, with its swipe position, for other items.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [item.id]);
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [item.id]);

  function openVerdict(): void {
    Keyboard.dismiss();
    navigation.navigate('Verdict', { releaseId: release.id });
  }

  function openForm(): void {
    Keyboard.dismiss();
    navigation.navigate('GarageItem', {
      releaseId: release.id,
      itemId: item.id,
    });
  }

  function deleteEntry(): void {
    // The keyboard would cover the toast that offers Undo.
    Keyboard.dismiss();
    swipeableRef.current?.close();
    deleteItemWithRetry(item, release);
  }

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        label={`Delete ${release.castingName}`}
        aria-hidden={!isSwiped}
        tabIndex={isSwiped ? 0 : -1}
        onPress={deleteEntry}
        style={[styles.deleteButton, !isSwiped && styles.hidden]}
      >
        <Trash size={sizes.icon} color={colors.textInverse} />
        <AppText variant="captionStrong" color="textInverse">
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Touchable
        label={describeRow(props)}
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) {
            deleteEntry();
          }
        }}
        onPress={isSwiped ? undefined : openVerdict}
        style={[cardStyles.card, styles.row]}
      >
        <GarageRowContent {...props} />
      </Touchable>
      <Touchable
        label={`Edit ${release.castingName}`}
        onPress={isSwiped ? undefined : openForm}
        style={styles.editButton}
      >
        <View style={styles.editIcon}>
          <Pencil size={15} color={colors.textPrimary} />
        </View>
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  editButton: {
    position: 'absolute',
    right: spacing.screen + spacing.xs,
    bottom: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 5,
  },
  editIcon: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
  deleteButton: {
    right: spacing.screen,
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.negative,
  },
  hidden: { opacity: 0 },
});
