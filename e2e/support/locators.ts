import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export function clickTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Fills the last field with this name, which is the newest one of a repeated group. */
export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

/** Screens below the top one stay in the document, hidden, so text must be filtered by visibility. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
