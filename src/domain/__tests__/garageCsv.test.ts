import Papa from 'papaparse';

import { formatGarageCsv, type GarageExportRow } from '../garageCsv';

const ROW: GarageExportRow = {
  toyNumber: 'HKG87',
  castingName: "'82 Toyota Supra",
  year: 2023,
  color: 'Red',
  condition: 'carded',
  quantity: 2,
  paidEachCents: 128450,
  currency: 'USD',
  addedAt: new Date(2027, 0, 9, 23, 30).getTime(),
};

function formatLines(overrides: Partial<GarageExportRow> = {}) {
  return formatGarageCsv([{ ...ROW, ...overrides }]).split('\r\n');
}

function roundTripCastingName(castingName: string) {
  const csv = formatGarageCsv([{ ...ROW, castingName }]);
  return Papa.parse<{ casting: string }>(csv, { header: true }).data[0]
    ?.casting;
}

test('starts with a byte order mark and the quoted header', () => {
  expect(formatLines()[0]).toBe(
    '\uFEFF"toy_number","casting","year","color","condition","quantity","paid_each","currency","added_at"',
  );
});

test('quotes every cell of a row', () => {
  expect(formatLines()[1]).toBe(
    `"HKG87","'82 Toyota Supra","2023","Red","carded","2","1284.50","USD","2027-01-09"`,
  );
});

test('writes absent values as quoted empty cells', () => {
  expect(
    formatLines({ toyNumber: null, color: null, paidEachCents: null })[1],
  ).toBe(`"","'82 Toyota Supra","2023","","carded","2","","USD","2027-01-09"`);
});

test('writes a price of zero as 0.00', () => {
  expect(formatLines({ paidEachCents: 0 })[1]).toContain('"0.00"');
});

test('preserves quotes, commas, line breaks and accents', () => {
  const name = 'Huracán "Evo",\nCoupé';
  expect(roundTripCastingName(name)).toBe(name);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
  'escapes the formula %p',
  name => {
    expect(roundTripCastingName(name)).toBe(`'${name}`);
  },
);
