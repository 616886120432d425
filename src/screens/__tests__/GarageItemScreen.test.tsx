import { fireEvent, screen } from '@testing-library/react-native';

import {
  createGarageServices,
  loadStoredItems,
} from '../../../dev/testing/garageFixture';
import {
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { GarageItem } from '../../domain/garage';
import { DISPLAY_CURRENCY } from '../../services/database/currencyRepository';
import { saveCurrencySetting } from '../../services/database/priceRepository';

interface FormOptions {
  /** A stored item to edit. */
  item?: Partial<GarageItem>;
  displayCurrency?: string;
}

async function renderForm({ item, displayCurrency = 'USD' }: FormOptions = {}) {
  const services = await createGarageServices(item ? [item] : []);
  await saveCurrencySetting(
    services.database,
    DISPLAY_CURRENCY,
    displayCurrency,
  );
  const params = { releaseId: 'HKG12', itemId: item && 'item-0' };
  return renderApp('GarageItem', { services, params });
}

describe('adding', () => {
  test('stores the typed values', async () => {
    const { database } = await renderForm();

    await pressControl('Loose', 'radio');
    await pressControl('One more');
    await enterText(/^Paid each/, '3,50');
    await enterText('Note', 'Swap meet');
    await pressControl('Save to garage');

    expect(await loadStoredItems(database)).toMatchObject([
      {
        releaseId: 'HKG12',
        condition: 'loose',
        quantity: 2,
        paidEachCents: 350,
        note: 'Swap meet',
      },
    ]);
  });

  test('returns to the Verdict with a confirmation', async () => {
    await renderApp('Verdict', { params: { releaseId: 'HKG12' } });

    await pressControl('Add to garage');
    await enterText('Quantity', '2');
    await pressControl('Save to garage');

    expect(screen.getByText('Added to your garage')).toBeOnTheScreen();
    expect(screen.getByText('Owned ×2')).toBeOnTheScreen();
    expect(screen.getByText('Sold prices')).toBeOnTheScreen();
  });

  test('uses the display currency', async () => {
    const { database } = await renderForm({ displayCurrency: 'EUR' });

    await pressControl('Save to garage');

    expect(await loadStoredItems(database)).toMatchObject([
      { currency: 'EUR' },
    ]);
  });

  test('saves once on a double tap', async () => {
    const { database } = await renderForm();
    const button = screen.getByRole('button', { name: 'Save to garage' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(await loadStoredItems(database)).toHaveLength(1);
  });

  test('shows each error inline and stores nothing', async () => {
    const { database } = await renderForm();

    await enterText('Quantity', '0');
    await enterText(/^Paid each/, '1,234');
    await pressControl('Save to garage');

    expect(screen.getByText(/whole number from 1 to 999/)).toBeOnTheScreen();
    expect(screen.getByText(/can be read two ways/)).toBeOnTheScreen();
    expect(await loadStoredItems(database)).toEqual([]);
  });

  test('keeps the input for a retry after a failed write', async () => {
    const { database, scenario } = await renderForm();
    await enterText('Note', 'Swap meet');

    scenario.updateState({ disk: 'full' });
    await pressControl('Save to garage');
    expect(screen.getByText("Couldn't save this car")).toBeOnTheScreen();

    scenario.updateState({ disk: 'working' });
    await pressControl('Save to garage');
    expect(await loadStoredItems(database)).toMatchObject([
      { note: 'Swap meet' },
    ]);
  });
});

describe('editing', () => {
  test("keeps the item's id, currency and date added", async () => {
    const { database } = await renderForm({
      item: { currency: 'GBP', addedAt: 7 },
      displayCurrency: 'EUR',
    });

    await enterText('Paid each (GBP)', '£2');
    await pressControl('Save changes');

    expect(await loadStoredItems(database)).toMatchObject([
      { id: 'item-0', currency: 'GBP', addedAt: 7, paidEachCents: 200 },
    ]);
  });

  test('deletes without asking about unsaved input', async () => {
    const { database } = await renderForm({ item: {} });

    await enterText('Quantity', '5');
    await pressControl('Delete');

    expect(screen.queryByText('Edit car')).toBeNull();
    expect(await loadStoredItems(database)).toEqual([]);
  });

  test('explains an item that no longer exists', async () => {
    await renderApp('GarageItem', {
      params: { releaseId: 'HKG12', itemId: 'unknown' },
    });

    expect(screen.getByText("Couldn't open this car")).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('leaves an unchanged form at once', async () => {
    await renderForm();

    await pressControl('Close');

    expect(screen.queryByText('Save to garage')).toBeNull();
  });

  test('keeps the input when the user keeps editing', async () => {
    await renderForm();
    await enterText('Note', 'Swap meet');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Swap meet');
  });

  test('leaves without saving when the user discards', async () => {
    const { database } = await renderForm();
    await enterText('Note', 'Swap meet');

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.queryByText('Save to garage')).toBeNull();
    expect(await loadStoredItems(database)).toEqual([]);
  });
});
