import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';

import { CameraUnavailable } from '../components/camera/CameraUnavailable';
import { EmptyState } from '../components/common/EmptyState';
import { ScrollContent } from '../components/common/ScrollContent';
import { Skeleton } from '../components/common/Skeleton';
import { TabScreen } from '../components/common/TabScreen';
import { MissingLists } from '../components/pegCheck/MissingLists';
import { PegIntroduction } from '../components/pegCheck/PegIntroduction';
import {
  CAMERA_RATIONALE,
  RunningSession,
} from '../components/pegCheck/RunningSession';
import { SessionLimitSheet } from '../components/pegCheck/SessionLimitSheet';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { usePegIndex } from '../hooks/usePegIndex';
import { usePegSession } from '../hooks/usePegSession';

export function PegCheckScreen(): ReactElement {
  const { permission, requestPermission } = useCameraPermission();
  const session = usePegSession();
  const index = usePegIndex();

  async function startSession(): Promise<void> {
    if (permission === 'granted' || (await requestPermission()) === 'granted') {
      session.startSession();
    }
  }

  function renderContent(): ReactElement {
    if (permission === 'denied') {
      return (
        <CameraUnavailable
          rationale={CAMERA_RATIONALE}
          onRetry={startSession}
        />
      );
    }
    if (session.phase === 'refreshing') {
      return (
        <ScrollContent>
          <EmptyState
            icon={CloudDownload}
            title="Updating the chase lists…"
            message="Weak signal? The saved list works too."
            bodyStyle="raceCar"
            actions={[
              {
                label: 'Continue with saved list',
                variant: 'secondary',
                onPress: session.continueWithSavedLists,
              },
            ]}
          />
        </ScrollContent>
      );
    }
    if (session.phase !== 'running') {
      return <PegIntroduction onStart={startSession} />;
    }
    return index ? (
      <MissingLists />
    ) : (
      <ScrollContent>
        <Skeleton
          label="Loading chase lists"
          blockHeight={200}
          blockCount={2}
        />
      </ScrollContent>
    );
  }

  if (session.phase === 'running' && index && index.chaseNames.length > 0) {
    return (
      <RunningSession
        index={index}
        hasRefreshedLists={session.hasRefreshedLists}
        onDone={session.endSession}
      />
    );
  }
  return (
    <TabScreen title="Peg Check">
      {renderContent()}
      {session.phase === 'limitReached' && (
        <SessionLimitSheet
          onContinue={session.continueWithSavedLists}
          onClose={session.endSession}
        />
      )}
    </TabScreen>
  );
}
