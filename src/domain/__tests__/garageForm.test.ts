import {
  buildFormInput,
  buildNewItemValues,
  createGarageFormSchema,
  stepQuantity,
  type GarageFormInput,
} from '../garageForm';

function parseForm(input: Partial<GarageFormInput>) {
  return createGarageFormSchema('USD').safeParse({
    ...buildFormInput(buildNewItemValues()),
    ...input,
  });
}

test.each([
  [{ quantity: '1' }, { quantity: 1 }],
  [{ quantity: ' 999 ' }, { quantity: 999 }],
  [{ paidEach: ' ' }, { paidEachCents: null }],
  [{ paidEach: '0' }, { paidEachCents: 0 }],
  [{ paidEach: '100,000.00' }, { paidEachCents: 100_000_00 }],
  [{ note: ' \n' }, { note: null }],
  [{ note: ' Swap meet ' }, { note: 'Swap meet' }],
])('converts %j to %j', (input, expectedValues) => {
  expect(parseForm(input).data).toMatchObject(expectedValues);
});

test.each(['', '0', '1000', '1.5', '-1', '1e2'])(
  'rejects the quantity %p',
  quantity => {
    expect(parseForm({ quantity }).error?.issues).toMatchObject([
      { path: ['quantity'], message: 'Enter a whole number from 1 to 999.' },
    ]);
  },
);

test.each([
  ['100000.01', 'Enter an amount from 0 to 100,000.'],
  ['1,234', 'That can be read two ways. Type 1234, or use at most 2 decimals.'],
  ['£3', "That's another currency. Enter what you paid in USD."],
])('explains why the amount %p is invalid', (paidEach, message) => {
  expect(parseForm({ paidEach }).error?.issues).toMatchObject([
    { path: ['paidEach'], message },
  ]);
});

test('rejects a note of more than 500 characters', () => {
  expect(parseForm({ note: 'a'.repeat(501) }).success).toBe(false);
});

test.each([
  ['2', 1, '3'],
  ['1', -1, '1'],
  ['999', 1, '999'],
  ['', 1, '1'],
])('steps the quantity %p by %p to %p', (text, step, expectedText) => {
  expect(stepQuantity(text, step)).toBe(expectedText);
});
