import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { buildSales } from '../../../dev/testing/saleFixture';

const DECEMBER_SALES = buildSales([4400], { soldAt: '2026-12-28' });

const SALES = [
  ...buildSales([4000, 5000], { soldAt: '2026-10-05' }),
  ...buildSales([2900], { soldAt: '2026-10-20', condition: 'loose' }),
  ...DECEMBER_SALES,
];

function renderHistory(sales = SALES) {
  jest.setSystemTime(new Date(2027, 0, 9));
  return renderApp('History', {
    params: { releaseId: 'HKL08' },
    scenario: { tier: 'pro' },
    api: { fetchSales: async () => sales },
  });
}

test('describes each month of the chart in text', async () => {
  await renderHistory();

  const [october, november, december] = screen.getAllByRole('radio');
  expect(october).toHaveAccessibleName(
    'October: carded median $45.00 from 2 sales, only 1 loose sale at $29.00',
  );
  expect(november).toHaveAccessibleName(
    'November: no carded sales, no loose sales',
  );
  expect(december).toHaveAccessibleName(
    'December: only 1 carded sale at $44.00, no loose sales',
  );
});

test('starts on the newest month', async () => {
  await renderHistory();

  expect(screen.getByRole('radio', { name: /^December/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('does not label a single sale as a median', async () => {
  await renderHistory();

  expect(screen.getByText('Only 1 sale')).toBeOnTheScreen();
  expect(screen.queryByText(/median/i)).not.toBeOnTheScreen();
});

test('labels a median with its sale count', async () => {
  await renderHistory();

  await pressControl(/^October/, 'radio');

  expect(screen.getByText('Median of 2 sales')).toBeOnTheScreen();
});

test('lists the sales of the selected month', async () => {
  await renderHistory();

  await pressControl(/^October/, 'radio');

  expect(screen.getAllByRole('link', { name: /sold Oct/ })).toHaveLength(3);
  expect(screen.queryByText('Dec 28')).not.toBeOnTheScreen();
});

test('steps to a month without sales', async () => {
  await renderHistory();

  await pressControl('Previous month');

  expect(screen.getByText('We have no sale from November.')).toBeOnTheScreen();
});

test('says that a single month has no trend', async () => {
  await renderHistory(DECEMBER_SALES);

  expect(screen.getByText(/Only one month has sales/)).toBeOnTheScreen();
});

test('links to Comps', async () => {
  await renderHistory();

  await pressControl('All sales');

  expect(screen.getByRole('heading', { name: 'All sales' })).toBeOnTheScreen();
});
