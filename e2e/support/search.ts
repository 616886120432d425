import type { Page } from '@playwright/test';

export function enterSearchText(page: Page, text: string) {
  return page.getByRole('textbox', { name: 'Search the catalog' }).fill(text);
}

export function getResultList(page: Page) {
  return page.getByTestId('search-results');
}

export function getResultRows(page: Page) {
  return getResultList(page).getByRole('button');
}
