/** Reads entries of an untrusted zip: never more bytes than allowed, and never silently wrong ones. */
import JSZip from 'jszip';

import { FILE_LIMITS, MEGABYTE } from '@/config/storage.config';

import { PlanFileError } from './PlanFileError';
import { decodeZipName, readZipDirectory, type StatedEntry } from './zipDirectory';

/** `internalStream` is in JSZip's documented API, but not in its types. */
interface StreamingFile extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

interface ZipEntry extends StatedEntry {
  file: StreamingFile;
}

export type ZipEntries = Map<string, ZipEntry>;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bit = 0; bit < 8; bit += 1) value = (value >>> 1) ^ (value & 1 ? 0xedb88320 : 0);
  return value;
});

/** JSZip's own check unpacks every entry on loading, before any size can be looked at. */
function crc32(bytes: Uint8Array): number {
  let crc = -1;
  for (let index = 0; index < bytes.length; index += 1) crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[index]) & 0xff];
  return ~crc >>> 0;
}

export const startsAsZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;

export function checkSize(what: string, bytes: number, limit: number): void {
  if (bytes > limit) throw new PlanFileError(`${what} is larger than ${limit / MEGABYTE} MB.`);
}

export const checkPlanFileSize = (bytes: number): void => checkSize('It', bytes, FILE_LIMITS.totalBytes);

/** Windows writes backslashes and macOS decomposes accents; neither minds the case. */
export const entryKey = (path: string): string => path.replace(/\\/g, '/').normalize('NFC').toLowerCase();

async function loadEntries(bytes: Uint8Array): Promise<ZipEntry[]> {
  const zip = await JSZip.loadAsync(bytes, { decodeFileName: (name) => decodeZipName(name as Uint8Array) });
  const directory = readZipDirectory(bytes);
  const files = zip.filter((_, { dir }) => !dir) as StreamingFile[];
  // An entry that the directory doesn't name counts as empty, so unpacking it finds it damaged.
  return files.map((file) => ({ size: 0, crc32: 0, ...directory.get(file.unsafeOriginalName ?? file.name), file }));
}

/** The zip's files by `entryKey`. Nothing is unpacked yet. */
export async function listZip(bytes: Uint8Array): Promise<ZipEntries> {
  if (bytes.length === 0) throw new PlanFileError('It is empty.');
  checkPlanFileSize(bytes.length);
  const entries = await loadEntries(bytes).catch(() => {
    throw new PlanFileError(
      startsAsZip(bytes) ? 'It is incomplete, damaged or protected by a password.' : 'It is not a .floorplan file.',
    );
  });
  const unpackedSize = entries.reduce((sum, { size }) => sum + size, 0);
  checkSize('Unpacked, it', unpackedSize, FILE_LIMITS.totalBytes);
  return new Map(entries.map((entry) => [entryKey(entry.file.name), entry]));
}

export async function unpackEntry(entry: ZipEntry, what: string, limit: number): Promise<Uint8Array> {
  checkSize(what, entry.size, limit);
  const bytes = new Uint8Array(entry.size);
  const isWhole = await new Promise<boolean>((resolve) => {
    let filled = 0;
    const stream = entry.file.internalStream('uint8array');
    stream.on('data', (chunk) => {
      filled += chunk.length;
      if (filled <= bytes.length) return bytes.set(chunk, filled - chunk.length);
      // The stated size was a lie.
      stream.pause();
      resolve(false);
    });
    stream.on('error', () => resolve(false));
    stream.on('end', () => resolve(true));
    stream.resume();
  });
  if (!isWhole || crc32(bytes) !== entry.crc32) throw new PlanFileError(`${what} is incomplete or damaged.`);
  return bytes;
}
