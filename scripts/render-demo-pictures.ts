/** Renders the demo data's illustrations. Arguments name the scenes to render; the default is all. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium.mts';
import { counterScenes } from './demo-pictures/counterScenes';
import { buildDocument } from './demo-pictures/document';
import { poolScenes } from './demo-pictures/poolScenes';
import { resetRandom } from './demo-pictures/random';
import { roomScenes } from './demo-pictures/roomScenes';
import { shelfScenes } from './demo-pictures/shelfScenes';
import { storefrontScenes } from './demo-pictures/storefrontScenes';
import { tableScenes } from './demo-pictures/tableScenes';

const OUTPUT_DIRECTORY = 'server/dev/demo/pictures';
const VIEWPORT = { width: 960, height: 720 };
const JPEG_QUALITY = 66;

const scenes = {
  ...tableScenes,
  ...counterScenes,
  ...shelfScenes,
  ...storefrontScenes,
  ...roomScenes,
  ...poolScenes,
};

async function renderScenes(selectedNames: string[]): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: VIEWPORT });
  for (const [name, drawScene] of Object.entries(scenes)) {
    if (selectedNames.length === 0 || selectedNames.includes(name)) {
      resetRandom();
      await page.setContent(buildDocument(drawScene()));
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`);
      await page.screenshot({ path: outputPath, quality: JPEG_QUALITY });
    }
  }
  await browser.close();
}

void renderScenes(process.argv.slice(2));
