import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChaseYearList } from '../components/chaseLists/ChaseYearList';
import { ChaseYearPicker } from '../components/chaseLists/ChaseYearPicker';
import { EmptyState } from '../components/common/EmptyState';
import { Glow } from '../components/common/Glow';
import { ScrollContent } from '../components/common/ScrollContent';
import { Skeleton } from '../components/common/Skeleton';
import { TabScreen } from '../components/common/TabScreen';
import { RELEASE_ROW_HEIGHT } from '../components/release/ReleaseRow';
import { CatalogReadError } from '../components/search/CatalogReadError';
import { colors } from '../constants/theme';
import {
  buildChaseSections,
  FIRST_CHASE_YEAR,
  FIRST_SUPER_YEAR,
} from '../domain/chaseLists';
import { useChaseReleases } from '../hooks/useReleases';
import type { TabRouteProps } from '../navigation/routes';

export function ChaseListsScreen({
  navigation,
}: TabRouteProps<'ChaseLists'>): ReactElement {
  const currentYear = new Date().getFullYear();
  const [year, setYear] = useState(currentYear);
  // All years load at once, so that changing the year shows no loading state.
  const chaseQuery = useChaseReleases(FIRST_CHASE_YEAR, currentYear);
  const glowColor =
    year < FIRST_SUPER_YEAR ? colors.treasureHunt : colors.superTreasureHunt;

  function renderContent(): ReactElement {
    if (chaseQuery.isError) {
      return <CatalogReadError />;
    }
    if (chaseQuery.isPending) {
      return (
        <ScrollContent>
          <Skeleton
            label="Loading chase lists"
            blockHeight={RELEASE_ROW_HEIGHT}
            blockCount={5}
          />
        </ScrollContent>
      );
    }
    const sections = buildChaseSections(chaseQuery.data, year, currentYear);
    if (sections.some(section => section.releases.length > 0)) {
      return <ChaseYearList key={year} sections={sections} />;
    }
    return (
      <ScrollContent>
        <EmptyState
          icon={CalendarClock}
          bodyStyle="supercar"
          colorFamily="gold"
          title={`No ${year} list yet`}
          message="New Treasure Hunts arrive with catalog updates."
          actions={[
            {
              label: 'See the latest list',
              onPress: () => setYear(chaseQuery.data.at(-1)?.year ?? year),
            },
            {
              label: 'Update in Settings',
              onPress: () => navigation.navigate('Settings'),
            },
          ]}
        />
      </ScrollContent>
    );
  }

  return (
    <TabScreen
      title="Chase Lists"
      background={
        <Glow color={glowColor} intensity={0.26} style={styles.glow} />
      }
    >
      <ChaseYearPicker
        year={year}
        currentYear={currentYear}
        onChange={setYear}
      />
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  glow: { top: -200, left: -60, right: -200, height: 480 },
});
