/**
 * Renders the catalog as PNG contact sheets, at default and at double width, to judge the symbols by eye.
 * Usage: npm run sheets -- [key ...]. With keys of pieces or categories, it renders only those. It writes to sheets/.
 */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { CATALOG, defaultShape } from '@/core/furniture/catalog/entries';
import { pathData } from '@/core/furniture/symbols/path';
import { symbolOf } from '@/core/furniture/symbols';
import { boxHeight, boxOf, boxWidth } from '@/core/geometry/box';
import type { CatalogEntry } from '@/types/catalog';
import { launchOptions } from './chromium';

const COLUMNS = 8;
const PER_SHEET = 48;
const CELL = { width: 200, height: 190, caption: 40, margin: 12 };

function cell(entry: CatalogEntry, widening: number): string {
  const width = entry.defaultWidth * widening;
  const depth = entry.round ? width : entry.defaultDepth;
  const symbol = symbolOf({ ...defaultShape(entry), width, depth });
  const box = boxOf(symbol.solids.flat());
  const layer = (steps: typeof symbol.body, style: string): string => `<path d="${pathData(steps)}" ${style}/>`;
  const seats = symbol.seats > 1 ? `, ${symbol.seats} seats` : '';
  return `<figure><svg viewBox="${box.minX} ${box.minY} ${boxWidth(box)} ${boxHeight(box)}">
    ${[symbol.beneath, symbol.body, symbol.raised].map((steps) => layer(steps, 'fill="#fff"')).join('')}
    ${layer(symbol.lines, 'fill="none"')}${layer(symbol.dashed, 'fill="none" stroke-dasharray="4 3"')}
    ${layer(symbol.inked, 'fill="#334155" style="stroke:none"')}
    </svg><b>${entry.name}</b>${entry.round ? `⌀${width}` : `${width} × ${depth}`}${seats}</figure>`;
}

function sheet(entries: readonly CatalogEntry[], widening: number): string {
  return `<style>
    body { margin: 0; display: grid; grid-template-columns: repeat(${COLUMNS}, ${CELL.width}px); background: #f2f2f7; }
    figure { margin: 0; height: ${CELL.height}px; font: 12px sans-serif; color: #475569; text-align: center; }
    b { display: block; color: #0f172a; }
    svg { display: block; overflow: visible; margin: ${CELL.margin}px auto 4px;
      width: ${CELL.width - 2 * CELL.margin}px; height: ${CELL.height - CELL.caption - CELL.margin}px; }
    path { stroke: #334155; stroke-linejoin: round; vector-effect: non-scaling-stroke; }
  </style>${entries.map((entry) => cell(entry, widening)).join('')}`;
}

async function renderSheets(folder: string, keys: readonly string[]): Promise<void> {
  const entries = CATALOG.filter(({ key, category }) => !keys.length || keys.includes(key) || keys.includes(category));
  if (!entries.length) throw new Error(`No piece or category has the key ${keys.join(' or ')}.`);
  mkdirSync(folder, { recursive: true });
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: COLUMNS * CELL.width, height: CELL.height } });
  for (const [name, widening] of [
    ['default', 1],
    ['double', 2],
  ] as const) {
    for (let first = 0; first < entries.length; first += PER_SHEET) {
      await page.setContent(sheet(entries.slice(first, first + PER_SHEET), widening));
      await page.screenshot({ path: join(folder, `${name}-${first / PER_SHEET + 1}.png`), fullPage: true });
    }
  }
  await browser.close();
}

void renderSheets('sheets', process.argv.slice(2));
