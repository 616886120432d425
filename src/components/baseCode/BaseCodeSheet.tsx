import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import baseImage from '../../assets/references/base.webp';
import { fonts } from '../../constants/theme';
import { isPartialBaseCode, parseBaseCode } from '../../domain/baseCode';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { Diagram } from '../superCheck/Diagram';
import { BaseCodeResult } from './BaseCodeResult';

const FORMAT_ERROR = 'Enter one letter and a week (01–53), like S21.';

const BASE_LEGEND = [
  'A year letter and a week, on cars made since 2008. Many are made the year before their release.',
  'A factory rivet is smooth and evenly rolled over.',
];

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
      <Diagram source={baseImage} legend={BASE_LEGEND} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.mono },
});
