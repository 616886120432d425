import { screen } from '@testing-library/react-native';

import { createGarageServices } from '../../../dev/testing/garageFixture';
import {
  advanceTime,
  renderApp,
  returnToForeground,
} from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';

const TWO_YEARS_MS = 2 * 365 * 24 * 3_600_000;

test('an unreachable store keeps a cached plan, even past its expiry date', async () => {
  const services = await renderApp('Scan', { scenario: { tier: 'pro' } });
  screen.unmount();
  services.scenario.updateState({ store: 'unavailable' });
  jest.setSystemTime(Date.now() + TWO_YEARS_MS);

  await renderApp('Scan', { services });

  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
});

test('unreadable secure storage does not withhold a plan', async () => {
  await renderApp('Scan', {
    scenario: { tier: 'pro', keychain: 'unreadable' },
  });

  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
});

test('asks the store again when the expiry passes in the foreground', async () => {
  const services = await createTestServices();
  jest.spyOn(services.billing, 'currentEntitlement').mockResolvedValueOnce({
    tier: 'pro',
    plan: 'weekly',
    expiresAt: Date.now() + 90_000,
  });
  await renderApp('Scan', { services });
  expect(screen.getByText('Unlimited')).toBeOnTheScreen();

  await advanceTime(91_000);

  expect(screen.getByText('5 free left')).toBeOnTheScreen();
});

describe('after the store reports an expiry', () => {
  beforeEach(async () => {
    const services = await createGarageServices([{ quantity: 2 }], {
      scenario: { tier: 'pro' },
    });
    await renderApp('Garage', { services });
    services.scenario.updateState({ tier: 'expired' });
    await returnToForeground();
  });

  test('the garage value is locked', () => {
    expect(
      screen.getByLabelText('Castmark Pro: See your total worth'),
    ).toBeOnTheScreen();
  });

  test('the garage keeps its items', () => {
    expect(screen.getByText('Sample Coupe')).toBeOnTheScreen();
  });
});
