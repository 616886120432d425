import { screen } from '@testing-library/react-native';

import { buildSuperRelease } from '../../../dev/testing/catalogFixture';
import { createGarageServices } from '../../../dev/testing/garageFixture';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

beforeEach(() => {
  jest.setSystemTime(new Date(2023, 5, 1));
});

async function selectYear(year: number) {
  await pressControl(/^Year/);
  await pressControl(String(year), 'radio');
}

test('offers each year from 1995 to the current one', async () => {
  await renderApp('ChaseLists');

  await pressControl('Year 2023');

  expect(screen.getAllByRole('radio')).toHaveLength(29);
});

test('shows the 1995 list offline', async () => {
  await renderApp('ChaseLists', { scenario: { network: 'offline' } });

  await selectYear(1995);

  expect(screen.getByText("'67 Camaro")).toBeOnTheScreen();
});

test('says why a year before 2007 has no Supers', async () => {
  await renderApp('ChaseLists');

  await selectYear(1995);

  expect(screen.getByText('Supers began in 2007')).toBeOnTheScreen();
});

test("says that the current year's lists are partial", async () => {
  await renderApp('ChaseLists');

  expect(screen.getByText('1 announced so far')).toBeOnTheScreen();
  expect(screen.getByText('None announced so far')).toBeOnTheScreen();
});

test('leads from a year without entries to the latest list', async () => {
  jest.setSystemTime(new Date(2025, 0, 2));
  await renderApp('ChaseLists');

  await pressControl('See the latest list');

  expect(screen.getByText('HKL08')).toBeOnTheScreen();
});

test('opens an entry with no identification left', async () => {
  await renderApp('ChaseLists', { usedCount: 5 });

  await pressControl(/HKL08/);

  expect(screen.getByText('Sold prices')).toBeOnTheScreen();
});

test('counts an owned entry once, whatever its quantity', async () => {
  const releases = Array.from({ length: 15 }, (_, index) =>
    buildSuperRelease({ toyNumber: `HKL${10 + index}` }),
  );
  const services = await createGarageServices(
    [{ releaseId: 'HKL10', quantity: 3 }],
    { releases },
  );

  await renderApp('ChaseLists', { services });

  expect(screen.getByText('1 of 15 owned')).toBeOnTheScreen();
  expect(screen.getByText('Owned ×3')).toBeOnTheScreen();
});
