import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';

import { useCatalogUpdate } from '../../hooks/useCatalogUpdate';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';

/** Shown when the catalog has no chase list for the years that pegs hold. */
export function MissingLists(): ReactElement {
  const { mutate: updateCatalog, status } = useCatalogUpdate();
  return (
    <ScrollContent>
      <EmptyState
        icon={ListX}
        title="No chase list available"
        message="Peg Check needs a recent Treasure Hunt list, and your catalog has none."
        bodyStyle="hotRod"
        colorFamily="gold"
        actions={[
          {
            label: 'Update lists',
            isBusy: status === 'pending',
            onPress: updateCatalog,
          },
        ]}
      />
      {status === 'error' && (
        <Notice
          tone="error"
          title="Couldn't update the lists"
          message="Check your connection and try again."
        />
      )}
      {status === 'success' && (
        <Notice title="No new list yet" message="Check again in a few days." />
      )}
    </ScrollContent>
  );
}
