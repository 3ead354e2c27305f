/** Android passes each read through its Java heap, which a file of about 100 MB exhausts. */
import { FileMode, type File } from 'expo-file-system';

import { MEGABYTE } from '@/config/storage.config';

const CHUNK_BYTES = 4 * MEGABYTE;

/** A device file's content, or only its first `count` bytes. */
export async function readInChunks(file: File, count = Infinity): Promise<Uint8Array<ArrayBuffer>> {
  if (file.size <= Math.min(count, CHUNK_BYTES)) return file.bytes();
  const bytes = new Uint8Array(Math.min(count, file.size));
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - at)), at);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/** The system decodes text much faster than JavaScript does, so only a large file is read in chunks. */
export async function readTextInChunks(file: File): Promise<string> {
  return file.size <= CHUNK_BYTES ? file.text() : new TextDecoder().decode(await readInChunks(file));
}
