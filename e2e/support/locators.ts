import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export function clickTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Screens below the top one stay in the document, hidden, so text must be filtered by visibility. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
