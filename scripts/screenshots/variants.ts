import type { Page } from 'playwright-core';

export interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  hasLargeText?: boolean;
}

// Large text is last, because it cannot be undone.
export const VARIANTS: Variant[] = [
  { name: 'light-390', width: 390, height: 844, colorScheme: 'light' },
  { name: 'dark-390', width: 390, height: 844, colorScheme: 'dark' },
  { name: 'dark-320', width: 320, height: 640, colorScheme: 'dark' },
  { name: 'light-320', width: 320, height: 640, colorScheme: 'light' },
  { name: 'light-tablet', width: 820, height: 1180, colorScheme: 'light' },
  {
    name: 'light-390-large-text',
    width: 390,
    height: 844,
    colorScheme: 'light',
    hasLargeText: true,
  },
];

/** A browser has no system text size, so this doubles each text as a phone would, caps included. */
async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input'),
    ].map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, fontFamily };
    });
    for (const { element, fontSize, lineHeight, fontFamily } of texts) {
      const isFixed =
        fontFamily.includes('ionicons') || element.parentElement?.ariaHidden === 'true';
      const isCapped = element.closest('[role="tablist"]') || element.textContent === 'Backbench';
      const scale = isCapped ? 1.35 : 2;
      // The navigation bar is native on a phone, and keeps its size.
      const isNavigationTitle = element.style.fontWeight === '600' && element.tagName === 'H1';
      if (isFixed || isNavigationTitle) continue;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
}

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.waitForTimeout(150);
  if (!variant.hasLargeText) return;
  await doubleTextSize(page);
  await page.waitForTimeout(150);
}
