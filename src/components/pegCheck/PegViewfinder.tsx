import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { CameraController } from '../../hooks/useCameraController';
import { useLayoutRect } from '../../hooks/useLayoutRect';
import type { PegSample } from '../../hooks/usePegSampler';
import { CameraView } from '../camera/CameraView';
import { useFindsPanelHeight } from './FindsPanel';
import { HeaderScrim } from './HeaderScrim';
import { MatchOutline } from './MatchOutline';

interface PegViewfinderProps {
  controller: CameraController;
  sample: PegSample | null;
  isDimmed: boolean;
}

/** The camera image above the finds panel, with an outline for each match. */
export function PegViewfinder({
  controller,
  sample,
  isDimmed,
}: PegViewfinderProps): ReactElement {
  const [viewRect, onLayout] = useLayoutRect();
  const marginBottom = useFindsPanelHeight() - radii.sheet;
  return (
    <CameraView
      controller={controller}
      subject="pegs"
      onLayout={onLayout}
      style={{ marginBottom }}
    >
      <HeaderScrim />
      {viewRect &&
        sample?.matches.map((match, index) => (
          <MatchOutline
            key={`${match.release.id}-${index}`}
            match={match}
            imageSize={sample.imageSize}
            viewSize={viewRect}
          />
        ))}
      {isDimmed && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
    </CameraView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
