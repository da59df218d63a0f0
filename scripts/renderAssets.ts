import { chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getChromiumLaunchOptions } from './chromium';

type Asset = {
  outputName: string;
  sourceName: string;
  width: number;
  height?: number;
  /** Size of the SVG as a fraction of the PNG. */
  scale?: number;
  css?: string;
};

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SCALE = 0.72;
// Android shows only the central 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_ICON_SCALE = ICON_SCALE * (72 / 108);

const ASSETS: Asset[] = [
  {
    outputName: 'icon.png',
    sourceName: 'mark.svg',
    width: 1024,
    scale: ICON_SCALE,
    css: 'body { background: #111113 }',
  },
  {
    outputName: 'adaptive-icon.png',
    sourceName: 'mark.svg',
    width: 1024,
    scale: ADAPTIVE_ICON_SCALE,
  },
  {
    outputName: 'monochrome-icon.png',
    sourceName: 'mark.svg',
    width: 1024,
    scale: ADAPTIVE_ICON_SCALE,
    css: 'path { fill: white }',
  },
  { outputName: 'splash-icon.png', sourceName: 'mark.svg', width: 1024 },
  { outputName: 'favicon.png', sourceName: 'mark.svg', width: 96 },
  { outputName: 'widget-small.png', sourceName: 'widget-small.svg', width: 480 },
  { outputName: 'widget-medium.png', sourceName: 'widget-medium.svg', width: 1020, height: 480 },
];

function createFontFace(weight: number, weightName: string): string {
  const variant = `${weight}${weightName}`;
  const fontPath = require.resolve(`@expo-google-fonts/poppins/${variant}/Poppins_${variant}.ttf`);
  const fontUrl = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: Poppins; font-weight: ${weight}; src: url(${fontUrl}) }`;
}

async function renderAsset(page: Page, asset: Asset): Promise<void> {
  const { outputName, sourceName, width, height = width, scale = 1, css = '' } = asset;
  await page.setViewportSize({ width, height });
  await page.setContent(`
    <style>
      ${createFontFace(500, 'Medium')}
      ${createFontFace(600, 'SemiBold')}
      body { margin: 0 }
      svg { display: block; scale: ${scale} }
      ${css}
    </style>
    ${readFileSync(path.join(ASSETS_DIRECTORY, 'source', sourceName), 'utf8')}`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, outputName), omitBackground: true });
  console.log(`Rendered assets/${outputName}`);
}

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const asset of ASSETS) await renderAsset(page, asset);
  } finally {
    await browser.close();
  }
}

void renderAssets();
