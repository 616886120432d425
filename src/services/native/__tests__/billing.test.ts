import { STORE_PRODUCT_IDS } from '../../../constants/config';
import { billing } from '../billing';
import NativeBilling from '../specs/NativeBilling';

jest.mock('../specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  getActivePurchases: jest.fn(),
  syncPurchases: jest.fn(),
}));

const store = jest.mocked(NativeBilling);
const EXPIRES_AT = Date.UTC(2028, 0, 9);

beforeEach(() => {
  store.getProducts.mockResolvedValue([
    { productId: STORE_PRODUCT_IDS.weekly, localizedPrice: '2,99 €' },
    { productId: STORE_PRODUCT_IDS.annual, localizedPrice: '29,99 €' },
  ]);
  store.getActivePurchases.mockResolvedValue([]);
});

describe('getProducts', () => {
  test('returns the localized prices in plan order', async () => {
    expect(await billing.getProducts()).toEqual([
      { plan: 'annual', localizedPrice: '29,99 €' },
      { plan: 'weekly', localizedPrice: '2,99 €' },
    ]);
  });

  test('rejects when the store returns no product', async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('returned none');
  });
});

describe('purchase', () => {
  test('grants the purchased plan until its expiry', async () => {
    store.purchaseProduct.mockResolvedValue({
      status: 'purchased',
      expiresAt: EXPIRES_AT,
    });

    expect(await billing.purchase('annual')).toEqual({
      status: 'purchased',
      entitlement: { tier: 'pro', plan: 'annual', expiresAt: EXPIRES_AT },
    });
    expect(store.purchaseProduct).toHaveBeenLastCalledWith(
      STORE_PRODUCT_IDS.annual,
    );
  });

  test.each(['pending', 'cancelled'] as const)(
    'grants nothing for a %s purchase',
    async status => {
      store.purchaseProduct.mockResolvedValue({ status });

      expect(await billing.purchase('weekly')).toEqual({ status });
    },
  );
});

describe('currentEntitlement', () => {
  test('is free when a reachable store has no purchase', async () => {
    expect(await billing.currentEntitlement()).toEqual({ tier: 'free' });
  });

  test('rejects when an unreachable store has no cached purchase', async () => {
    store.getProducts.mockRejectedValue(new Error('Network error'));

    await expect(billing.currentEntitlement()).rejects.toThrow('Network error');
  });

  test('is pro when an unreachable store has a cached purchase', async () => {
    store.getProducts.mockRejectedValue(new Error('Network error'));
    store.getActivePurchases.mockResolvedValue([
      { productId: STORE_PRODUCT_IDS.weekly, expiresAt: EXPIRES_AT },
    ]);

    expect(await billing.currentEntitlement()).toEqual({
      tier: 'pro',
      plan: 'weekly',
      expiresAt: EXPIRES_AT,
    });
  });

  test('prefers lifetime to a subscription', async () => {
    store.getActivePurchases.mockResolvedValue([
      { productId: STORE_PRODUCT_IDS.annual, expiresAt: EXPIRES_AT },
      { productId: STORE_PRODUCT_IDS.lifetime },
    ]);

    expect(await billing.currentEntitlement()).toEqual({
      tier: 'pro',
      plan: 'lifetime',
      expiresAt: null,
    });
  });

  test('ignores an unknown product id', async () => {
    store.getActivePurchases.mockResolvedValue([{ productId: 'unknown' }]);

    expect(await billing.currentEntitlement()).toEqual({ tier: 'free' });
  });
});

test('restore returns a purchase that the synchronization adds', async () => {
  store.syncPurchases.mockImplementation(async () => {
    store.getActivePurchases.mockResolvedValue([
      { productId: STORE_PRODUCT_IDS.lifetime },
    ]);
  });

  expect(await billing.restore()).toMatchObject({ plan: 'lifetime' });
});
