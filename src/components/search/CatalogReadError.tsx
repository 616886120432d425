import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useReloadCatalog } from '../../hooks/useSearch';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

export function CatalogReadError(): ReactElement {
  const reloadCatalog = useReloadCatalog();
  return (
    <ScrollContent>
      <EmptyState
        icon={CircleAlert}
        bodyStyle="pickup"
        colorFamily="orange"
        title="Couldn't read the catalog"
        message="If it keeps happening, close Castmark and open it again."
        actions={[{ label: 'Try again', onPress: reloadCatalog }]}
      />
    </ScrollContent>
  );
}
