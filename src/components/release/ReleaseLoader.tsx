import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import { useRelease } from '../../hooks/useReleases';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';
import { StackScreen } from '../common/StackScreen';

interface ReleaseLoaderProps {
  releaseId: string;
  children: (release: Release) => ReactElement;
}

/** Renders the screen of one release, or its loading or error state. */
export function ReleaseLoader({
  releaseId,
  children,
}: ReleaseLoaderProps): ReactElement {
  const { data: release, isPending, refetch } = useRelease(releaseId);
  if (release) {
    return children(release);
  }
  return (
    <StackScreen>
      <ScrollContent>
        {isPending ? (
          <Skeleton label="Loading release" blockHeight={140} blockCount={3} />
        ) : (
          <EmptyState
            icon={CircleAlert}
            title="Couldn't open this release"
            message="If it keeps happening, update the catalog in Settings."
            actions={[{ label: 'Try again', onPress: refetch }]}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
