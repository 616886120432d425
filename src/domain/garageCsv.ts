import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';

import type { Release } from './catalog';
import type { GarageItem } from './garage';
import { formatDecimal } from './money';

export type GarageExportRow = Pick<
  Release,
  'toyNumber' | 'castingName' | 'year' | 'color'
> &
  Pick<
    GarageItem,
    'condition' | 'quantity' | 'paidEachCents' | 'currency' | 'addedAt'
  >;

const COLUMNS = [
  'toy_number',
  'casting',
  'year',
  'color',
  'condition',
  'quantity',
  'paid_each',
  'currency',
  'added_at',
];

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The default pattern of Papa Parse misses a formula that has a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

export function formatGarageCsv(rows: GarageExportRow[]): string {
  const csv = Papa.unparse([COLUMNS, ...rows.map(formatCells)], {
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + csv;
}

export function buildCsvFileName(exportedAt: number): string {
  return `castmark-garage-${formatIsoDate(exportedAt)}.csv`;
}

/** An absent value becomes an empty string, because Papa Parse does not quote null. */
function formatCells(row: GarageExportRow): (string | number)[] {
  return [
    row.toyNumber ?? '',
    row.castingName,
    row.year,
    row.color ?? '',
    row.condition,
    row.quantity,
    row.paidEachCents === null ? '' : formatDecimal(row.paidEachCents),
    row.currency,
    formatIsoDate(row.addedAt),
  ];
}

function formatIsoDate(timestamp: number): string {
  return formatISO(timestamp, { representation: 'date' });
}
