import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FlowState } from '../../domain/superCheckFlow';
import { ActionBar } from '../common/ActionBar';
import type { ButtonProps } from '../common/Button';

export const DOUBLE_TAP_INTERVAL_MS = 300;

interface StepActionBarProps {
  step: FlowState['step'];
  actions: ButtonProps[];
}

/**
 * Ignores touches for `DOUBLE_TAP_INTERVAL_MS` after `step` changes, with no
 * visual change. Otherwise a double tap would press the next step's button.
 */
export function StepActionBar({
  step,
  actions,
}: StepActionBarProps): ReactElement {
  const [enabledStep, setEnabledStep] = useState<FlowState['step']>();
  useEffect(() => {
    const timer = setTimeout(
      () => setEnabledStep(step),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [step]);

  return (
    <View collapsable={false} style={step !== enabledStep && styles.inert}>
      <ActionBar actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
