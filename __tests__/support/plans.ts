/** Plan files for tests, among them one with every kind of object. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

export const fixture = (name: string) => readFileSync(path.join(__dirname, '../fixtures', name));

export function zipOf(files: Record<string, string | Uint8Array>) {
  const zip = new JSZip();
  Object.entries(files).forEach(([name, content]) => zip.file(name, content, { createFolders: false }));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export async function unzip(bytes: Uint8Array): Promise<Record<string, Uint8Array>> {
  const entries = (await JSZip.loadAsync(bytes)).filter((_, entry) => !entry.dir);
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.name, await entry.async('uint8array')])),
  );
}

const IDENTITY = new Set(['id', 'planId', 'floorId', 'wallId', 'filePath']);
const ID_LISTS = new Set(['drawnBefore', 'ids']);

/** A plan's floors with each id replaced by the order in which it first appears, so that copies compare equal. */
export function drawingOf(plan) {
  const numbers = new Map();
  const sorted = (value) => Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)));
  const json = JSON.stringify(plan.floors, (key, value) => {
    if (ID_LISTS.has(key)) return value.map((id) => ({ id }));
    if (!IDENTITY.has(key)) return value?.constructor?.name === 'Object' ? sorted(value) : value;
    if (!numbers.has(value)) numbers.set(value, numbers.size);
    return numbers.get(value);
  });
  return JSON.parse(json);
}
