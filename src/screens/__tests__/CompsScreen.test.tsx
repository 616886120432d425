import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { buildSales } from '../../../dev/testing/saleFixture';
import type { Sale } from '../../domain/sale';

function renderComps(...sales: Sale[][]) {
  return renderApp('Comps', {
    params: { releaseId: 'HKL08' },
    scenario: { tier: 'pro' },
    api: { fetchSales: async () => sales.flat() },
  });
}

test('lists every sale of the selected condition', async () => {
  await renderComps(
    buildSales([900]),
    buildSales([1, 2, 3, 4, 5], { condition: 'loose' }),
  );

  await pressControl('Loose (5)', 'radio');

  expect(screen.getAllByRole('link', { name: /^Loose/ })).toHaveLength(5);
  expect(screen.queryByText('$9.00')).not.toBeOnTheScreen();
});

test('starts on loose when there are no carded sales', async () => {
  await renderComps(buildSales([400], { condition: 'loose' }));

  expect(screen.getByRole('radio', { name: 'Loose (1)' })).toBeChecked();
});

test('marks the trimmed sales', async () => {
  await renderComps(buildSales([100, 9900, ...Array(8).fill(500)]));

  const [lowest, highest, ...others] = screen.getAllByRole('link', {
    name: /Trimmed$/,
  });
  expect(lowest).toHaveTextContent(/\$1\.00/);
  expect(highest).toHaveTextContent(/\$99\.00/);
  expect(others).toHaveLength(0);
});

test('shows a sale in its own currency, with its converted price', async () => {
  await renderComps(buildSales([800], { currency: 'EUR' }));

  expect(screen.getByText('€8.00')).toBeOnTheScreen();
  expect(screen.getByText('EUR ≈ $10.00')).toBeOnTheScreen();
});

test('renders only the visible part of a long list', async () => {
  jest.setSystemTime(new Date(2027, 0, 9));

  await renderComps(
    buildSales(Array(2000).fill(500), { soldAt: '2027-01-05' }),
  );

  expect(screen.getByText('2,000 sales')).toBeOnTheScreen();
  expect(screen.getAllByRole('link').length).toBeLessThan(50);
});
