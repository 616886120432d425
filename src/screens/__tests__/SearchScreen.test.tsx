import { fireEvent, screen } from '@testing-library/react-native';

import { buildRelease } from '../../../dev/testing/catalogFixture';
import {
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { loadUsedCount } from '../../services/quotaService';

const FIELD_LABEL = 'Search the catalog';

beforeEach(() => {
  jest.setSystemTime(new Date(2023, 5, 1));
});

describe('the first view', () => {
  test("opens one of this year's Supers without using an identification", async () => {
    const services = await renderApp('Search');

    await pressControl(/HKL08, Super list/);

    expect(screen.getByText('Sold prices')).toBeOnTheScreen();
    expect(await loadUsedCount(services)).toBe(0);
  });

  test("shows last year's Supers until this year has one", async () => {
    jest.setSystemTime(new Date(2024, 0, 2));

    await renderApp('Search');

    expect(screen.getByText('2023 Super list')).toBeOnTheScreen();
  });

  test('lists a release that was opened recently', async () => {
    await renderApp('Search');
    await enterText(FIELD_LABEL, 'hkg27');
    await pressControl(/HKG27/);
    await pressControl('Back');

    await pressControl('Clear text');

    expect(screen.getByText('Recent')).toBeOnTheScreen();
    expect(screen.getByText('Volvo P1800 Gasser')).toBeOnTheScreen();
  });

  test('loads on retry after failed reads', async () => {
    const { database } = await renderApp('Scan');
    const execute = jest
      .spyOn(database, 'execute')
      .mockRejectedValue(new Error('disk I/O error'));
    await pressControl('Search', 'tab');
    execute.mockRestore();

    await pressControl('Try again');

    expect(screen.getByText('2023 Super list')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('appear offline with their count and series', async () => {
    await renderApp('Search', { scenario: { network: 'offline' } });

    await enterText(FIELD_LABEL, 'hkg87');

    expect(screen.getByText('1 release')).toBeOnTheScreen();
    expect(screen.getByText("HW: The '80s 10/10")).toBeOnTheScreen();
  });

  test('say that they are approximate', async () => {
    await renderApp('Search');

    await enterText(FIELD_LABEL, 'camero');

    expect(screen.getByText('Showing results for “camaro”.')).toBeOnTheScreen();
  });

  test('explain a match by a name that they do not show', async () => {
    const release = buildRelease({ castingName: 'Purple Passion' });
    await renderApp('Search', {
      releases: [{ ...release, aliases: ['Gold Passion'] }],
    });

    await enterText(FIELD_LABEL, 'Gold Passion');

    expect(
      screen.getByText("That's another name for Purple Passion"),
    ).toBeOnTheScreen();
  });

  test('stay visible while the next ones load', async () => {
    const { database } = await renderApp('Search');
    await enterText(FIELD_LABEL, 'volvo');
    jest.spyOn(database, 'execute').mockReturnValue(new Promise(() => {}));

    await enterText(FIELD_LABEL, 'volvo p');

    expect(screen.getByText('Volvo P1800 Gasser')).toBeOnTheScreen();
  });

  test('continue with the next page at the end of the list', async () => {
    const releases = Array.from({ length: 32 }, (_, index) =>
      buildRelease({ toyNumber: `HKG${10 + index}` }),
    );
    await renderApp('Search', { releases });
    await enterText(FIELD_LABEL, 'supra');

    fireEvent.scroll(screen.getByTestId('search-results'), {
      nativeEvent: { contentOffset: { x: 0, y: 2500 } },
    });
    await flushUpdates();

    expect(screen.getByText('HKG41')).toBeOnTheScreen();
  });

  test('load on retry after a failed read', async () => {
    const { database } = await renderApp('Search');
    jest
      .spyOn(database, 'execute')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await enterText(FIELD_LABEL, 'volvo');

    await pressControl('Try again');

    expect(screen.getByText('Volvo P1800 Gasser')).toBeOnTheScreen();
  });
});

describe('the quota', () => {
  test('opening a result uses one identification', async () => {
    const services = await renderApp('Search');
    await enterText(FIELD_LABEL, 'hkg27');

    await pressControl(/HKG27/);

    expect(await loadUsedCount(services)).toBe(1);
  });

  test.each([
    [2, /Browsing is free.*uses 1 of your 3 free identifications/],
    [4, /uses your last free identification/],
    [5, /Opening a release needs Pro/],
  ])('is explained after %i identifications', async (usedCount, expected) => {
    await renderApp('Search', { usedCount });

    await enterText(FIELD_LABEL, 'supra');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('is not mentioned on the pro tier', async () => {
    await renderApp('Search', { scenario: { tier: 'pro' } });

    expect(screen.queryByText(/free/i)).toBeNull();
  });
});

describe('filters', () => {
  test('two years narrow the results to their range', async () => {
    await renderApp('Search');
    await enterText(FIELD_LABEL, 'supra');

    await pressControl('Years');
    await pressControl('2026', 'checkbox');
    await pressControl('2024', 'checkbox');
    await pressControl('Show 2024–2026');

    expect(screen.getByText('1 release')).toBeOnTheScreen();
  });

  test('a color works without text', async () => {
    await renderApp('Search');

    await pressControl('Color');
    await pressControl('White');

    expect(screen.getByText('2 releases')).toBeOnTheScreen();
  });

  test('can be cleared from the no-results state, which keeps the text', async () => {
    await renderApp('Search');
    await enterText(FIELD_LABEL, 'supra');
    await pressControl('Color');
    await pressControl('Pink');

    await pressControl('Clear filters');

    expect(screen.getByText('3 releases')).toBeOnTheScreen();
  });
});

describe('a casting from a scan', () => {
  async function searchFromScan() {
    await pressControl('Scan', 'tab');
    await pressControl('Take photo');
    await pressControl(/Search all releases/);
  }

  test('replaces the text and the filters when it arrives a second time', async () => {
    await renderApp('Search');
    await searchFromScan();
    await enterText(FIELD_LABEL, 'jjk28');
    await pressControl('Color');
    await pressControl('White');

    await searchFromScan();

    expect(screen.getByText('3 releases')).toBeOnTheScreen();
  });

  test('stays removed after a visit to another tab', async () => {
    await renderApp('Search');
    await searchFromScan();
    await pressControl("Remove filter '82 Toyota Supra");

    await pressControl('Chase Lists', 'tab');
    await pressControl('Search', 'tab');

    expect(screen.queryByRole('button', { name: /Remove filter/ })).toBeNull();
  });
});
