/** What a zip's central directory states about its entries, which JSZip reads but does not make public. */

/** The record and field codes of the ZIP format (PKWARE's APPNOTE). */
const RECORD = { entry: 0x02014b50, end: 0x06054b50, end64: 0x06064b50, end64Locator: 0x07064b50 };
const EXTRA_FIELD = { zip64: 0x0001, unicodePath: 0x7075 };
const LOCATOR_BYTES = 20;
const SEE_ZIP64 = 0xffffffff;

export interface StatedEntry {
  /** Unpacked, in bytes. */
  size: number;
  crc32: number;
}

/** The accents of a name in an old code page are lost, but always in the same way. */
export const decodeZipName = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

/** By each name that an entry goes under. Throws a RangeError if the directory is damaged. */
export function readZipDirectory(bytes: Uint8Array): Map<string, StatedEntry> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);
  const text = (from: number, to: number): string => decodeZipName(bytes.subarray(from, to));
  const findBack = (record: number, from: number): number => {
    let at = from;
    while (long(at) !== record) at -= 1;
    return at;
  };

  const end = findBack(RECORD.end, bytes.length - 4);
  const isZip64 = end >= LOCATOR_BYTES && long(end - LOCATOR_BYTES) === RECORD.end64Locator;
  const directoryEnd = isZip64 ? findBack(RECORD.end64, end) : end;
  const entries = new Map<string, StatedEntry>();
  for (let at = directoryEnd - long(directoryEnd + (isZip64 ? 40 : 12)); long(at) === RECORD.entry;) {
    const nameEnd = at + 46 + short(at + 28);
    const extraEnd = nameEnd + short(at + 30);
    const entry = { size: long(at + 24), crc32: long(at + 16) };
    entries.set(text(at + 46, nameEnd), entry);
    for (let field = nameEnd; field + 4 <= extraEnd; field += 4 + short(field + 2)) {
      if (short(field) === EXTRA_FIELD.unicodePath) entries.set(text(field + 9, field + 4 + short(field + 2)), entry);
      if (short(field) === EXTRA_FIELD.zip64 && entry.size === SEE_ZIP64) {
        entry.size = long(field + 4) + long(field + 8) * 2 ** 32;
      }
    }
    at = extraEnd + short(at + 32);
  }
  return entries;
}
