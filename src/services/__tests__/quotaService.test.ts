import {
  createTestServices,
  type TestServiceOptions,
} from '../../../dev/testing/testServices';
import { prepareDatabase } from '../database/prepareDatabase';
import {
  claimIdentification,
  loadUsedCount,
  USAGE_COUNTER_KEY,
} from '../quotaService';

const request = { releaseId: 'HKL08', source: 'scan', isPro: false } as const;

async function createPreparedServices(options?: TestServiceOptions) {
  const services = await createTestServices(options);
  await prepareDatabase(services.database);
  return services;
}

test('keeps the counter in secure storage', async () => {
  const services = await createPreparedServices({ usedCount: 2 });

  await claimIdentification(services, request);

  expect(await services.secureStorage.getItem(USAGE_COUNTER_KEY)).toBe('3');
});

test('counts a release that is opened twice once', async () => {
  const services = await createPreparedServices();

  await claimIdentification(services, request);
  await claimIdentification(services, request);

  expect(await loadUsedCount(services)).toBe(1);
});

test('does not count the identification of a Pro user', async () => {
  const services = await createPreparedServices();

  await claimIdentification(services, { ...request, isPro: true });

  expect(await loadUsedCount(services)).toBe(0);
});

test('blocks the second attempt on a blocked release too', async () => {
  const services = await createPreparedServices({ usedCount: 5 });
  await claimIdentification(services, request);

  expect(await claimIdentification(services, request)).toBe('blocked');
});

test('counts in the database while secure storage is unreadable', async () => {
  const services = await createPreparedServices({
    scenario: { keychain: 'unreadable' },
  });

  await claimIdentification(services, request);

  expect(await loadUsedCount(services)).toBe(1);
});

test('counts in secure storage while the disk is full', async () => {
  const services = await createPreparedServices();
  services.scenario.updateState({ disk: 'full' });

  await claimIdentification(services, request);

  expect(await loadUsedCount(services)).toBe(1);
});

test.each(['-3', '"two"', '{'])(
  'ignores the stored counter %s',
  async value => {
    const services = await createPreparedServices();
    await services.secureStorage.setItem(USAGE_COUNTER_KEY, value);

    expect(await loadUsedCount(services)).toBe(0);
  },
);
