/** plan.json: a plan as flat arrays. The plan file and the app's own storage both hold this text. */
import type { ZodType } from 'zod';

import { MAX_OBJECTS } from '@/config/limits.config';
import { FILE_LIMITS, SCHEMA_VERSION } from '@/config/storage.config';
import { memoByIdentity } from '@/core/geometry/memo';
import { OBJECT_LISTS, objectCount, type ObjectList } from '@/core/plan/gate';
import type { Floor, Plan } from '@/types/plan';

import { NewerVersionError, PlanFileError } from './PlanFileError';
import * as schemas from './planSchema';

type Header = ReturnType<typeof schemas.headerSchema.parse>;
type ListName = ObjectList | 'floors' | 'underlays';

export interface ParsedPlan {
  plan: Plan;
  /** Rooms that came without a `kind`, and were taken as enclosed. */
  assumedRoomIds: Set<string>;
}

/** The fields at the top of plan.json, which are also the Plan List's record. */
export function planFields({ id, name, createdAt, modifiedAt, locked, floors }: Plan) {
  const floorIds = floors.map((floor) => floor.id);
  return { schemaVersion: SCHEMA_VERSION, id, name, createdAt, modifiedAt, floorIds, locked, thumbnail: null };
}

/** Kept, so that a save writes out only the objects that changed. */
const objectJson = memoByIdentity((object: object): string => JSON.stringify(object));

function listJson(floors: readonly Floor[], list: ObjectList): string {
  const texts = floors.map((floor) => floor[list].map(objectJson).join(','));
  return `"${list}":[${texts.filter(Boolean).join(',')}]`;
}

export function writePlanJson(plan: Plan): string {
  const { floors } = plan;
  const head = JSON.stringify({
    ...planFields(plan),
    headline: plan.headline,
    title: plan.title,
    subtitle: plan.subtitle,
    floors: floors.map(({ id, name, order, ceilingHeight, underlay, tracing, measured }) => ({
      id,
      planId: plan.id,
      name,
      order,
      ceilingHeight,
      underlayId: underlay?.id ?? null,
      tracing,
      measured,
    })),
    underlays: floors.flatMap((floor) => floor.underlay ?? []),
  });
  return `${OBJECT_LISTS.reduce((json, list) => `${json},${listJson(floors, list)}`, head.slice(0, -1))}}`;
}

function parsed<Value>(schema: ZodType<Value>, input: unknown, place: (string | number)[]): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const path = [...place, ...result.error.issues[0].path].join('.');
  throw new PlanFileError(`Its drawing has a missing or wrong value at ${path}.`);
}

function readHeader(text: string): Header {
  let json: { schemaVersion?: unknown } | null;
  try {
    json = JSON.parse(text);
  } catch {
    throw new PlanFileError('Its drawing is incomplete or damaged.');
  }
  if (json?.schemaVersion === undefined) throw new PlanFileError('It is not a floor plan made by this app.');
  // Checked first, since a newer file may have any shape.
  if (typeof json.schemaVersion === 'number' && json.schemaVersion > SCHEMA_VERSION) throw new NewerVersionError();
  return parsed(schemas.headerSchema, json, []);
}

/** Row by row, so that a bad file is refused at its first fault. */
function readRows<Row extends { id: string }>(header: Header, list: ListName, schema: ZodType<Row>): Map<string, Row> {
  const rows = new Map<string, Row>();
  header[list].forEach((input, index) => {
    const row = parsed(schema, input, [list, index]);
    if (rows.has(row.id)) throw new PlanFileError(`Two of its ${list} have the same id.`);
    rows.set(row.id, row);
  });
  return rows;
}

function lookUp<Row>(rows: Map<string, Row>, id: unknown, what: string): Row {
  const row = rows.get(id as string);
  if (!row) throw new PlanFileError(`It refers to ${what} that is not in the file.`);
  return row;
}

function readFloors(header: Header): Map<string, Floor> {
  const underlays = readRows(header, 'underlays', schemas.underlaySchema);
  const rows = readRows(header, 'floors', schemas.floorSchema);
  if (rows.size === 0) throw new PlanFileError('It has no floors.');
  const listed = header.floorIds.map((id) => lookUp(rows, id, 'a floor'));
  const ordered = new Set([...listed, ...[...rows.values()].sort((a, b) => a.order - b.order)]);
  return new Map(
    [...ordered].map(({ underlayId, ...floor }) => {
      const underlay =
        underlayId === null ? null : { ...lookUp(underlays, underlayId, 'an underlay'), floorId: floor.id };
      const objects = { walls: [], rooms: [], openings: [], furniture: [], measurements: [], notes: [] };
      return [floor.id, { ...floor, planId: header.id, underlay, ...objects }];
    }),
  );
}

/** Comes before any row is read. The Editor keeps to the same counts, so a saved plan always passes. */
function checkCounts(header: Header): void {
  checkCount(header.floors.length, FILE_LIMITS.floors, 'floors');
  checkCount(header.underlays.length, FILE_LIMITS.floors, 'underlays');
  checkCount(objectCount([header]), MAX_OBJECTS, 'objects');
}

export function checkCount(count: number, limit: number, things: string): void {
  if (count > limit) throw new PlanFileError(`It has more than ${limit.toLocaleString('en-US')} ${things}.`);
}

/** Checks types and references, and keeps the ids. Throws a PlanFileError. */
export function readPlanJson(text: string): ParsedPlan {
  const header = readHeader(text);
  checkCounts(header);
  const floors = readFloors(header);
  const floorOf = ({ floorId }: { floorId: string }): Floor => lookUp(floors, floorId, 'a floor');
  const assumedRoomIds = new Set<string>();

  const walls = readRows(header, 'walls', schemas.wallSchema);
  walls.forEach((wall) => floorOf(wall).walls.push(wall));
  readRows(header, 'openings', schemas.openingSchema).forEach((opening) => {
    floorOf(lookUp(walls, opening.wallId, 'a wall')).openings.push(opening);
  });
  readRows(header, 'rooms', schemas.roomSchema).forEach((room) => {
    if (!room.kind) assumedRoomIds.add(room.id);
    floorOf(room).rooms.push({ ...room, kind: room.kind ?? 'enclosed' });
  });
  readRows(header, 'furniture', schemas.furnitureSchema).forEach((piece) => floorOf(piece).furniture.push(piece));
  readRows(header, 'measurements', schemas.measurementSchema).forEach((line) => floorOf(line).measurements.push(line));
  readRows(header, 'notes', schemas.noteSchema).forEach((note) => floorOf(note).notes.push(note));

  const { id, name, createdAt, modifiedAt, locked, headline, title, subtitle } = header;
  return {
    plan: { id, name, createdAt, modifiedAt, locked, headline, title, subtitle, floors: [...floors.values()] },
    assumedRoomIds,
  };
}
