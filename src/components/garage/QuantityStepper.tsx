import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { stepQuantity } from '../../domain/garageForm';
import { IconButton } from '../common/IconButton';

const STEP_BUTTONS = [
  { label: 'One fewer', icon: Minus, step: -1 },
  { label: 'One more', icon: Plus, step: 1 },
];

interface QuantityStepperProps {
  /** The quantity as typed. */
  value: string;
  onChange: (value: string) => void;
}

export function QuantityStepper({
  value,
  onChange,
}: QuantityStepperProps): ReactElement[] {
  return STEP_BUTTONS.map(({ label, icon, step }) => {
    const nextValue = stepQuantity(value, step);
    return (
      <IconButton
        key={label}
        label={label}
        icon={icon}
        isDisabled={nextValue === value}
        onPress={() => {
          onChange(nextValue);
          AccessibilityInfo.announceForAccessibility(`Quantity ${nextValue}`);
        }}
      />
    );
  });
}
