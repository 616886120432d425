import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import type { PegCasting } from '../../domain/pegIndex';
import type { SqlExecutor } from '../types/database';
import {
  loadStoredValue,
  saveStoredValue,
  type StoredValue,
} from './storedValueRepository';

/** The number of sessions on the local date of the latest session. */
const DAILY_SESSIONS: StoredValue<{ date: string; sessionCount: number }> = {
  key: 'pegCheckSessions',
  schema: z.object({ date: z.string(), sessionCount: z.int() }),
  defaultValue: { date: '', sessionCount: 0 },
};

interface CastingRow {
  id: string;
  name: string;
  aliases: string;
  regularToyNumbers: string;
}

/** Loads the castings that have a release in `firstYear` to `lastYear` inclusive. */
export async function loadPegCastings(
  executor: SqlExecutor,
  firstYear: number,
  lastYear: number,
): Promise<PegCasting[]> {
  const rows = await executor.execute<CastingRow>(
    `SELECT id, name, aliases,
       (SELECT json_group_array(toy_number) FROM releases
        WHERE casting_id = castings.id AND toy_number IS NOT NULL
          AND releases.id NOT IN (SELECT release_id FROM chase_entries)
       ) AS regularToyNumbers
     FROM castings
     WHERE id IN (SELECT casting_id FROM releases WHERE year BETWEEN ? AND ?)`,
    [firstYear, lastYear],
  );
  return rows.map(row => ({
    id: row.id,
    names: [row.name, ...JSON.parse(row.aliases)],
    regularToyNumbers: JSON.parse(row.regularToyNumbers),
  }));
}

export async function loadTodaySessionCount(
  executor: SqlExecutor,
): Promise<number> {
  const stored = await loadStoredValue(executor, DAILY_SESSIONS);
  return stored.date === formatToday() ? stored.sessionCount : 0;
}

export async function incrementTodaySessionCount(
  executor: SqlExecutor,
): Promise<void> {
  await saveStoredValue(executor, DAILY_SESSIONS, {
    date: formatToday(),
    sessionCount: (await loadTodaySessionCount(executor)) + 1,
  });
}

function formatToday(): string {
  return formatISO(Date.now(), { representation: 'date' });
}
