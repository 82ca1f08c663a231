import { chromium, type Page } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { getChromiumLaunchOptions } from '../chromium';
import { PROJECT_ROOT } from '../projectRoot';
import { ICON_TARGETS, type IconTarget } from './targets';

const RGB_COLOR_TYPE = 2;

async function renderIcon(page: Page, svg: string, target: IconTarget): Promise<Buffer> {
  await page.setViewportSize({ width: target.pixelSize, height: target.pixelSize });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${target.css}</style>${svg}`,
  );
  await page.locator('svg').evaluate((element, size) => {
    element.setAttribute('viewBox', `${-size / 2} ${-size / 2} ${size} ${size}`);
  }, target.viewBoxSize);
  const screenshot = await page.screenshot({ omitBackground: true });

  // App Store Connect rejects an icon with an alpha channel, even a fully opaque one.
  return target.hasAlpha
    ? screenshot
    : PNG.sync.write(PNG.sync.read(screenshot), { colorType: RGB_COLOR_TYPE });
}

async function buildIcons() {
  const svg = readFileSync(path.join(PROJECT_ROOT, 'assets/icon/icon.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const target of ICON_TARGETS) {
      const outputPath = path.join(PROJECT_ROOT, target.outputPath);
      mkdirSync(path.dirname(outputPath), { recursive: true });
      writeFileSync(outputPath, await renderIcon(page, svg, target));
    }
  } finally {
    await browser.close();
  }
}

buildIcons();
