import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFieldScrolling } from '../../hooks/useFieldScrolling';
import { useGarageForm } from '../../hooks/useGarageForm';
import type { GarageDraft } from '../../hooks/useGarageItem';
import { PAINTS } from '../artwork/paints';
import { ActionBar } from '../common/ActionBar';
import type { ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { StackScreen } from '../common/StackScreen';
import { ReleaseRow } from '../release/ReleaseRow';
import { ConditionField } from './ConditionField';
import { DiscardConfirmation } from './DiscardConfirmation';
import { FormTextField } from './FormTextField';
import { QuantityStepper } from './QuantityStepper';

export function GarageItemForm(draft: GarageDraft): ReactElement {
  const { release, currency, item } = draft;
  const { control, ...form } = useGarageForm(draft);
  const { scrollViewRef, onViewportLayout, getFieldProps } =
    useFieldScrolling();

  const saveAction: ButtonProps = {
    label: item ? 'Save changes' : 'Save to garage',
    icon: Check,
    isBusy: form.pendingWrite === 'save',
    onPress: form.submitSave,
  };
  const deleteAction: ButtonProps | undefined = form.submitDelete && {
    label: 'Delete',
    icon: Trash,
    variant: 'destructive',
    isBusy: form.pendingWrite === 'delete',
    onPress: form.submitDelete,
  };

  return (
    <StackScreen
      title={item ? 'Edit car' : 'Add to garage'}
      dismissButton="close"
      glowColor={PAINTS[release.colorFamily].base}
    >
      <View style={styles.viewport} onLayout={onViewportLayout}>
        <ScrollContent ref={scrollViewRef}>
          <ReleaseRow release={release} />
          <ConditionField control={control} />
          <FormTextField
            {...getFieldProps('quantity')}
            control={control}
            name="quantity"
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            trailingControl={QuantityStepper}
          />
          <FormTextField
            {...getFieldProps('paidEach')}
            control={control}
            name="paidEach"
            label={`Paid each (${currency})`}
            placeholder="Leave blank if unknown"
            inputMode="decimal"
          />
          <FormTextField
            {...getFieldProps('note')}
            control={control}
            name="note"
            label="Note"
            placeholder="Where you found it, card wear…"
            multiline
            style={styles.noteInput}
          />
        </ScrollContent>
      </View>
      {form.failedWrite && (
        <View style={styles.failure}>
          <Notice
            tone="error"
            title={`Couldn't ${form.failedWrite} this car`}
            message="Free up some space on your phone, then try again."
          />
        </View>
      )}
      <ActionBar
        actions={deleteAction ? [deleteAction, saveAction] : [saveAction]}
      />
      <DiscardConfirmation hasUnsavedChanges={form.hasUnsavedChanges} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  noteInput: { height: 92, textAlignVertical: 'top' },
  failure: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
