import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PegIndex } from '../../domain/pegIndex';
import { useCameraController } from '../../hooks/useCameraController';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePegFinds } from '../../hooks/usePegFinds';
import { usePegSampler } from '../../hooks/usePegSampler';
import { CameraUnavailable } from '../camera/CameraUnavailable';
import { TorchButton } from '../camera/TorchButton';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { TabScreen } from '../common/TabScreen';
import { FindsPanel } from './FindsPanel';
import { InterruptionCard } from './InterruptionCard';
import { PegViewfinder } from './PegViewfinder';

export const CAMERA_RATIONALE =
  'Peg Check needs the camera to read the cards. Pictures never leave your phone.';

interface RunningSessionProps {
  index: PegIndex;
  hasRefreshedLists: boolean;
  onDone: () => void;
}

/** A running session. Its finds last as long as it is mounted. */
export function RunningSession({
  index,
  hasRefreshedLists,
  onDone,
}: RunningSessionProps): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  const controller = useCameraController(isPaused);
  const { sample, hasFailed, restartSampler } = usePegSampler(
    controller,
    index,
  );
  const finds = usePegFinds(sample);
  const isLive = !isPaused && !hasFailed;

  if (!controller.isAvailable) {
    return (
      <TabScreen title="Peg Check">
        <CameraUnavailable
          rationale={CAMERA_RATIONALE}
          onRetry={controller.restartCamera}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Peg Check"
      background={
        <PegViewfinder
          controller={controller}
          sample={sample}
          isDimmed={!isLive}
        />
      }
      headerActions={
        isLive && (
          <>
            <TorchButton controller={controller} />
            <PauseButton onPress={() => setIsPaused(true)} />
          </>
        )
      }
    >
      <View style={styles.cameraArea}>
        {isPaused && (
          <InterruptionCard
            title="Paused"
            message="The camera is off for now."
            action={{
              label: 'Resume',
              icon: Play,
              onPress: () => setIsPaused(false),
            }}
          />
        )}
        {hasFailed && (
          <InterruptionCard
            title="Couldn't read the pegs"
            message="Your finds so far are kept."
            action={{ label: 'Try again', onPress: restartSampler }}
          />
        )}
      </View>
      <FindsPanel
        finds={finds}
        hasRefreshedLists={hasRefreshedLists}
        onDone={onDone}
      />
    </TabScreen>
  );
}

function PauseButton({ onPress }: { onPress: () => void }): ReactElement {
  return useIsCompact() ? (
    <IconButton label="Pause" icon={Pause} onPress={onPress} />
  ) : (
    <Chip
      isActive
      label="Live"
      accessibilityLabel="Pause"
      trailingIcon={Pause}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cameraArea: { flex: 1 },
});
