// Renders the app icons, the splash image and the store artwork from assets/source/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/chromium';
import { GRADIENTS, PALETTES } from '../src/constants/theme';

interface Artwork {
  path: string;
  width: number;
  height: number;
  html: string;
  /** Without the gradient, the image is transparent. */
  hasGradient: boolean;
}

/** Android may mask an adaptive icon to a circle of 66/108 of its width. The mark fits that. */
const ADAPTIVE_MARK_SIZE = 640;

const ICON_SIZE = { width: 1024, height: 1024 };
const GRADIENT = `linear-gradient(135deg, ${GRADIENTS.hero.join(', ')})`;
const MARK_SVG = readFileSync('assets/source/mark.svg', 'utf8');
const FONT_BASE64 = readFileSync(
  require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  'base64',
);

function buildMarkHtml(size: number): string {
  return `<div style="width: ${size}px; height: ${size}px">${MARK_SVG}</div>`;
}

const WORDMARK_HTML = `
  <div style="font-family: Inter; margin-right: 40px">
    <div style="font-size: 88px; letter-spacing: -2px; color: ${PALETTES.light.onHero}">Drawsheet</div>
    <div style="font-size: 30px; color: ${PALETTES.light.mint}">Tournaments, socials<br>and box leagues</div>
  </div>`;

const ARTWORKS: Artwork[] = [
  { path: 'assets/icon.png', ...ICON_SIZE, html: buildMarkHtml(960), hasGradient: true },
  {
    path: 'assets/adaptive-icon.png',
    ...ICON_SIZE,
    html: buildMarkHtml(ADAPTIVE_MARK_SIZE),
    hasGradient: false,
  },
  { path: 'assets/splash.png', ...ICON_SIZE, html: buildMarkHtml(1024), hasGradient: false },
  {
    path: 'appstore/play-icon.png',
    width: 512,
    height: 512,
    html: buildMarkHtml(480),
    hasGradient: true,
  },
  {
    path: 'appstore/play-feature-graphic.png',
    width: 1024,
    height: 500,
    html: buildMarkHtml(360) + WORDMARK_HTML,
    hasGradient: true,
  },
];

async function renderArtworks(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { path, width, height, html, hasGradient } of ARTWORKS) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`
      <style>
        @font-face { font-family: Inter; src: url(data:font/ttf;base64,${FONT_BASE64}) }
        body {
          display: flex; align-items: center; justify-content: center; height: 100vh; margin: 0;
          background: ${hasGradient ? GRADIENT : 'transparent'};
        }
      </style>
      <body>${html}</body>`);
    await page.screenshot({ path, omitBackground: !hasGradient });
    console.log(path);
  }
  await browser.close();
}

void renderArtworks();
