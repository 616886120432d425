/// <reference types="node" />
import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of process.env, and Node reads TZ only from the original.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Runs the synchronous `operation` with `timeZone` as the local time zone. */
export function runInTimeZone<Result>(
  timeZone: string,
  operation: () => Result,
) {
  const originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  environment.TZ = timeZone;
  try {
    return operation();
  } finally {
    environment.TZ = originalTimeZone;
  }
}
