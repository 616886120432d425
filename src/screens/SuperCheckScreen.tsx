import type { ReactElement } from 'react';

import { ReleaseLoader } from '../components/release/ReleaseLoader';
import { SuperCheckFlow } from '../components/superCheck/SuperCheckFlow';
import type { StackRouteProps } from '../navigation/routes';

export function SuperCheckScreen({
  route,
}: StackRouteProps<'SuperCheck'>): ReactElement {
  return (
    <ReleaseLoader releaseId={route.params.releaseId}>
      {release => (
        <SuperCheckFlow
          key={release.id}
          release={release}
          initialCondition={route.params.condition}
        />
      )}
    </ReleaseLoader>
  );
}
