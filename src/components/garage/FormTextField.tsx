import type { ComponentType, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';

import type { FieldScrollProps } from '../../hooks/useFieldScrolling';
import type { GarageFormControl } from '../../hooks/useGarageForm';
import { TextField } from '../common/TextField';

interface FormTextFieldProps
  extends
    FieldScrollProps,
    Omit<TextInputProps, keyof FieldScrollProps | 'onBlur'> {
  control: GarageFormControl;
  name: 'quantity' | 'paidEach' | 'note';
  label: string;
  /** A control at the end of the input that edits the same value. */
  trailingControl?: ComponentType<{
    value: string;
    onChange: (value: string) => void;
  }>;
}

/** A `TextField` that is bound to the field `name` of the garage form. */
export function FormTextField({
  control,
  name,
  trailingControl: TrailingControl,
  onLayout,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View onLayout={onLayout}>
      <TextField
        {...textFieldProps}
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        trailing={
          TrailingControl && (
            <TrailingControl value={field.value} onChange={field.onChange} />
          )
        }
      />
    </View>
  );
}
