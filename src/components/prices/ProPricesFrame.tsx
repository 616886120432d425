import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { selectBodyStyle } from '../../domain/bodyStyle';
import type { Release } from '../../domain/catalog';
import {
  countComps,
  SALES_WINDOW_DAYS,
  type PriceSummary,
} from '../../domain/prices';
import { useIsPro } from '../../hooks/useEntitlement';
import { usePrices, type Prices } from '../../hooks/usePrices';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';
import { StackScreen } from '../common/StackScreen';
import { ReleaseLoader } from '../release/ReleaseLoader';
import { RELEASE_ROW_HEIGHT, ReleaseRow } from '../release/ReleaseRow';
import { PriceStatus } from './PriceStatus';
import { UNAVAILABLE_TEXTS } from './priceTexts';

const FEATURES = {
  comps: {
    title: 'All sales',
    lockedTitle: 'See every sale with Pro',
    lockedMessage: 'Each sale behind the range, with its date and link.',
  },
  history: {
    title: 'Price history',
    lockedTitle: 'See price history with Pro',
    lockedMessage: 'How carded and loose prices moved, month by month.',
  },
};

type Feature = keyof typeof FEATURES;

interface ProPricesFrameProps {
  feature: Feature;
  releaseId: string;
  /** `header` shows the release and, for cached prices, their status. */
  children: (summary: PriceSummary, header: ReactElement) => ReactElement;
}

/**
 * The frame of Comps and History. It renders `children` only while the user has
 * Pro and the release has sales.
 */
export function ProPricesFrame({
  feature,
  releaseId,
  children,
}: ProPricesFrameProps): ReactElement {
  const isPro = useIsPro();
  const prices = usePrices(releaseId);

  function renderBody(release: Release): ReactElement {
    if (isPro && prices.summary && countComps(prices.summary) > 0) {
      return children(
        prices.summary,
        <>
          <ReleaseRow release={release} />
          <PriceStatus prices={prices} />
        </>,
      );
    }
    return (
      <ScrollContent>
        {isPro ? (
          <NoSalesState release={release} prices={prices} />
        ) : (
          <LockedState release={release} feature={feature} />
        )}
      </ScrollContent>
    );
  }

  return (
    <ReleaseLoader releaseId={releaseId}>
      {release => (
        <StackScreen title={FEATURES[feature].title}>
          {renderBody(release)}
        </StackScreen>
      )}
    </ReleaseLoader>
  );
}

function LockedState({
  release,
  feature,
}: {
  release: Release;
  feature: Feature;
}): ReactElement {
  const navigation = useNavigation();
  const openPaywall = (): void =>
    navigation.navigate('Paywall', { reason: 'upgrade' });
  return (
    <EmptyState
      icon={Lock}
      bodyStyle={selectBodyStyle(release.castingName)}
      colorFamily={release.colorFamily}
      title={FEATURES[feature].lockedTitle}
      message={FEATURES[feature].lockedMessage}
      actions={[{ label: 'Get Castmark Pro', onPress: openPaywall }]}
    />
  );
}

function NoSalesState({
  release,
  prices,
}: {
  release: Release;
  prices: Prices;
}): ReactElement {
  const navigation = useNavigation();
  const { status, summary, refetchPrices } = prices;
  const backAction = { label: 'Back to the car', onPress: navigation.goBack };
  const retryAction = { label: 'Try again', onPress: refetchPrices };
  const artwork = {
    bodyStyle: selectBodyStyle(release.castingName),
    colorFamily: release.colorFamily,
  };

  if (summary || status === 'fresh') {
    return (
      <>
        <PriceStatus prices={prices} />
        <EmptyState
          {...artwork}
          icon={ReceiptText}
          title="No recent sales"
          message={`We have no sale of this release from the last ${SALES_WINDOW_DAYS} days.`}
          actions={[backAction]}
        />
      </>
    );
  }
  if (status === 'loading') {
    return (
      <Skeleton
        label="Loading sold prices"
        blockHeight={RELEASE_ROW_HEIGHT}
        blockCount={4}
      />
    );
  }
  return (
    <EmptyState
      {...artwork}
      {...UNAVAILABLE_TEXTS[status]}
      icon={status === 'offline' ? WifiOff : CircleAlert}
      actions={[status === 'offline' ? backAction : retryAction]}
    />
  );
}
