interface IconVariant {
  /** Side of the rendered square in SVG units. The icon's own square is 100. */
  viewBoxSize: number;
  /** Selects and recolours the layers of the SVG. */
  css: string;
  hasAlpha: boolean;
}

export interface IconTarget extends IconVariant {
  /** Relative to the project root. */
  outputPath: string;
  pixelSize: number;
}

const CLOVER_CSS = '#background { display: none }';
const SILHOUETTE_CSS = `${CLOVER_CSS} #clover * { fill: white }`;

/** A launcher shows the central 72 dp of a 108 dp layer, often through a round mask. */
const ADAPTIVE_VIEW_BOX_SIZE = 165;

const variants = {
  square: { viewBoxSize: 100, css: '', hasAlpha: false },
  round: { viewBoxSize: 100, css: 'svg { border-radius: 50% }', hasAlpha: true },
  background: {
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    css: '#clover { display: none }',
    hasAlpha: false,
  },
  foreground: { viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE, css: CLOVER_CSS, hasAlpha: true },
  monochrome: { viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE, css: SILHOUETTE_CSS, hasAlpha: true },
  notification: { viewBoxSize: 80, css: SILHOUETTE_CSS, hasAlpha: true },
  // Android 12+ clips the 288 dp splash icon to a 192 dp circle.
  launchLogo: { viewBoxSize: 170, css: CLOVER_CSS, hasAlpha: true },
} satisfies Record<string, IconVariant>;

const LAUNCH_LOGO_SIZE = 288;
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ASSET_CATALOG = 'ios/Fourleaf/Images.xcassets';

function createAndroidTargets(
  resourceType: 'mipmap' | 'drawable',
  resourceName: string,
  dpSize: number,
  variant: IconVariant,
): IconTarget[] {
  return Object.entries(ANDROID_DENSITY_SCALES).map(([density, scale]) => ({
    ...variant,
    outputPath: `android/app/src/main/res/${resourceType}-${density}/${resourceName}.png`,
    pixelSize: dpSize * scale,
  }));
}

export const ICON_TARGETS: IconTarget[] = [
  ...createAndroidTargets('mipmap', 'ic_launcher', 48, variants.round),
  ...createAndroidTargets('mipmap', 'ic_launcher_background', 108, variants.background),
  ...createAndroidTargets('mipmap', 'ic_launcher_foreground', 108, variants.foreground),
  ...createAndroidTargets('mipmap', 'ic_launcher_monochrome', 108, variants.monochrome),
  ...createAndroidTargets('drawable', 'ic_notification', 24, variants.notification),
  ...createAndroidTargets('drawable', 'launch_logo', LAUNCH_LOGO_SIZE, variants.launchLogo),
  {
    ...variants.square,
    outputPath: `${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    pixelSize: 1024,
  },
  ...[2, 3].map(scale => ({
    ...variants.launchLogo,
    outputPath: `${ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    pixelSize: LAUNCH_LOGO_SIZE * scale,
  })),
  { ...variants.round, outputPath: 'dev/favicon.png', pixelSize: 64 },
];
