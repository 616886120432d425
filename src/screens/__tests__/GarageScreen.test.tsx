import { fireEvent, screen } from '@testing-library/react-native';

import {
  createGarageServices,
  loadStoredItems,
} from '../../../dev/testing/garageFixture';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestServiceOptions } from '../../../dev/testing/testServices';
import { GARAGE_PAGE_SIZE } from '../../services/database/garageListRepository';

const ITEMS = [
  { releaseId: 'HKG12', quantity: 2, paidEachCents: 350, note: 'Swap meet' },
  { releaseId: 'HKG27', paidEachCents: null },
];

async function renderGarage(options?: TestServiceOptions) {
  return renderApp('Garage', {
    services: await createGarageServices(ITEMS, options),
  });
}

async function deleteRow(name: RegExp) {
  const row = screen.getByRole('button', { name });
  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

describe('the list', () => {
  test.each([
    ['Scan a car', 'Scan'],
    ['Search for a car', 'Search'],
  ])('leads from the empty state through %p to %s', async (label, tabName) => {
    await renderApp('Garage');

    await pressControl(label);

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  });

  test('shows the release, condition, quantity, price paid and note', async () => {
    await renderGarage();

    expect(
      screen.getByRole('button', { name: /^Sample Coupe/ }),
    ).toHaveAccessibleName(
      'Sample Coupe, 2023, Blue, HKG12, Carded ×2, Paid $3.50 each, Swap meet',
    );
  });

  test('opens the Verdict when the quota is used up', async () => {
    await renderGarage({ usedCount: 5 });

    await pressControl(/^Sample Coupe/);

    expect(screen.getByText('Sold prices')).toBeOnTheScreen();
  });

  test('opens Settings', async () => {
    await renderApp('Garage');

    await pressControl('Settings');

    expect(screen.getByText('Display currency')).toBeOnTheScreen();
  });

  test('shows an edit after the form closes', async () => {
    await renderGarage();

    await pressControl('Edit Sample Coupe');
    await enterText('Quantity', '7');
    await pressControl('Save changes');

    expect(screen.getByText('Carded ×7')).toBeOnTheScreen();
  });

  test('reopens the form with the saved values', async () => {
    await renderGarage();
    await pressControl('Edit Sample Coupe');
    await pressControl('One more');
    await pressControl('Save changes');

    await pressControl('Edit Sample Coupe');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });

  test('loads the next page at the end of the list', async () => {
    const items = [{ releaseId: 'HKG27' }, ...Array(GARAGE_PAGE_SIZE).fill({})];
    await renderApp('Garage', { services: await createGarageServices(items) });

    fireEvent.scroll(screen.getByTestId('garage-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 4500 } },
    });
    await flushUpdates();

    expect(screen.getByText('Volvo P1800 Gasser')).toBeOnTheScreen();
  });

  test('filters by text', async () => {
    await renderGarage();

    await enterText('Filter your garage', 'volvo');

    expect(screen.getByText('1 of 3 cars')).toBeOnTheScreen();
    expect(screen.queryByText('Sample Coupe')).toBeNull();
  });

  test('offers to clear a filter that matches nothing', async () => {
    await renderGarage();
    await enterText('Filter your garage', 'mustang');

    await pressControl('Show all cars');

    expect(screen.getByText('3 cars')).toBeOnTheScreen();
  });

  test('recovers from a failed read', async () => {
    const { database } = await renderGarage();
    jest
      .spyOn(database, 'execute')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await enterText('Filter your garage', 'volvo');

    await pressControl('Try again');

    expect(screen.getByText('Volvo P1800 Gasser')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the row through the accessibility action', async () => {
    await renderGarage();

    await deleteRow(/^Sample Coupe/);

    expect(screen.queryByText('Sample Coupe')).toBeNull();
  });

  test('restores the identical item on undo', async () => {
    const { database } = await renderGarage();
    const originalItems = await loadStoredItems(database);
    await deleteRow(/^Sample Coupe/);

    await pressControl('Undo');

    expect(await loadStoredItems(database)).toEqual(originalItems);
    expect(screen.getByText('Sample Coupe')).toBeOnTheScreen();
  });

  test('restores both of two consecutive deletions', async () => {
    const { database } = await renderGarage();
    const originalItems = await loadStoredItems(database);
    await deleteRow(/^Sample Coupe/);
    await deleteRow(/^Volvo/);

    for (const button of screen.getAllByRole('button', { name: 'Undo' })) {
      fireEvent.press(button);
      await flushUpdates();
    }

    expect(await loadStoredItems(database)).toEqual(originalItems);
  });

  test('keeps the undo button while another item is saved', async () => {
    await renderGarage();
    await deleteRow(/^Sample Coupe/);
    await pressControl(/^Edit Volvo/);
    await pressControl('Save changes');

    await pressControl('Undo');

    expect(screen.getByText('Sample Coupe')).toBeOnTheScreen();
  });

  test('removes the undo button after its timeout', async () => {
    await renderGarage();
    await deleteRow(/^Sample Coupe/);

    await advanceTime(10_000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('keeps the row when the write fails', async () => {
    const { scenario } = await renderGarage();
    scenario.updateState({ disk: 'full' });

    await deleteRow(/^Sample Coupe/);

    expect(screen.getByText("Couldn't delete Sample Coupe")).toBeOnTheScreen();
    expect(screen.getByText('Sample Coupe')).toBeOnTheScreen();
  });

  test('offers a retry of a failed undo without a timeout', async () => {
    const { scenario } = await renderGarage();
    await deleteRow(/^Sample Coupe/);
    scenario.updateState({ disk: 'full' });
    await pressControl('Undo');
    await advanceTime(11_000);
    scenario.updateState({ disk: 'working' });

    await pressControl('Try again');

    expect(screen.getByText('Sample Coupe')).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  test('shares the whole garage while a filter is active', async () => {
    const { fileSharing } = await renderGarage();
    await enterText('Filter your garage', 'volvo');

    await pressControl('Export CSV');

    expect(fileSharing.shareTextFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^castmark-garage-[\d-]{10}\.csv$/),
      mimeType: 'text/csv',
      content: expect.stringMatching(/\r\n"HKG12".*\r\n"HKG27".*$/),
    });
  });

  test('reports a failure', async () => {
    const { fileSharing } = await renderGarage();
    fileSharing.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Export CSV');

    expect(screen.getByText("Couldn't export your garage")).toBeOnTheScreen();
  });
});
