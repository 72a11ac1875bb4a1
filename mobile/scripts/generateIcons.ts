/** Writes the icons and splash images in assets/images/. It needs `chromium` on the PATH. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from '../src/theme/tokens';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

/** The side of the square SVG coordinate system, and the default side of an image in pixels. */
const CANVAS_SIZE = 1024;
const TILE_RADIUS = 104;
const TILE_EDGE_HEIGHT = 36;
const STROKE_WIDTH = 78;

/** ㅎ, ㅏ and ㄴ in the slots of the block 한. Together the tiles fill the canvas. */
const TILES = [
  {
    hue: 'brand',
    bounds: { x: 0, y: 0, width: 620, height: 620 },
    letterPath: 'M310 96V170M150 174H470M310 286a110 100 0 0 0 0 200a110 100 0 0 0 0-200',
  },
  {
    hue: 'vowel',
    bounds: { x: 656, y: 0, width: 368, height: 620 },
    letterPath: 'M790 104V480M790 292H906',
  },
  {
    hue: 'warning',
    bounds: { x: 0, y: 656, width: 1024, height: 368 },
    letterPath: 'M260 750V896H790',
  },
] as const;

type Bounds = Record<'x' | 'y' | 'width' | 'height', number>;

interface ImageSpec {
  fileName: string;
  svgContent: string;
  sizePx?: number;
}

function drawTile({ x, y, width, height }: Bounds, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${TILE_RADIUS}" fill="${color}"/>`;
}

function drawLetters(color: string): string {
  const pathData = TILES.map(({ letterPath }) => letterPath).join('');
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${STROKE_WIDTH}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawColorMark(): string {
  const tiles = TILES.map(
    ({ hue, bounds }) =>
      drawTile(bounds, LIGHT_COLORS[`${hue}-edge`]) +
      drawTile({ ...bounds, height: bounds.height - TILE_EDGE_HEIGHT }, LIGHT_COLORS[hue]),
  );
  return tiles.join('') + drawLetters(LIGHT_COLORS['on-fill']);
}

/** White tiles with transparent letters: Android tints the image by its alpha channel. */
function drawMonochromeMark(): string {
  const tiles = TILES.map(({ bounds }) => drawTile(bounds, 'white')).join('');
  return `<mask id="letters">${tiles}${drawLetters('black')}</mask>
    <g mask="url(#letters)">${tiles}</g>`;
}

function drawBackground(color: string): string {
  return `<rect width="100%" height="100%" fill="${color}"/>`;
}

function scaleAroundCenter(svgContent: string, scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${svgContent}</g>`;
}

function drawText(text: string, baseline: number, fontSize: number, color: string): string {
  return `<text x="50%" y="${baseline}" text-anchor="middle" font-family="${FONT_FAMILIES.heavy}"
    font-size="${fontSize}" fill="${color}">${text}</text>`;
}

function drawTitledMark(textColor: string): string {
  const mark = `<g transform="translate(0 -130)">${scaleAroundCenter(drawColorMark(), 0.6)}</g>`;
  return mark + drawText('Moasori', 900, 160, textColor);
}

/** Keeps the tiles' corners inside the safe zone of an adaptive icon, a circle of 66 in 108 dp. */
const ADAPTIVE_SCALE = 0.45;

const IMAGES: ImageSpec[] = [
  {
    fileName: 'icon.png',
    svgContent: drawBackground(LIGHT_COLORS.surface) + scaleAroundCenter(drawColorMark(), 0.76),
  },
  {
    fileName: 'icon-dark.png',
    svgContent: drawBackground(DARK_COLORS.background) + scaleAroundCenter(drawColorMark(), 0.76),
  },
  {
    fileName: 'adaptive-foreground.png',
    svgContent: scaleAroundCenter(drawColorMark(), ADAPTIVE_SCALE),
  },
  {
    fileName: 'adaptive-monochrome.png',
    svgContent: scaleAroundCenter(drawMonochromeMark(), ADAPTIVE_SCALE),
  },
  // At 24 dp the tiles would hide the letters.
  { fileName: 'notification-icon.png', svgContent: drawText('한', 870, 1000, 'white'), sizePx: 96 },
  // Android masks its splash image with a circle, which leaves no room for the title.
  { fileName: 'splash-android.png', svgContent: drawColorMark() },
  { fileName: 'splash-light.png', svgContent: drawTitledMark(LIGHT_COLORS.ink) },
  { fileName: 'splash-dark.png', svgContent: drawTitledMark(DARK_COLORS.ink) },
];

function createHtml(svgContent: string): string {
  const fontPath = path.join(ASSETS_DIRECTORY, `fonts/${FONT_FAMILIES.heavy}.otf`);
  return `<style>
      @font-face {
        font-family: ${FONT_FAMILIES.heavy};
        src: url(data:font/otf;base64,${readFileSync(fontPath, 'base64')});
      }
      body { margin: 0 }
    </style>
    <svg display="block" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${svgContent}</svg>`;
}

async function generateIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const { fileName, svgContent, sizePx = CANVAS_SIZE } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(createHtml(svgContent));
      // The screenshot waits for the font to load.
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, 'images', fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
