import path from 'node:path';

import { launchBrowser } from './preview/launchBrowser';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const BRAND_COLOR = '#0A5FD6';

// The Commons floor plan on a 100-unit square: the Chair, then two benches on each side.
const FLOOR_PLAN_SVG = `
  <g fill="#FFFFFF">
    <circle cx="50" cy="24.5" r="5.5" />
    <rect x="33" y="34" width="9.5" height="46" rx="4.75" />
    <rect x="57.5" y="34" width="9.5" height="46" rx="4.75" />
    <g opacity="0.62">
      <rect x="19" y="34" width="9.5" height="46" rx="4.75" />
      <rect x="71.5" y="34" width="9.5" height="46" rx="4.75" />
    </g>
  </g>`;

const BACKGROUND_SVGS = {
  none: '',
  square: `<rect width="100" height="100" fill="${BRAND_COLOR}" />`,
  rounded: `<rect width="100" height="100" rx="22.5" fill="${BRAND_COLOR}" />`,
};

interface IconDefinition {
  fileName: string;
  pixelSize: number;
  background: keyof typeof BACKGROUND_SVGS;
  /** The share of the image's width that the 100-unit square covers. */
  scale: number;
}

// Android masks an adaptive icon to a circle of 66/108 of its width.
const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', pixelSize: 1024, background: 'square', scale: 1 },
  { fileName: 'adaptive-icon.png', pixelSize: 432, background: 'none', scale: 0.62 },
  { fileName: 'monochrome-icon.png', pixelSize: 432, background: 'none', scale: 0.56 },
  { fileName: 'splash-icon.png', pixelSize: 512, background: 'rounded', scale: 1 },
  { fileName: 'logo.png', pixelSize: 192, background: 'rounded', scale: 1 },
];

function createIconHtml({ background, scale }: IconDefinition): string {
  const viewBoxSize = 100 / scale;
  const viewBoxOrigin = (100 - viewBoxSize) / 2;
  return `
    <body style="margin: 0">
      <svg style="display: block" viewBox="${viewBoxOrigin} ${viewBoxOrigin} ${viewBoxSize} ${viewBoxSize}">
        ${BACKGROUND_SVGS[background]}${FLOOR_PLAN_SVG}
      </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.pixelSize, height: icon.pixelSize });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, icon.fileName),
        // The App Store rejects an icon that has an alpha channel.
        omitBackground: icon.background !== 'square',
      });
      console.log(`Wrote assets/${icon.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
