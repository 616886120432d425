import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/superCheck/StepActionBar';
import { advanceTime, pressControl, renderApp } from './renderApp';
import type { TestServiceOptions } from './testServices';

export function renderSuperCheck(
  releaseId: string,
  options: TestServiceOptions = {},
) {
  return renderApp('SuperCheck', { params: { releaseId }, ...options });
}

/** Answers one step of the open Super Check for each of `labels`. */
export async function answerQuestions(...labels: ('Yes' | 'No' | 'Unsure')[]) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  for (const label of labels) {
    await pressControl(label);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
}
