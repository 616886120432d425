import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { ScrollContent } from '../components/common/ScrollContent';
import { Skeleton } from '../components/common/Skeleton';
import { StackScreen } from '../components/common/StackScreen';
import { GarageItemForm } from '../components/garage/GarageItemForm';
import { useCurrencySettings } from '../hooks/useCurrency';
import { useGarageItem } from '../hooks/useGarageItem';
import { useRelease } from '../hooks/useReleases';
import type { StackRouteProps } from '../navigation/routes';

export function GarageItemScreen({
  navigation,
  route,
}: StackRouteProps<'GarageItem'>): ReactElement {
  const { releaseId, condition, itemId } = route.params;
  const settings = useCurrencySettings();
  const { data: release, isLoading: isReleaseLoading } = useRelease(releaseId);
  const { data: item, isLoading: isItemLoading } = useGarageItem(itemId);
  const currency = itemId ? item?.currency : settings?.displayCurrency;

  if (release && currency) {
    return (
      <GarageItemForm
        key={itemId ?? releaseId}
        release={release}
        currency={currency}
        initialCondition={condition}
        item={item ?? undefined}
      />
    );
  }
  return (
    <StackScreen dismissButton="close">
      <ScrollContent>
        {isReleaseLoading || isItemLoading || !settings ? (
          <Skeleton label="Loading car" blockHeight={80} blockCount={4} />
        ) : (
          <EmptyState
            icon={CircleAlert}
            title="Couldn't open this car"
            message="It may no longer be in your garage."
            actions={[{ label: 'Go back', onPress: navigation.goBack }]}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
