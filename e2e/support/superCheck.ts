import type { Page } from '@playwright/test';

import { expectText, pressControl } from './app';

type AnswerLabel = 'Yes' | 'No' | 'Unsure';

/** Answers both steps of the open Super Check. */
export async function answerQuestions(
  page: Page,
  paint: AnswerLabel,
  tires: AnswerLabel,
) {
  await pressControl(page, paint);
  await expectText(page, 'Are the tires rubber on a two-piece wheel?');
  await pressControl(page, tires);
}
