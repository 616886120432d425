import type { InitialState } from '@react-navigation/native';

const TAB_NAMES = ['Scan', 'Search', 'PegCheck', 'ChaseLists', 'Garage'];

/** Builds the state that shows the tab or the stack screen named `screen`. */
export function buildNavigationState(
  screen: string,
  params?: object,
): InitialState {
  const route = { name: screen, params };
  return TAB_NAMES.includes(screen)
    ? { routes: [{ name: 'Tabs', state: { routes: [route] } }] }
    : { routes: [{ name: 'Tabs' }, route] };
}
