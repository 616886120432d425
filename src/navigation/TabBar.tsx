import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Gem from 'lucide-react-native/icons/gem';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { colors, spacing } from '../constants/theme';
import { useIsCompact } from '../hooks/useIsCompact';
import type { TabRoutes } from './routes';

const TABS: Record<keyof TabRoutes, { label: string; icon: LucideIcon }> = {
  Scan: { label: 'Scan', icon: ScanLine },
  Search: { label: 'Search', icon: Search },
  PegCheck: { label: 'Peg Check', icon: ScanEye },
  ChaseLists: { label: 'Chase Lists', icon: Gem },
  Garage: { label: 'Garage', icon: Warehouse },
};

/** Unlike the library's tab bar, this one fits five labels in 320 points. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon: Icon } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';

        function selectTab(): void {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, !isCompact && styles.equalWidth]}
          >
            <Icon size={22} color={colors[color]} />
            <AppText variant="badge" color={color} allowFontScaling={false}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  equalWidth: { flexBasis: 0 },
});
