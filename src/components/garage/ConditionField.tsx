import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { CONDITIONS } from '../../domain/sale';
import type { GarageFormControl } from '../../hooks/useGarageForm';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { CONDITION_LABELS } from '../prices/conditions';

const OPTIONS = CONDITIONS.map(condition => ({
  value: condition,
  label: CONDITION_LABELS[condition],
}));

export function ConditionField({
  control,
}: {
  control: GarageFormControl;
}): ReactElement {
  const { field } = useController({ control, name: 'condition' });
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        Condition
      </AppText>
      <SegmentedControl
        label="Condition"
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginVertical: spacing.xs },
});
