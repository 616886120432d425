import {
  cacheMedian,
  createGarageServices,
} from '../../../dev/testing/garageFixture';
import {
  GARAGE_PRICES_STALE_TIME_MS,
  hasStalePrices,
  refreshGaragePrices,
} from '../garageService';

/** Creates a garage of `releaseIds` and a server that knows none of them. */
async function createFixture(releaseIds: string[]) {
  const fetchSalesBatch = jest.fn().mockResolvedValue([]);
  const services = await createGarageServices(
    releaseIds.map(releaseId => ({ releaseId })),
    { api: { fetchSalesBatch } },
  );
  const getBatchSizes = () =>
    fetchSalesBatch.mock.calls.map(([batch]) => batch.length);
  return { services, fetchSalesBatch, getBatchSizes };
}

const MANY_RELEASE_IDS = Array.from({ length: 230 }, (_, index) => `R${index}`);

test('sends each owned release id once and nothing else', async () => {
  const { services, fetchSalesBatch } = await createFixture(['HKG12', 'HKG12']);

  await refreshGaragePrices(services);

  expect(fetchSalesBatch.mock.calls).toEqual([[['HKG12']]]);
});

test('fetches only the releases whose cache is stale', async () => {
  const { services, fetchSalesBatch } = await createFixture(['HKG12', 'HKL08']);
  const fetchedAt = Date.now() - GARAGE_PRICES_STALE_TIME_MS - 1;
  await cacheMedian(services.database, 'HKG12', 700);
  await cacheMedian(services.database, 'HKL08', 4200, { fetchedAt });

  await refreshGaragePrices(services);

  expect(fetchSalesBatch.mock.calls).toEqual([[['HKL08']]]);
});

test('splits the releases into batches of 100', async () => {
  const { services, getBatchSizes } = await createFixture(MANY_RELEASE_IDS);

  await refreshGaragePrices(services);

  expect(getBatchSizes()).toEqual([100, 100, 30]);
});

test('resumes at the batch that failed', async () => {
  const { services, fetchSalesBatch, getBatchSizes } =
    await createFixture(MANY_RELEASE_IDS);
  fetchSalesBatch
    .mockResolvedValueOnce([])
    .mockRejectedValueOnce(new Error('timeout'));
  await expect(refreshGaragePrices(services)).rejects.toThrow('timeout');
  fetchSalesBatch.mockClear();

  await refreshGaragePrices(services);

  expect(getBatchSizes()).toEqual([100, 30]);
});

test('sends no further batch after an abort', async () => {
  const { services, fetchSalesBatch, getBatchSizes } =
    await createFixture(MANY_RELEASE_IDS);
  const controller = new AbortController();
  fetchSalesBatch.mockImplementationOnce(async () => {
    controller.abort();
    return [];
  });

  await refreshGaragePrices(services, controller.signal);

  expect(getBatchSizes()).toEqual([100]);
});

test('treats a release that the server omits as refreshed', async () => {
  const { services } = await createFixture(['HKG12']);

  await refreshGaragePrices(services);

  expect(await hasStalePrices(services.database)).toBe(false);
});
