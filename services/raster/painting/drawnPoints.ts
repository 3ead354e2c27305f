/** Where a picture is drawn on, so that Export can tell how much of that has been traced. */
import type { Point } from '@/types/geometry';

const GRID = 128;
const POINTS = 48;
/** Tones this near the ground's are paper grain or shadow. */
const GRAIN = 6;
/** A sheet's border, and the table round a photographed one, lie within this many cells of the edge. */
const RIM = 6;
const MID_TONE = 128;

const isOnRim = (cell: number): boolean =>
  [cell % GRID, Math.floor(cell / GRID)].some((at) => at < RIM || at >= GRID - RIM);

/** Pixels of the canvas, spread as its ink is. Empty for a blank one. */
export function drawnPoints(canvas: HTMLCanvasElement): Point[] {
  const small = Object.assign(document.createElement('canvas'), { width: GRID, height: GRID });
  const pen = small.getContext('2d', { willReadFrequently: true });
  if (!pen) return [];
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(canvas, 0, 0, GRID, GRID);
  const greens = pen.getImageData(0, 0, GRID, GRID).data.filter((_, i) => i % 4 === 1);
  const ground = greens.slice().sort()[greens.length / 2];
  const depthOf = (tone: number): number => (ground < MID_TONE ? tone - ground : ground - tone) - GRAIN;
  let sum = 0;
  // The root keeps a few solid patches from outweighing all the fine lines.
  const running = Array.from(
    greens,
    (tone, cell) => (sum += isOnRim(cell) ? 0 : Math.sqrt(Math.max(0, depthOf(tone)))),
  );
  return Array.from({ length: sum ? POINTS : 0 }, (_, i) => {
    // Even steps would fall in one column of a regular drawing.
    const cell = running.findIndex((total) => total > ((i + ((i * 0.618) % 1)) * sum) / POINTS);
    const [u, v] = [(cell % GRID) + 0.5, Math.floor(cell / GRID) + 0.5];
    return { x: Math.round((u * canvas.width) / GRID), y: Math.round((v * canvas.height) / GRID) };
  });
}
