import axios, { AxiosError } from 'axios';

import { TEST_PHOTO } from '../../../../dev/testing/testCamera';
import { createApi } from '../client';
import { ApiError } from '../errors';

const SALE = {
  id: '1',
  condition: 'carded',
  soldAt: '2027-01-06',
  price: '19.99',
  currency: 'USD',
  url: 'https://example.com/1',
  clean: true,
};

const { signal } = new AbortController();

function createReplyingApi(data: unknown) {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data });
  return {
    api: createApi('/api', adapter),
    getRequest: () => adapter.mock.lastCall[0],
  };
}

function createFailingApi(errorCode: string) {
  return createApi('/api', () => Promise.reject(new AxiosError('', errorCode)));
}

test('converts a decimal price to cents', async () => {
  const { api } = createReplyingApi({ sales: [SALE] });

  expect(await api.fetchSales('HKL08')).toMatchObject([{ priceCents: 1999 }]);
});

test('repeats the releaseId parameter for a batch', async () => {
  const { api, getRequest } = createReplyingApi({ releases: [] });

  await api.fetchSalesBatch(['a', 'b']);

  expect(axios.getUri(getRequest())).toBe(
    '/api/prices?releaseId=a&releaseId=b',
  );
});

test('gives an identification a timeout of 15 seconds', async () => {
  const { api, getRequest } = createReplyingApi({ suggestions: [] });

  await api.identifyPhoto(TEST_PHOTO, 'card', signal);

  expect(getRequest().timeout).toBe(15_000);
});

test.each([
  ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ['truncated JSON', '{"sales": [{"id": "1"'],
  ['a non-numeric price', { sales: [{ ...SALE, price: 'NaN' }] }],
  ['an unknown condition', { sales: [{ ...SALE, condition: 'boxed' }] }],
  ['an invalid currency', { sales: [{ ...SALE, currency: '$' }] }],
])('rejects a reply with %s', async (_, reply) => {
  const { api } = createReplyingApi(reply);

  await expect(api.fetchSales('HKL08')).rejects.toBeInstanceOf(ApiError);
});

test.each([
  [AxiosError.ETIMEDOUT, true],
  [AxiosError.ERR_NETWORK, false],
])('reports %s with isTimeout %s', async (errorCode, isTimeout) => {
  const api = createFailingApi(errorCode);

  await expect(
    api.identifyPhoto(TEST_PHOTO, 'card', signal),
  ).rejects.toMatchObject({ isTimeout });
});
