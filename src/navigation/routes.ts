import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IdentificationSource } from '../domain/quota';
import type { Condition } from '../domain/sale';
import type { SearchFilters } from '../domain/searchFilters';

export type TabRoutes = {
  Scan: undefined;
  /** `filters` replaces the previous search, including its text. */
  Search: { filters?: SearchFilters } | undefined;
  PegCheck: undefined;
  ChaseLists: undefined;
  Garage: undefined;
};

type CarParams = {
  releaseId: string;
  /** The condition of the user's car, when a scan or a Super Check gave it. */
  condition?: Condition;
};

/** Why the Paywall opened, with what a purchase needs in order to continue. */
export type PaywallTrigger =
  | (CarParams & { reason: 'quota'; source: IdentificationSource })
  | { reason: 'comps' | 'history'; releaseId: string }
  | { reason: 'garageValue' | 'pegCheck' | 'upgrade' };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Verdict: CarParams & { shouldScrollToPrices?: boolean };
  SuperCheck: CarParams;
  Comps: { releaseId: string };
  History: { releaseId: string };
  Compare: { releaseIds: string[] };
  /** Edits the garage item `itemId`, or adds one when `itemId` is absent. */
  GarageItem: CarParams & { itemId?: string };
  Paywall: PaywallTrigger;
  Settings: undefined;
  Legal: { topic: 'terms' | 'privacy' };
};

export type StackRouteProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackRouteProps<keyof StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
