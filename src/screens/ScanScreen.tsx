import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraUnavailable } from '../components/camera/CameraUnavailable';
import { CameraView } from '../components/camera/CameraView';
import { TabScreen } from '../components/common/TabScreen';
import { FocusArea } from '../components/scan/FocusArea';
import { GuideOverlay } from '../components/scan/GuideOverlay';
import { QuotaChip } from '../components/scan/QuotaChip';
import { ScanControls } from '../components/scan/ScanControls';
import { ScanFailureSheet } from '../components/scan/ScanFailureSheet';
import { ScanHint } from '../components/scan/ScanHint';
import { buildCaptureOptions, SCAN_MODES } from '../components/scan/scanModes';
import { ScanProgress } from '../components/scan/ScanProgress';
import { SuggestionSheet } from '../components/scan/SuggestionSheet';
import { spacing } from '../constants/theme';
import type { Release } from '../domain/catalog';
import { fitRect, type Point } from '../domain/geometry';
import type { ScanMode } from '../domain/suggestion';
import { useCameraController } from '../hooks/useCameraController';
import { useIsOnline } from '../hooks/useDeviceState';
import { useLayoutRect } from '../hooks/useLayoutRect';
import { useIdentifyRelease } from '../hooks/useQuota';
import { useScan } from '../hooks/useScan';
import type { TabRouteProps } from '../navigation/routes';

export function ScanScreen({
  navigation,
}: TabRouteProps<'Scan'>): ReactElement {
  const [mode, setMode] = useState<ScanMode>('card');
  const isOnline = useIsOnline();
  const controller = useCameraController();
  const { state, startScan, resetScan } = useScan(controller);
  const identifyRelease = useIdentifyRelease(
    'scan',
    SCAN_MODES[mode].condition,
  );
  // Both rectangles have the screen's origin, which is also the viewfinder's.
  const [viewRect, onViewLayout] = useLayoutRect();
  const [guideArea, onGuideAreaLayout] = useLayoutRect();
  const guide =
    guideArea && fitRect(SCAN_MODES[mode].guideAspectRatio, guideArea);

  function changeMode(nextMode: ScanMode): void {
    resetScan();
    setMode(nextMode);
  }

  function focusCamera({ x, y }: Point): void {
    if (guideArea) {
      controller.focusAt({ x: guideArea.x + x, y: guideArea.y + y });
    }
  }

  function openSearch(): void {
    navigation.navigate('Search', { filters: {} });
  }

  function searchCasting({ castingId: id, castingName: name }: Release): void {
    navigation.navigate('Search', { filters: { casting: { id, name } } });
  }

  if (!controller.isAvailable) {
    return (
      <TabScreen title="Scan" headerActions={<QuotaChip />}>
        <CameraUnavailable
          rationale="Castmark needs the camera to read the toy number on a card or base. No photo is kept."
          onRetry={controller.restartCamera}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Scan"
      headerActions={<QuotaChip />}
      background={
        <CameraView
          controller={controller}
          subject={mode}
          onLayout={onViewLayout}
        >
          {guide && viewRect && (
            <GuideOverlay guide={guide} viewSize={viewRect} />
          )}
        </CameraView>
      }
    >
      <ScanHint mode={mode} isOnline={isOnline} onSearch={openSearch} />
      <View
        testID="guide-area"
        onLayout={onGuideAreaLayout}
        style={styles.guideArea}
      >
        <FocusArea onTap={focusCamera} />
        {state.status === 'pending' && (
          <ScanProgress step={state.step} onCancel={resetScan} />
        )}
      </View>
      <ScanControls
        controller={controller}
        mode={mode}
        canCapture={isOnline && controller.isReady && state.status === 'idle'}
        onChangeMode={changeMode}
        onCapture={() =>
          startScan(mode, buildCaptureOptions(mode, guide, viewRect))
        }
        onSearch={openSearch}
      />
      {state.status === 'matched' && (
        <SuggestionSheet
          mode={mode}
          best={state.best}
          others={state.others}
          onChoose={identifyRelease}
          onSearchCasting={searchCasting}
          onClose={resetScan}
        />
      )}
      {state.status === 'failed' && (
        <ScanFailureSheet
          mode={mode}
          failure={state.failure}
          onSearch={openSearch}
          onClose={resetScan}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  guideArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
    marginVertical: spacing.md,
  },
});
