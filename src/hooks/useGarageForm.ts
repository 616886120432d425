import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { GarageItemValues } from '../domain/garage';
import {
  buildFormInput,
  buildNewItemValues,
  createGarageFormSchema,
  type GarageFormInput,
} from '../domain/garageForm';
import { logRecoverableError } from '../services/logging';
import { useGarageWrites, type GarageDraft } from './useGarageItem';

export type GarageFormControl = Control<
  GarageFormInput,
  unknown,
  GarageItemValues
>;

type WriteKind = 'save' | 'delete';

interface Write {
  kind: WriteKind;
  runWrite: () => Promise<void>;
}

interface GarageForm {
  control: GarageFormControl;
  hasUnsavedChanges: boolean;
  pendingWrite: WriteKind | null;
  failedWrite: WriteKind | null;
  submitSave: () => void;
  /** Absent for an item that is not stored yet. */
  submitDelete?: () => void;
}

/** The state of the form, which leaves its screen after one successful write. */
export function useGarageForm(draft: GarageDraft): GarageForm {
  const { release, currency, item, initialCondition } = draft;
  const navigation = useNavigation();
  const { saveItem, deleteItem } = useGarageWrites();
  const schema = useMemo(() => createGarageFormSchema(currency), [currency]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: buildFormInput(item ?? buildNewItemValues(initialCondition)),
    mode: 'onTouched',
  });

  // A ref, because the second tap of a double tap can precede the next render.
  const hasStartedWrite = useRef(false);
  const mutation = useMutation({
    mutationFn: ({ runWrite }: Write) => runWrite(),
    onError(error) {
      logRecoverableError(error);
      hasStartedWrite.current = false;
    },
  });

  // An effect, so that the discard confirmation is already disabled.
  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.goBack();
    }
  }, [mutation.isSuccess, navigation]);

  function startWrite(kind: WriteKind, runWrite: Write['runWrite']): void {
    if (!hasStartedWrite.current) {
      hasStartedWrite.current = true;
      Keyboard.dismiss();
      mutation.mutate({ kind, runWrite });
    }
  }

  return {
    control,
    hasUnsavedChanges: formState.isDirty && !mutation.isSuccess,
    pendingWrite: mutation.isPending ? mutation.variables.kind : null,
    failedWrite: mutation.isError ? mutation.variables.kind : null,
    submitSave: handleSubmit(values =>
      startWrite('save', () => saveItem(draft, values)),
    ),
    submitDelete:
      item && (() => startWrite('delete', () => deleteItem(item, release))),
  };
}
