import type { Page } from 'playwright-core';

import {
  pressControl,
  scrollBy,
  scrollUntilMounted,
  setControls,
  submitText,
} from '../preview/actions';
import type { AnswerRequest } from '../preview/startPreview';

export type Step = (page: Page) => Promise<unknown>;

export interface Scene {
  /** Home, unless a member is named. */
  memberId?: number | string;
  steps: Step[];
  answerRequest?: AnswerRequest;
}

export const pressControls =
  (...names: (string | RegExp)[]): Step =>
  (page) =>
    pressControl(page, ...names);
export const setControlSheet =
  (...names: string[]): Step =>
  (page) =>
    setControls(page, ...names);
export const scrollDown =
  (distance: number): Step =>
  (page) =>
    scrollBy(page, distance);
export const submitField =
  (fieldName: string, text: string): Step =>
  (page) =>
    submitText(page, fieldName, text);
export const scrollToText =
  (text: string | RegExp): Step =>
  async (page) => {
    const locator = page.getByText(text).filter({ visible: true }).first();
    await scrollUntilMounted(page, locator);
    await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  };
