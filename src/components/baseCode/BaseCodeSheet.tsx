import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '../../constants/theme';
import { isPartialBaseCode, parseBaseCode } from '../../domain/baseCode';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { BaseCodeResult } from './BaseCodeResult';

const FORMAT_ERROR = 'Enter one letter and a week from 01 to 53, like S21.';

interface BaseCodeSheetProps {
  knownCodes: string[];
  onClose: () => void;
}

/** Compares a base code with `knownCodes` while the user types it. */
export function BaseCodeSheet({
  knownCodes,
  onClose,
}: BaseCodeSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const baseCode = parseBaseCode(text);
  const isComplete = text === submittedText || !isPartialBaseCode(text);

  return (
    <Sheet overline="Before you pay" title="Check your code" onClose={onClose}>
      <TextField
        label="Code on the base"
        placeholder="Like S21"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => setSubmittedText(text)}
        error={isComplete && !baseCode ? FORMAT_ERROR : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        style={styles.input}
      />
      {baseCode && (
        <BaseCodeResult baseCode={baseCode} knownCodes={knownCodes} />
      )}
      <AppText variant="caption" color="textSecondary">
        Turn the car over and look for a small stamp: a letter for the year,
        then two digits for the week. A car is often made the year before its
        release.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.mono },
});
