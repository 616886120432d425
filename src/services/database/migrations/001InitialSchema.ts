const CATALOG_STATEMENTS = [
  `CREATE TABLE castings (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    first_year INTEGER NOT NULL,
    aliases TEXT NOT NULL
  )`,
  `CREATE TABLE releases (
    id TEXT PRIMARY KEY,
    casting_id TEXT NOT NULL,
    year INTEGER NOT NULL,
    toy_number TEXT,
    collector_number TEXT,
    series TEXT,
    line TEXT NOT NULL,
    color TEXT,
    color_family TEXT NOT NULL,
    wheel_type TEXT,
    base_codes TEXT NOT NULL,
    image_url TEXT,
    is_retired INTEGER NOT NULL
  )`,
  // These two indexes cover a search, which reads the table only for its page.
  `CREATE INDEX releases_by_casting
    ON releases (casting_id, year, color_family, is_retired, toy_number)`,
  `CREATE INDEX releases_by_year
    ON releases (year, color_family, is_retired, casting_id, toy_number)`,
  'CREATE INDEX releases_by_toy_number ON releases (toy_number)',
  `CREATE TABLE chase_entries (
    release_id TEXT PRIMARY KEY,
    year INTEGER NOT NULL,
    kind TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE search_keys (
    casting_id TEXT PRIMARY KEY,
    name_terms TEXT NOT NULL,
    all_terms TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE search_terms (
    term TEXT NOT NULL,
    casting_id TEXT NOT NULL,
    PRIMARY KEY (term, casting_id)
  ) WITHOUT ROWID`,
];

const PRICE_CACHE_STATEMENTS = [
  `CREATE TABLE cached_sales (
    release_id TEXT PRIMARY KEY,
    fetched_at INTEGER NOT NULL,
    sales TEXT NOT NULL
  )`,
  `CREATE TABLE price_ranges (
    release_id TEXT NOT NULL,
    condition TEXT NOT NULL,
    currency TEXT NOT NULL,
    low_cents INTEGER NOT NULL,
    median_cents INTEGER NOT NULL,
    high_cents INTEGER NOT NULL,
    sale_count INTEGER NOT NULL,
    fetched_at INTEGER NOT NULL,
    PRIMARY KEY (release_id, condition)
  ) WITHOUT ROWID`,
];

/** A version 4 UUID. SQLite generates it because Hermes has no `crypto`. */
const RANDOM_UUID = `printf('%08x-%04x-4%03x-%04x-%012x',
  random() & 0xffffffff, random() & 0xffff, random() & 0xfff,
  (random() & 0x3fff) | 0x8000, random() & 0xffffffffffff)`;

const USER_DATA_STATEMENTS = [
  'CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  `CREATE TABLE identifications (
    id INTEGER PRIMARY KEY,
    release_id TEXT NOT NULL,
    source TEXT NOT NULL,
    is_charged INTEGER NOT NULL,
    identified_at INTEGER NOT NULL
  )`,
  `CREATE INDEX identifications_by_release
    ON identifications (release_id, identified_at)`,
  `CREATE TABLE super_checks (
    release_id TEXT PRIMARY KEY,
    paint TEXT NOT NULL,
    tires TEXT NOT NULL,
    checked_at INTEGER NOT NULL
  )`,
  `CREATE TABLE garage_items (
    id TEXT PRIMARY KEY DEFAULT (${RANDOM_UUID}),
    release_id TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    condition TEXT NOT NULL,
    paid_each_cents INTEGER,
    currency TEXT NOT NULL,
    note TEXT,
    added_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX garage_items_by_added_at ON garage_items (added_at, id)',
  // These two indexes cover the totals, which never read the table.
  `CREATE INDEX garage_items_by_release
    ON garage_items (release_id, condition, quantity)`,
  `CREATE INDEX garage_items_by_currency
    ON garage_items (currency, paid_each_cents, quantity)`,
];

export const INITIAL_SCHEMA = [
  ...CATALOG_STATEMENTS,
  ...PRICE_CACHE_STATEMENTS,
  ...USER_DATA_STATEMENTS,
];
