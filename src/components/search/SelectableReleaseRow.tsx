import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { colors } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { MAX_COMPARED_COUNT } from '../../domain/comparison';
import type { CompareSelection } from '../../hooks/useCompareSelection';
import { ReleaseRow } from '../release/ReleaseRow';

interface SelectableReleaseRowProps {
  release: Release;
  selection: CompareSelection;
  onOpen: (releaseId: string) => void;
}

/** Opens its release, or is a checkbox in selection mode, which a long press starts. */
export function SelectableReleaseRow({
  release,
  selection: { selectedReleases, toggleRelease },
  onOpen,
}: SelectableReleaseRowProps): ReactElement {
  if (!selectedReleases) {
    return (
      <ReleaseRow
        release={release}
        showsSeries
        onPress={() => {
          Keyboard.dismiss();
          onOpen(release.id);
        }}
        onLongPress={() => toggleRelease(release)}
      />
    );
  }

  const isSelected = selectedReleases.some(({ id }) => id === release.id);
  return (
    <ReleaseRow
      release={release}
      showsSeries
      role="checkbox"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      disabled={!isSelected && selectedReleases.length >= MAX_COMPARED_COUNT}
      onPress={() => toggleRelease(release)}
      // Without this handler, ending the long press that selected the row is a press.
      onLongPress={() => toggleRelease(release)}
      trailing={
        isSelected ? (
          <CircleCheck size={22} color={colors.accent} />
        ) : (
          <Circle size={22} color={colors.textSecondary} />
        )
      }
    />
  );
}
