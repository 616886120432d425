import { z } from 'zod';

import {
  buildGarageItem,
  createGarageServices,
  loadStoredItems,
} from '../../../../dev/testing/garageFixture';
import {
  deleteGarageItem,
  loadGarageItem,
  loadOwnedQuantities,
} from '../garageRepository';

test('generates a distinct version 4 UUID for each new item', async () => {
  const { database } = await createGarageServices(
    Array(40).fill({ id: undefined }),
  );

  const ids = (await loadStoredItems(database)).map(item => item.id);

  expect(z.array(z.uuidv4()).parse(ids)).toHaveLength(40);
});

test.each(['007', "'); DROP TABLE garage_items; --", '誕生日 🚗\n"mint"'])(
  'stores the note %p unchanged',
  async note => {
    const item = buildGarageItem({ note, addedAt: Date.now() });
    const { database } = await createGarageServices([item]);

    expect(await loadGarageItem(database, item.id)).toEqual(item);
  },
);

test('deletes only the given item', async () => {
  const { database } = await createGarageServices([{}, {}]);

  await deleteGarageItem(database, 'item-0');

  expect(await loadStoredItems(database)).toMatchObject([{ id: 'item-1' }]);
});

test('sums the owned quantity over the items of a release', async () => {
  const { database } = await createGarageServices([
    { quantity: 2 },
    { quantity: 3, condition: 'loose' },
  ]);

  expect(await loadOwnedQuantities(database)).toEqual(new Map([['HKG12', 5]]));
});
