import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
  returnToForeground,
} from '../../../dev/testing/renderApp';
import {
  createTestServices,
  type TestServiceOptions,
} from '../../../dev/testing/testServices';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';

const LIFETIME_ENTITLEMENT = {
  tier: 'pro',
  plan: 'lifetime',
  expiresAt: null,
} as const;

function renderPaywall(scenario?: TestServiceOptions['scenario']) {
  return renderApp('Paywall', { params: { reason: 'upgrade' }, scenario });
}

test("lists the three plans with the store's prices", async () => {
  await renderPaywall();

  for (const name of [
    'Annual, $29.99 a year',
    'Lifetime, $69.99 once',
    'Weekly, $3.99 a week',
  ]) {
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  }
});

test('says why it opened', async () => {
  await renderApp('Paywall', { params: { reason: 'garageValue' } });

  expect(
    screen.getByText("Your garage's worth is part of Pro."),
  ).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  const { billing } = await renderPaywall();
  const purchaseSpy = jest.spyOn(billing, 'purchase');

  await pressControl(/^Weekly/, 'radio');
  await pressControl('Continue · $3.99 a week');

  expect(purchaseSpy).toHaveBeenCalledWith('weekly');
});

test.each([
  ['quota', 'Sold prices'],
  ['comps', 'All sales'],
  ['history', 'Price history'],
  ['upgrade', 'Scan'],
])('a purchase for the reason %s continues to %s', async (reason, name) => {
  await renderApp('Paywall', {
    params: { reason, releaseId: 'HKL08', source: 'scan' },
    usedCount: 5,
  });

  await pressControl(/^Continue/);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['pending', 'Waiting for approval'],
  ['failure', "The purchase didn't go through"],
] as const)('the store outcome %s shows "%s"', async (store, text) => {
  await renderPaywall({ store });

  await pressControl(/^Continue/);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('disables the button during a purchase', async () => {
  const { scenario } = await renderPaywall();
  scenario.updateState({ store: 'delay' });

  await pressControl(/^Continue/);

  expect(
    screen.getByRole('button', { name: 'Waiting for the store…' }),
  ).toBeDisabled();
});

test('continues when a pending purchase is approved', async () => {
  const { scenario } = await renderPaywall({ store: 'pending' });
  await pressControl(/^Continue/);

  scenario.updateState({ tier: 'pro' });
  await returnToForeground();

  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
});

test('a purchase that fails offline states the cause', async () => {
  const { scenario } = await renderApp('Paywall', {
    params: { reason: 'upgrade' },
  });
  act(() => scenario.updateState({ network: 'offline' }));

  await pressControl(/^Continue/);

  expect(screen.getByText("Offline – can't reach the store")).toBeOnTheScreen();
});

test('a slow store query from before the purchase does not undo it', async () => {
  const services = await createTestServices();
  jest
    .spyOn(services.billing, 'currentEntitlement')
    .mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 5000, FREE_ENTITLEMENT)),
    );
  await renderApp('Paywall', { params: { reason: 'upgrade' }, services });
  await pressControl(/^Continue/);

  await advanceTime(5000);

  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
});

test('shows a skeleton while the plans load', async () => {
  await renderPaywall({ store: 'delay' });

  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
});

test('loads the plans on retry after the store was unavailable', async () => {
  const { scenario } = await renderPaywall({ store: 'unavailable' });
  scenario.updateState({ store: 'available' });

  await pressControl('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

describe('restoring', () => {
  test('confirms a restored plan', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'restore').mockResolvedValue(LIFETIME_ENTITLEMENT);

    await pressControl('Restore purchases');

    expect(screen.getByText('Castmark Pro restored')).toBeOnTheScreen();
  });

  test.each([
    ['available', 'Nothing to restore'],
    ['unavailable', "Couldn't restore purchases"],
  ] as const)(
    'without a plan and with the store %s shows "%s"',
    async (store, text) => {
      await renderPaywall({ store });

      await pressControl('Restore purchases');

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );
});
