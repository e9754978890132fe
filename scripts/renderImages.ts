// Renders the app icons and splash images in assets/images from the SVG files beside them.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';
import { getColors } from '../src/theme/colors';

interface ImageDefinition {
  filename: string;
  svgFilename: string;
  /** The width and height in pixels. */
  size: number;
  /** The SVG's width as a fraction of `size`. */
  scale: number;
  color: string;
  /** A CSS background. The image is transparent without one. */
  background?: string;
}

const IMAGE_DIRECTORY = 'assets/images';
const LIGHT_COLORS = getColors('light', false);
const DARK_COLORS = getColors('dark', false);

const GOLD_CENSER = { svgFilename: 'censer.svg', size: 1024, color: LIGHT_COLORS.secondary };
/** Android's launcher masks guarantee only a centered circle of 66/108 of the image. */
const ADAPTIVE_ICON = { ...GOLD_CENSER, scale: 0.56 };
const SPLASH_IMAGE = { ...GOLD_CENSER, scale: 0.74 };

function createDiscBackground(color: string): string {
  return `radial-gradient(closest-side, ${color} 99.6%, transparent)`;
}

const IMAGES: ImageDefinition[] = [
  { ...GOLD_CENSER, filename: 'icon.png', scale: 0.86, background: LIGHT_COLORS.primary },
  { ...ADAPTIVE_ICON, filename: 'icon-foreground.png' },
  { ...ADAPTIVE_ICON, filename: 'icon-monochrome.png', color: 'white' },
  {
    filename: 'notification-icon.png',
    svgFilename: 'censer-small.svg',
    size: 96,
    scale: 1,
    color: 'white',
  },
  {
    ...SPLASH_IMAGE,
    filename: 'splash-light.png',
    background: createDiscBackground(LIGHT_COLORS.primary),
  },
  {
    ...SPLASH_IMAGE,
    filename: 'splash-dark.png',
    background: createDiscBackground(DARK_COLORS.primary),
  },
];

function createHtml({ svgFilename, scale, color, background = 'none' }: ImageDefinition): string {
  return `
    <style>
      body { margin: 0; }
      div { display: grid; place-items: center; height: 100vh; background: ${background}; }
      svg { width: ${scale * 100}vw; color: ${color}; }
    </style>
    <div>${readFileSync(`${IMAGE_DIRECTORY}/${svgFilename}`, 'utf8')}</div>`;
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    const path = `${IMAGE_DIRECTORY}/${image.filename}`;
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(createHtml(image));
    await page.screenshot({ path, omitBackground: true });
    console.log(`Wrote ${path}`);
  }
  await browser.close();
}

void renderImages();
