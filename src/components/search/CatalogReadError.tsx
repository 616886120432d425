import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface CatalogReadErrorProps {
  onRetry: () => void;
}

export function CatalogReadError({
  onRetry,
}: CatalogReadErrorProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon={CircleAlert}
        bodyStyle="pickup"
        colorFamily="orange"
        title="Couldn't read the catalog"
        message="If it keeps happening, close Castmark and open it again."
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    </ScrollContent>
  );
}
