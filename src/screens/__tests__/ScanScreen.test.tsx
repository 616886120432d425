import { screen } from '@testing-library/react-native';

import { buildRelease } from '../../../dev/testing/catalogFixture';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { TEST_PHOTO } from '../../../dev/testing/testCamera';
import type { TestServiceOptions } from '../../../dev/testing/testServices';
import type { MatchReason } from '../../domain/suggestion';
import { REQUEST_TIMEOUT_MS } from '../../services/api/client';

async function scanCard(options?: TestServiceOptions) {
  const services = await renderApp('Scan', options);
  await pressControl('Take photo');
  return services;
}

function mockSuggestions(matchReason: MatchReason, releaseIds: string[]) {
  return jest
    .fn()
    .mockResolvedValue(
      releaseIds.map(releaseId => ({ releaseId, matchReason })),
    );
}

describe('suggestions', () => {
  test('say why the first one matched', async () => {
    await scanCard();

    expect(screen.getByText('Read HKL08')).toBeOnTheScreen();
  });

  test('use no identification until one is chosen', async () => {
    await scanCard();

    await pressControl('Scan again');

    expect(screen.getByText('5 free left')).toBeOnTheScreen();
  });

  test('use one identification when one is chosen', async () => {
    await scanCard();

    await pressControl(/HKL08/);
    await pressControl('Back');

    expect(screen.getByText('4 free left')).toBeOnTheScreen();
  });

  test.each<[TestServiceOptions, string]>([
    [{ usedCount: 2 }, 'Choosing one uses 1 of your 3 free identifications.'],
    [{ usedCount: 4 }, 'Choosing one uses your last free identification.'],
    [{ usedCount: 5 }, 'No free identifications left. Choosing one needs Pro.'],
    [{ scenario: { tier: 'pro' } }, 'Identifications are unlimited with Pro.'],
  ])('state the cost for %j', async (options, expectedText) => {
    await scanCard(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('mark a release that is free to reopen', async () => {
    await scanCard({ usedCount: 4 });
    await pressControl(/HKL08/);
    await pressControl('Back');

    await pressControl('Take photo');

    expect(screen.getByLabelText(/HKL08.*Free to reopen/)).toBeOnTheScreen();
  });

  test('link to the releases of the casting in Search', async () => {
    await scanCard();

    await pressControl("Not here? Search all releases of '82 Toyota Supra");

    expect(screen.getByText('3 releases')).toBeOnTheScreen();
  });

  test('ask for the back when a name fits several releases', async () => {
    const identifyPhoto = mockSuggestions('castingName', ['HKG87', 'HKL08']);

    await scanCard({ api: { identifyPhoto } });

    expect(screen.getByText('Turn the card over to be sure')).toBeOnTheScreen();
  });
});

test('typing a number discards the search for the previous car', async () => {
  await scanCard();
  await pressControl(/^Not here/);
  await pressControl('Scan', 'tab');

  await pressControl('Type a number or name');

  expect(screen.getByText('Try a search')).toBeOnTheScreen();
});

describe('a best match that the catalog lacks', () => {
  const identifyPhoto = mockSuggestions('toyNumber', ['JXX01', 'HKG87']);

  test('is shown after a catalog update', async () => {
    const fetchCatalogDelta = jest.fn().mockRejectedValue(new Error('503'));
    await renderApp('Scan', { api: { identifyPhoto, fetchCatalogDelta } });
    fetchCatalogDelta.mockResolvedValue({
      version: 2,
      castings: [],
      releases: [{ ...buildRelease({ toyNumber: 'JXX01' }), isRetired: false }],
      chaseEntries: [],
    });

    await pressControl('Take photo');

    expect(screen.getByText('Read JXX01')).toBeOnTheScreen();
  });

  test('is reported when the update fails', async () => {
    const fetchCatalogDelta = jest.fn().mockRejectedValue(new Error('503'));

    await scanCard({ api: { identifyPhoto, fetchCatalogDelta } });

    expect(screen.getByText('Your catalog needs an update')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test.each([
    ['empty', "Couldn't read it"],
    ['error', "Couldn't read it"],
    ['delay', "Couldn't identify – try search"],
  ] as const)('the API scenario %s shows %j', async (api, expectedText) => {
    await scanCard({ scenario: { api } });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a failure links to Search', async () => {
    await scanCard({ scenario: { api: 'empty' } });

    await pressControl('Search');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  test('the shutter is disabled offline', async () => {
    await renderApp('Scan', { scenario: { network: 'offline' } });

    expect(screen.getByText("Offline – can't scan")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });
});

describe('cancelling', () => {
  test('aborts the request', async () => {
    const identifyPhoto = jest.fn().mockReturnValue(new Promise(() => {}));
    await scanCard({ api: { identifyPhoto } });

    await pressControl('Cancel');

    const [, , signal] = identifyPhoto.mock.calls[0];
    expect(signal.aborted).toBe(true);
  });

  test('discards a late result', async () => {
    await scanCard({ scenario: { api: 'delay' } });

    await pressControl('Cancel');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.queryByText(/^Couldn't/)).toBeNull();
  });
});

test.each(['canned', 'empty', 'error', 'delay'] as const)(
  'deletes the photo in the API scenario %s',
  async api => {
    const { camera } = await scanCard({ scenario: { api } });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(camera.deletePhoto.mock.calls).toEqual([[TEST_PHOTO]]);
  },
);

test('shows "Unlimited" with Pro', async () => {
  await renderApp('Scan', { scenario: { tier: 'pro' } });

  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
});
