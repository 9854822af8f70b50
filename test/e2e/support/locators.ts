import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getRing(page: Page) {
  return page.getByRole('img', { name: / mg sodium/ });
}

export function getEntryRows(page: Page) {
  return getButton(page, / mg, .*[AP]M$/);
}

export function getFoodRows(page: Page) {
  return getButton(page, /^(?!Add ).* mg$/);
}

export function getLogAgainChips(page: Page) {
  return getButton(page, /^Log again: /);
}

/** Ignores the foods listed for an empty field, whose rows the results are about to reuse. */
export function getSearchResult(page: Page, foodName: string) {
  return page
    .locator('body', { has: getHeading(page, 'Everyday foods') })
    .getByRole('button', { name: new RegExp(`^${foodName}, \\d`) });
}

export function getSheetCloseButton(page: Page) {
  return getButton(page, 'Close');
}
