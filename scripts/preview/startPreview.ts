import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import { exportBundle } from '../exportBundle';
import { launchBrowser } from './launchBrowser';

// Every request is answered in this process, so nothing listens on this origin.
const PREVIEW_ORIGIN = 'http://localhost:8081';

/** Answers the requests that the app makes in its live mode. */
export type AnswerRequest = (url: string) => Promise<Pick<Response, 'status' | 'text'>>;

export interface Preview {
  browser: Browser;
  /** Opens `appPath` with empty storage. No request leaves the machine. */
  openPage(appPath: string, answerRequest?: AnswerRequest): Promise<Page>;
  stop(): Promise<void>;
}

/** Builds the development entry for the browser, as an optimised bundle. */
export async function startPreview(deviceScaleFactor: number): Promise<Preview> {
  const bundleDirectory = exportBundle('dev', ['--platform', 'web']);
  const browser = await launchBrowser();

  async function openPage(appPath: string, answerRequest?: AnswerRequest): Promise<Page> {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor,
    });
    page.setDefaultTimeout(20_000);
    page.on('pageerror', (error) => {
      console.error(`Uncaught error in the app: ${error.stack}`);
      process.exitCode = 1;
    });
    await page.route('**/*', async (route) => {
      const url = new URL(route.request().url());
      if (url.origin === PREVIEW_ORIGIN) {
        const filePath = path.join(bundleDirectory, decodeURIComponent(url.pathname));
        const isFile = path.extname(filePath) !== '' && existsSync(filePath);
        return route.fulfill({
          path: isFile ? filePath : path.join(bundleDirectory, 'index.html'),
        });
      }
      if (!answerRequest) return route.abort();
      const response = await answerRequest(url.href);
      const headers = { 'Access-Control-Allow-Origin': '*' };
      return route.fulfill({ status: response.status, body: await response.text(), headers });
    });
    await page.goto(PREVIEW_ORIGIN + appPath);
    return page;
  }

  return {
    browser,
    openPage,
    async stop() {
      await browser.close();
      rmSync(bundleDirectory, { recursive: true });
    },
  };
}
