import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { treeColors } from '../../src/theme/treeColors';
import { CATEGORIES } from '../../src/types/category';
import { ICON_TARGETS } from '../../tools/icons/targets';
import {
  ANDROID_RESOURCES,
  findAttributes,
  IOS_ASSET_CATALOG,
  readXml,
  resolvePath,
} from './support/projectFiles';

function readPng(relativePath: string) {
  return PNG.sync.read(readFileSync(resolvePath(relativePath)));
}

/** Lists the pixels over half opacity in an Android image, with their distance from its centre. */
function listVisiblePixels(resourcePath: string) {
  const { width, height, data } = readPng(`${ANDROID_RESOURCES}/${resourcePath}`);
  return Array.from({ length: width * height }, (_, index) => ({
    color: data.toString('hex', index * 4, index * 4 + 3),
    alpha: data[index * 4 + 3],
    radius: Math.hypot((index % width) - width / 2, Math.floor(index / width) - height / 2),
  })).filter(pixel => pixel.alpha > 127);
}

describe('the app icon', () => {
  it.each(CATEGORIES)('has a leaf in the %s colours', category => {
    const leaf = readXml('assets/icon/icon.svg').getElementById(category);
    const { dark, light } = treeColors.leaves[category];

    expect(findAttributes(leaf, 'use').map(({ fill }) => fill)).toEqual([dark, light]);
  });

  it('is rendered at every target size', () => {
    const mismatchedTargets = ICON_TARGETS.filter(({ outputPath, pixelSize }) => {
      const { width, height } = readPng(outputPath);
      return width !== pixelSize || height !== pixelSize;
    });

    expect(mismatchedTargets).toEqual([]);
  });

  it('has no alpha channel on iOS', () => {
    expect(readPng(`${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`).alpha).toBe(false);
  });

  it.each([
    ['mipmap-mdpi/ic_launcher_foreground.png', 66],
    ['mipmap-mdpi/ic_launcher_monochrome.png', 66],
    ['drawable-mdpi/launch_logo.png', 192],
  ])('in %s fits the %i dp circle that Android never clips', (resourcePath, diameter) => {
    const pixels = listVisiblePixels(resourcePath);

    expect(pixels.length).toBeGreaterThan(0);
    expect(pixels.filter(pixel => pixel.radius > diameter / 2)).toEqual([]);
  });
});

describe('the notification icon', () => {
  it('is white on a transparent background', () => {
    const pixels = listVisiblePixels('drawable-mdpi/ic_notification.png');

    expect(new Set(pixels.map(pixel => pixel.color))).toEqual(new Set(['ffffff']));
    expect(pixels.length).toBeLessThan(24 * 24);
  });

  it('is exempt from resource shrinking', () => {
    const keepRules = readXml(`${ANDROID_RESOURCES}/raw/app_fourleaf_keep.xml`);

    expect(findAttributes(keepRules, 'resources')).toMatchObject([
      { 'tools:keep': '@drawable/ic_notification' },
    ]);
  });
});
