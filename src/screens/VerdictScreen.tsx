import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';

import { PAINTS } from '../components/artwork/paints';
import { BaseCodeCard } from '../components/baseCode/BaseCodeCard';
import { ActionBar } from '../components/common/ActionBar';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackScreen } from '../components/common/StackScreen';
import { PriceRanges } from '../components/prices/PriceRanges';
import { ReleaseLoader } from '../components/release/ReleaseLoader';
import { ChaseStatus } from '../components/verdict/ChaseStatus';
import { PricesHeader } from '../components/verdict/PricesHeader';
import { RecentSales } from '../components/verdict/RecentSales';
import { ReleaseDetails } from '../components/verdict/ReleaseDetails';
import { useHeroScroll } from '../components/verdict/useHeroScroll';
import { VerdictHero } from '../components/verdict/VerdictHero';
import type { Release } from '../domain/catalog';
import type { StackRouteProps } from '../navigation/routes';

export function VerdictScreen(props: StackRouteProps<'Verdict'>): ReactElement {
  return (
    <ReleaseLoader releaseId={props.route.params.releaseId}>
      {release => <Verdict key={release.id} {...props} release={release} />}
    </ReleaseLoader>
  );
}

function Verdict({
  navigation,
  route,
  release,
}: StackRouteProps<'Verdict'> & { release: Release }): ReactElement {
  const { releaseId, condition, shouldScrollToPrices } = route.params;
  const { scrollPastHero, ...hero } = useHeroScroll();

  useEffect(() => {
    if (shouldScrollToPrices) {
      scrollPastHero();
      navigation.setParams({ shouldScrollToPrices: false });
    }
  }, [navigation, scrollPastHero, shouldScrollToPrices]);

  return (
    <StackScreen
      title={hero.isHidden ? release.castingName : undefined}
      glowColor={PAINTS[release.colorFamily].base}
      glowOpacity={hero.visibleFraction}
    >
      <ScrollContent ref={hero.scrollViewRef} onScroll={hero.onScroll}>
        <VerdictHero release={release} onLayout={hero.onHeroLayout} />
        <ChaseStatus release={release} />
        <PricesHeader release={release} />
        <PriceRanges releaseId={releaseId} />
        <RecentSales releaseId={releaseId} />
        <SectionHeader title="About this release" />
        <BaseCodeCard release={release} />
        <ReleaseDetails release={release} />
      </ScrollContent>
      <ActionBar
        actions={[
          {
            label: 'Add to garage',
            icon: Plus,
            variant: 'secondary',
            onPress: () =>
              navigation.navigate('GarageItem', { releaseId, condition }),
          },
          {
            label: 'Check Super',
            icon: Sparkles,
            onPress: () =>
              navigation.navigate('SuperCheck', { releaseId, condition }),
          },
        ]}
      />
    </StackScreen>
  );
}
