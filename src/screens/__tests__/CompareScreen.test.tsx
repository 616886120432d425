import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { loadUsedCount } from '../../services/quotaService';

afterEach(() => jest.restoreAllMocks());

describe('selecting releases', () => {
  async function selectReleases(toyNumbers: string[]) {
    const services = await renderApp('Search');
    await pressControl('Compare');
    for (const toyNumber of toyNumbers) {
      await enterText('Search the catalog', toyNumber);
      await pressControl(new RegExp(toyNumber), 'checkbox');
    }
    return services;
  }

  test('compares releases from separate searches for free', async () => {
    const services = await selectReleases(['HKG27', 'HKL08']);

    await pressControl('Compare');

    expect(screen.getAllByRole('button', { name: /^Open/ })).toHaveLength(2);
    expect(await loadUsedCount(services)).toBe(0);
  });

  test('needs two releases', async () => {
    await selectReleases(['HKG27']);

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('takes no fifth release', async () => {
    await selectReleases(['HKG27', 'HKL08', 'HKG87', 'JJK28', 'HKG12']);

    expect(screen.getByRole('checkbox', { name: /HKG12/ })).not.toBeChecked();
  });

  test('removes a release that the results no longer show', async () => {
    await selectReleases(['HKG27', 'HKL08', 'HKG87']);

    await pressControl('Remove Volvo P1800 Gasser HKG27');

    expect(screen.getByText('2 of 4 selected')).toBeOnTheScreen();
  });

  test('starts with a long press', async () => {
    await renderApp('Search');
    await enterText('Search the catalog', 'HKG27');

    fireEvent(screen.getByRole('button', { name: /HKG27/ }), 'longPress');

    expect(screen.getByRole('checkbox', { name: /HKG27/ })).toBeChecked();
  });

  test("ends with Android's Back", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectReleases(['HKG27']);
    const pressBack = addListener.mock.lastCall?.[1] as () => void;

    await act(async () => pressBack());

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('the table', () => {
  const params = { releaseIds: ['HKL08', 'HKG87'] };

  test('marks the attributes that differ', async () => {
    await renderApp('Compare', { params });

    const headings = screen.getAllByRole('heading', { name: /differs$/ });

    expect(headings.map(heading => heading.props['aria-label'])).toEqual([
      'Color, differs',
      'Wheel type, differs',
      'Base codes, differs',
    ]);
  });

  test('opens a release under the quota rules', async () => {
    const services = await renderApp('Compare', { params });

    await pressControl('Open HKG87');

    expect(screen.getByText('Sold prices')).toBeOnTheScreen();
    expect(await loadUsedCount(services)).toBe(1);
  });
});
