/** Large, untidy floors, the same for the same seed. */
import fc from 'fast-check';

import { segment, wallLoop } from './planDocuments';

const CELL_MM = 3000;

/** A turned grid with pushed corners, arcs, missing walls, free-standing cores and one wall across the whole. */
export function estateWalls(seed: number, columns: number, rows: number) {
  const rolls = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 12 * (columns + 1) * (rows + 1) });
  const roll = () => rolls.pop() / 1000;
  const angle = seed % 3 ? roll() : 0;
  const push = seed % 2 ? 600 : 0;
  const place = (x, y): [number, number] => [
    Math.round(x * Math.cos(angle) - y * Math.sin(angle)),
    Math.round(x * Math.sin(angle) + y * Math.cos(angle)),
  ];
  const corners = Array.from({ length: columns + 1 }, (_, i) =>
    Array.from({ length: rows + 1 }, (_, j) => place(i * CELL_MM + roll() * push, j * CELL_MM + roll() * push)),
  );

  const walls = [segment(...corners[0][1], ...corners[columns][rows - 2])];
  corners.forEach((column, i) =>
    column.forEach((corner, j) => {
      for (const next of [corners[i + 1]?.[j], column[j + 1]]) {
        if (!next || roll() < 0.15) continue;
        walls.push(segment(...corner, ...next, [100, 115, 240][Math.floor(3 * roll())], roll() < 0.2 ? 300 : 0));
      }
      if (roll() > 0.15) return;
      const square = [
        [1100, 1100],
        [2100, 1100],
        [2100, 2100],
        [1100, 2100],
      ];
      walls.push(...wallLoop(square.map(([x, y]) => place(i * CELL_MM + x, j * CELL_MM + y))));
    }),
  );
  return walls;
}
