import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import type { Tell } from '../../domain/superCheck';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { Diagram } from './Diagram';
import {
  REFERENCE_ASPECT_RATIO,
  TELL_GUIDES,
  VERSION_BADGES,
  VERSIONS,
  type Version,
} from './tellGuides';

const VERSION_OPTIONS = VERSIONS.map(value => ({
  value,
  label: VERSION_BADGES[value].label,
}));

interface ReferenceSheetProps {
  tell: Tell;
  initialVersion: Version;
  onClose: () => void;
}

/** An enlarged reference image with its diagram, switchable between versions. */
export function ReferenceSheet({
  tell,
  initialVersion,
  onClose,
}: ReferenceSheetProps): ReactElement {
  const [version, setVersion] = useState(initialVersion);
  const { name, references } = TELL_GUIDES[tell];
  const { image, caption, diagram } = references[version];
  return (
    <Sheet title={`${name} up close`} onClose={onClose}>
      <SegmentedControl
        label="Version"
        options={VERSION_OPTIONS}
        value={version}
        onChange={setVersion}
      />
      <Image
        accessible
        source={image}
        accessibilityLabel={caption}
        style={styles.image}
      />
      <Diagram {...diagram} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: REFERENCE_ASPECT_RATIO,
    borderRadius: radii.card,
  },
});
