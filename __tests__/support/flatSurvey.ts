/** A real flat's tape notes, and the gestures that enter them. The same gestures run without a screen and by touch. */

type Mm = [number, number];

/** Someone with the app in their hand. Places are in plan millimetres. */
export interface Hand {
  rooms(): Promise<{ name: string; polygon: { x: number; y: number }[] }[]>;
  /** Pans or zooms, if these places are not all on the canvas. */
  see(places: Mm[]): Promise<void>;
  swipe(path: Mm[]): Promise<void>;
  tap(at: Mm): Promise<void>;
  press(label: string): Promise<void>;
  /** Into the field that is asking, or the one that is named. */
  type(figure: string, field?: string): Promise<void>;
}

const box = (left, top, right, bottom): Mm[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

/** `outline` is the picture in the measurer's head, and only `tape` is typed. `wall` is a place on the feature's wall. */
export const NOTES = {
  Hall: { outline: box(0, 0, 1200, 5630), tape: ['1.20', '5.63'], area: 6.756 },
  Bathroom: {
    outline: box(-2500, 0, -100, 2150),
    tape: ['2.40', '2.15'],
    features: [{ kind: 'Projection', wall: [-2550, 550], tape: ['0', '0.25', '0.30'] }],
    area: 5.085,
  },
  Bedroom: {
    outline: box(-3720, 2220, -100, 5630),
    tape: ['3.62', '3.41'],
    features: [{ kind: 'Recess', wall: [-2900, 5680], tape: ['0.40', '1.50', '0.60'] }],
    area: 13.244,
  },
  Kitchen: { outline: box(1300, 0, 4350, 2480), tape: ['3.05', '2.48'], area: 7.564 },
  Study: { outline: box(1300, 2580, 4350, 5630), tape: ['3.05', '3.16', '3.19', '3.05', '4.49'], area: 9.677 },
  'Living room': {
    outline: [
      [-2500, -4300],
      [1600, -4300],
      [1600, -2880],
      [4380, -2880],
      [4380, -100],
      [-2500, -100],
    ],
    tape: ['4.10', '1.42', '2.78', '2.78'],
    features: [
      { kind: 'Projection', wall: [-2550, -1200], tape: ['1.40', '1.40', '0.35'] },
      { kind: 'Bay', wall: [600, -4350], tape: ['0.82', '2.46', '1.40', '0.65'] },
    ],
    area: 25.713,
  },
  Balcony: { outline: box(1700, -4300, 4380, -2980), tape: ['2.68', '1.32'], area: 3.538 },
};

export const TOUCHES = {
  Hall: ['Bathroom', 'Bedroom', 'Kitchen', 'Study', 'Living room'],
  Bathroom: ['Hall', 'Bedroom', 'Living room'],
  Bedroom: ['Hall', 'Bathroom'],
  Kitchen: ['Hall', 'Study', 'Living room'],
  Study: ['Hall', 'Kitchen'],
  'Living room': ['Hall', 'Bathroom', 'Kitchen'],
  Balcony: ['Living room'],
};

/** Each is a kind, a width that is typed unless it is the usual one, and places on the walls of rooms. */
const OPENINGS = [
  { kind: 'Door', width: '0.90', isUsual: true, places: [['Hall', 600, 5680]] },
  {
    kind: 'Door',
    width: '0.76',
    places: [
      ['Hall', -130, 1500],
      ['Hall', 1330, 1700],
      ['Hall', -130, 3000],
      ['Hall', 1330, 3400],
      ['Hall', 600, -50],
    ],
  },
  { kind: 'Door', width: '0.80', places: [['Living room', 3000, -2930]] },
  {
    kind: 'Window',
    width: '1.20',
    isUsual: true,
    places: [
      ['Bedroom', -3770, 3900],
      ['Kitchen', 4400, 1200],
      ['Study', 4470, 4100],
      ['Living room', -450, -5000],
    ],
  },
  { kind: 'Window', width: '0.60', places: [['Bathroom', -2550, 1300]] },
];

/** A corner that no bay or recess moves. */
function cornerOf(name: string, outline: Mm[]): Mm {
  const ys = outline.map(([, y]) => y);
  return [Math.min(...outline.map(([x]) => x)), name === 'Living room' ? Math.max(...ys) : Math.min(...ys)];
}

/** From the picture in the measurer's head to the plan, going by one room that is drawn. */
export async function placesBy(hand: Hand, name: string): Promise<(at: number[]) => Mm> {
  const { polygon } = (await hand.rooms()).find((room) => room.name === name);
  const [drawn, pictured] = [polygon.map(({ x, y }): Mm => [x, y]), NOTES[name].outline].map((outline) =>
    cornerOf(name, outline),
  );
  return ([x, y]) => [x + drawn[0] - pictured[0], y + drawn[1] - pictured[1]];
}

/** A side is aimed at a neighbour's wall if one is in line, and otherwise guessed, up to 7% of the room out. */
function sketchOf(name: string, neighbours: string[], guess: () => number): Mm[] {
  const { outline } = NOTES[name];
  const aims = [0, 1].map((axis) => {
    const values = [...new Set<number>(outline.map((corner) => corner[axis]))];
    const size = Math.max(...values) - Math.min(...values);
    const isInLine = (value) =>
      neighbours.some((other) => NOTES[other].outline.some((corner) => Math.abs(corner[axis] - value) <= 150));
    return new Map(values.map((value) => [value, isInLine(value) ? value : value + (size * (guess() - 0.5)) / 7]));
  });
  return outline.map(([x, y]) => [aims[0].get(x), aims[1].get(y)]);
}

/** Sketches a room against those that are there, or `apart` from its place, then types and names it. */
export async function drawRoom(hand: Hand, name: string, guess: () => number, apart: Mm = [0, 0]) {
  const drawn = (await hand.rooms()).map((room) => room.name);
  const neighbours = TOUCHES[name].filter((other) => drawn.includes(other));
  const onPlan = neighbours.length ? await placesBy(hand, neighbours[0]) : centred(name);
  const sketch = sketchOf(name, neighbours, guess).map(([x, y]) => onPlan([x + apart[0], y + apart[1]]));
  if (name === 'Balcony') for (const label of ['Close', 'Build walls']) await hand.press(label);
  await hand.see(sketch);
  await hand.swipe(sketch.length > 4 ? [...sketch, sketch[0]] : [sketch[0], sketch[2]]);
  if (name === 'Study') await hand.press('Out of square');
  for (const figure of NOTES[name].tape) await hand.type(figure);
  await hand.press(name);
}

/** Measures a room well clear of the others, then picks it up and brings it to them. */
export async function drawApart(hand: Hand, name: string, guess: () => number) {
  await drawRoom(hand, name, guess, [1500, 1200]);
  const { outline } = NOTES[name];
  const middle = [0, 1].map((axis) => (outline[0][axis] + outline[2][axis]) / 2);
  const path = [(await placesBy(hand, name))(middle), (await placesBy(hand, TOUCHES[name][0]))(middle)];
  await hand.press('Select');
  await hand.see(path);
  await hand.tap(path[0]);
  await hand.see(path);
  await hand.swipe(path);
  await hand.press('Room');
}

function centred(name: string) {
  const { outline } = NOTES[name];
  const [first, last] = [outline[0], outline.at(-2)];
  return ([x, y]): Mm => [x - (first[0] + last[0]) / 2, y - (first[1] + last[1]) / 2];
}

/** With Select active. */
export async function addFeatures(hand: Hand, name: string) {
  for (const { kind, wall, tape } of NOTES[name].features ?? []) {
    const at = (await placesBy(hand, name))(wall);
    await hand.see([at]);
    await hand.tap(at);
    await hand.press(kind);
    for (const figure of tape) await hand.type(figure);
  }
}

export async function addOpenings(hand: Hand) {
  const onPlan = {};
  for (const { name } of await hand.rooms()) onPlan[name] = await placesBy(hand, name);
  await hand.press('Opening');
  for (const [index, { kind, width, isUsual, places }] of OPENINGS.entries()) {
    if (kind !== (OPENINGS[index - 1]?.kind ?? 'Door')) await hand.press(kind);
    for (const [place, [name, ...pictured]] of places.entries()) {
      const at = onPlan[name](pictured);
      await hand.see([at]);
      await hand.tap(at);
      if (!place && !isUsual) await hand.type(width, 'width');
    }
  }
}
