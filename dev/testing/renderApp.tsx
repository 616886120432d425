import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { buildNavigationState } from '../standIns/navigationState';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from './testServices';

interface RenderOptions extends TestServiceOptions {
  params?: object;
  /** Existing services, to start with stored data or to simulate a restart. */
  services?: TestServices;
}

/** Advances the fake clock, running the promises and renders that become due. */
export function advanceTime(milliseconds = 20) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs chains of queries, each of which starts after the previous one renders. */
export async function flushUpdates() {
  const MAX_CHAIN_LENGTH = 6;
  for (let index = 0; index < MAX_CHAIN_LENGTH; index++) {
    await advanceTime();
  }
}

/** Starts the whole app on the route `routeName` and returns its services. */
export async function renderApp(
  routeName: string,
  { params, services, ...serviceOptions }: RenderOptions = {},
) {
  const appServices = services ?? (await createTestServices(serviceOptions));
  render(
    <App
      services={appServices}
      initialNavigationState={buildNavigationState(routeName, params)}
    />,
  );
  await flushUpdates();
  return appServices;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function returnToForeground() {
  act(() => focusManager.onFocus());
  await flushUpdates();
}
