// Usage: npm run screenshots -- [--only <pattern>] [--variant <pattern>] [<directory that holds recordings/>]
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';

import { REPOSITORY_ROOT } from '../exportBundle';
import { type Preview, startPreview } from '../preview/startPreview';
import { createRecordedScenes } from './recordedScenes';
import { SCENES } from './sampleScenes';
import type { Scene } from './steps';
import { applyVariant, type Variant, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const CONCURRENT_PAGE_COUNT = 3;

/** Holds a slow response or a toast in its present state while the variants are captured. */
async function cancelPendingTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (let id = window.setTimeout(() => undefined); id > 0; id--) window.clearTimeout(id);
  });
}

async function captureScene(
  preview: Preview,
  name: string,
  scene: Scene,
  variants: Variant[],
): Promise<void> {
  const page = await preview.openPage(
    scene.memberId ? `/mp/${scene.memberId}` : '/',
    scene.answerRequest,
  );
  await page.addStyleTag({ content: '[data-testid="control-bar"] { display: none }' });
  for (const step of scene.steps) await step(page);
  await page.waitForTimeout(500);
  await cancelPendingTimers(page);

  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
  }
  await page.close();
}

async function captureScenes(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { only: { type: 'string', default: '' }, variant: { type: 'string', default: '' } },
    allowPositionals: true,
  });
  const scenes = { ...SCENES, ...(positionals[0] && createRecordedScenes(positionals[0])) };
  const queue = Object.entries(scenes).filter(([name]) => new RegExp(values.only).test(name));
  const variants = VARIANTS.filter(({ name }) => new RegExp(values.variant).test(name));
  const sceneCount = queue.length;
  const preview = await startPreview(2);

  async function drainQueue(): Promise<void> {
    for (let entry = queue.shift(); entry; entry = queue.shift()) {
      const [name, scene] = entry;
      await captureScene(preview, name, scene, variants).catch((error: unknown) => {
        console.error(`Scene ${name} failed: ${String(error)}`);
        process.exitCode = 1;
      });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, drainQueue));
  await preview.stop();
  console.log(`${sceneCount} scenes in ${variants.length} variants: ${OUTPUT_DIRECTORY}`);
}

void captureScenes();
