/** The plan's inks: on paper, at night and as a blueprint. */
import { DEFAULT_HUE } from '@/config/plan.config';

import type { Paint } from './displayList';

/** Saturation and lightness, 0 to 1. */
type Tone = readonly [number, number];

function coloured(hue: number, [saturation, lightness]: Tone): string {
  const spread = saturation * Math.min(lightness, 1 - lightness);
  const channel = (phase: number): string => {
    const sector = (phase + hue / 30) % 12;
    const value = lightness - spread * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round(255 * value)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(0)}${channel(8)}${channel(4)}`;
}

/** The Painter batches by the identity of a paint, so each hue's are made once. */
function byHue<Value>(make: (hue: number) => Value): (hue: number) => Value {
  const made: Value[] = [];
  return (hue) => (made[hue] ??= make(hue));
}

export interface PieceInks {
  filled: Paint;
  lines: Paint;
  dashed: Paint;
  inked: Paint;
}

interface Colours {
  paper: string;
  text: string;
  faintText: string;
  grid: readonly [fine: string, strong: string];
  accent: string;
  danger: string;
  warning: string;
  /** Text on an accent, danger or warning ground. */
  onMark: string;
  /** Objects of the default hue are neutral; any other hue shows plainly. */
  wall: readonly [neutral: Tone, hued: Tone];
  pieceLine: readonly [neutral: Tone, hued: Tone];
  pieceFill: readonly [neutral: Tone, hued: Tone];
  note: Tone;
  roomOpacity: number;
}

function makePalette(colours: Colours, hsl = coloured) {
  const { paper, text, faintText, danger } = colours;
  const pick = (hue: number, [neutral, hued]: readonly [Tone, Tone]): string =>
    hsl(hue, hue === DEFAULT_HUE ? neutral : hued);
  const pieceInks = (stroke: string, fill: string, weight = 1): PieceInks => ({
    filled: { fill, stroke, widthPx: weight },
    lines: { stroke, widthPx: 0.75 * weight },
    dashed: { stroke, widthPx: 0.75 * weight, dashPx: [4, 3] },
    inked: { fill: stroke },
  });
  return {
    ...colours,
    wallInk: byHue((hue): Paint => ({ fill: pick(hue, colours.wall) })),
    roomInk: byHue((hue): Paint => ({ fill: hsl(hue, [0.75, 0.55]), fillOpacity: colours.roomOpacity })),
    zoneEdgeInk: byHue((hue): Paint => ({ stroke: hsl(hue, [0.5, 0.55]), widthPx: 1.25, dashPx: [6, 4] })),
    pieceInks: byHue((hue) => pieceInks(pick(hue, colours.pieceLine), pick(hue, colours.pieceFill))),
    markInks: byHue((hue) => pieceInks(pick(hue, colours.wall), pick(hue, colours.pieceFill), 1.5)),
    clashInks: pieceInks(danger, hsl(0, colours.pieceFill[1])),
    invalidInk: { stroke: danger, widthPx: 1.5, dashPx: [6, 4] } satisfies Paint,
    openingInks: pieceInks(text, paper),
    dimensionInk: { stroke: faintText, widthPx: 0.6 } satisfies Paint,
    noFloorInk: { stroke: faintText, widthPx: 0.5, dashPx: [5, 4] } satisfies Paint,
    voidInk: { fill: faintText, fillOpacity: 0.3 } satisfies Paint,
    belowInk: { fill: faintText, fillOpacity: 0.2 } satisfies Paint,
    measureInk: { stroke: colours.accent, widthPx: 1.1 } satisfies Paint,
    noteInks: byHue((hue) => {
      const stroke = hsl(hue, colours.note);
      return {
        pen: { stroke, widthPx: 2 },
        card: { fill: paper, stroke, widthPx: 0.75 },
        leader: { fill: stroke, stroke, widthPx: 0.75 },
      } satisfies Record<string, Paint>;
    }),
    plateInk: { fill: paper, fillOpacity: 0.88 } satisfies Paint,
    gridInks: colours.grid.map((stroke): Paint => ({ stroke, widthPx: 1 })),
  };
}

export type PlanPalette = ReturnType<typeof makePalette>;

const ON_PAPER: Colours = {
  paper: '#ffffff',
  text: '#0f172a',
  faintText: '#52617a',
  grid: ['#f3f5f9', '#e4e9f1'],
  accent: '#2563eb',
  danger: '#dc2626',
  warning: '#b45309',
  onMark: '#ffffff',
  wall: [
    [0.3, 0.17],
    [0.55, 0.33],
  ],
  pieceLine: [
    [0.2, 0.32],
    [0.55, 0.32],
  ],
  pieceFill: [
    [0, 1],
    [0.75, 0.9],
  ],
  note: [0.75, 0.27],
  roomOpacity: 0.1,
};

export const PAPER = makePalette(ON_PAPER);

/** For a page without colour. Floors are left white, which spares the toner. */
export const GREYS = makePalette(
  {
    ...ON_PAPER,
    text: '#111111',
    faintText: '#555555',
    accent: '#333333',
    danger: '#111111',
    warning: '#111111',
    roomOpacity: 0,
  },
  (hue, [, lightness]) => coloured(hue, [0, lightness]),
);

export const NIGHT = makePalette({
  paper: '#141417',
  text: '#f4f4f8',
  faintText: '#a9adb8',
  grid: ['#1b1b1f', '#27272d'],
  accent: '#4da3ff',
  danger: '#ff6961',
  warning: '#ffb340',
  onMark: '#0b0b0d',
  wall: [
    [0.15, 0.86],
    [0.55, 0.7],
  ],
  pieceLine: [
    [0.12, 0.74],
    [0.6, 0.75],
  ],
  pieceFill: [
    [0.1, 0.14],
    [0.4, 0.2],
  ],
  note: [0.85, 0.75],
  roomOpacity: 0.13,
});

export const BLUEPRINT = makePalette({
  paper: '#123f7d',
  text: '#ffffff',
  faintText: '#c9ddfa',
  grid: ['#194786', '#285694'],
  accent: '#7fe0ff',
  danger: '#ffa8a0',
  warning: '#ffd36b',
  onMark: '#0a2548',
  wall: [
    [0.6, 0.97],
    [0.8, 0.82],
  ],
  pieceLine: [
    [0.7, 0.92],
    [0.85, 0.85],
  ],
  pieceFill: [
    [0.66, 0.33],
    [0.45, 0.32],
  ],
  note: [1, 0.85],
  roomOpacity: 0.12,
});
