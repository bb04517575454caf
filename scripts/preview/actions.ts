import type { Locator, Page } from 'playwright-core';

const MAX_SCROLL_COUNT = 200;

/** A string must equal the control's whole name. */
export function findControl(page: Page, name: string | RegExp): Locator {
  return (['button', 'link', 'tab', 'radio', 'switch'] as const)
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .first();
}

export async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(120);
}

/** Lists are virtualised, so a row exists only once it is near the screen. */
export async function scrollUntilMounted(page: Page, locator: Locator): Promise<void> {
  await page.waitForTimeout(250);
  for (let count = 0; count < MAX_SCROLL_COUNT && !(await locator.isVisible()); count++) {
    await scrollBy(page, 500);
  }
}

export async function pressControl(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const control = findControl(page, name);
    await scrollUntilMounted(page, control);
    await control.click();
  }
}

export async function submitText(page: Page, fieldName: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: fieldName, exact: true });
  await field.fill(text);
  await field.press('Enter');
}

export async function goBack(page: Page): Promise<void> {
  await pressControl(page, /back$/i);
}

/** Navigation rewrites the address, which a relaunch reads as its link. This restores the page's first one. */
async function restoreProfileLink(page: Page): Promise<void> {
  await page.evaluate(() => {
    const firstUrl = performance.getEntriesByType('navigation')[0]?.name;
    if (location.pathname.startsWith('/Profile')) history.replaceState(history.state, '', firstUrl);
  });
}

/** Presses options of the development control sheet. */
export async function setControls(page: Page, ...names: string[]): Promise<void> {
  await page.getByTestId('control-bar').dispatchEvent('click');
  for (const name of [...names, 'Done']) {
    const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
    await button.waitFor();
    await restoreProfileLink(page);
    await button.click();
  }
}
