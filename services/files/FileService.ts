/** The app's own files on a device. Paths are relative to the document directory and use `/`. */
import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/core/plan/ids';

import { readInChunks, readTextInChunks } from './readInChunks';

const fileAt = (path: string): File => new File(Paths.document, path);

/** `write` is not atomic, so the content gets its name only once it is whole. */
export async function writeWhole(target: File, content: string | Uint8Array, overwrite = true): Promise<void> {
  const folder = target.parentDirectory;
  folder.create({ intermediates: true, idempotent: true });
  const draft = new File(folder, `${newId()}.part`);
  try {
    draft.write(content);
    // As the disk fills, Android writes the bytes that fit and reports no error.
    if (typeof content !== 'string' && draft.size !== content.length) throw new Error('The storage is full.');
    await draft.move(target, { overwrite });
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
}

/** Atomic. Returns false, and writes nothing, if the path is taken. */
export async function createFile(path: string, text: string): Promise<boolean> {
  const file = fileAt(path);
  if (file.exists) return false;
  await writeWhole(file, text, false);
  return true;
}

/** Never leaves half a file, but replacing one deletes it first: what must survive a crash uses `createFile`. */
export async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
  await writeWhole(fileAt(path), content);
}

export async function readText(path: string): Promise<string | null> {
  const file = fileAt(path);
  return file.exists ? readTextInChunks(file) : null;
}

export async function readBytes(path: string): Promise<Uint8Array | null> {
  const file = fileAt(path);
  return file.exists ? readInChunks(file) : null;
}

/** An address that an image view can show. */
export async function fileUri(path: string): Promise<string | null> {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}

function pathsUnder(folder: Directory, path: string): string[] {
  return folder.list().flatMap((entry) => {
    const entryPath = `${path}/${entry.name}`;
    return entry instanceof Directory ? pathsUnder(entry, entryPath) : entryPath;
  });
}

/** The paths of all files under a folder, at any depth. */
export async function listFiles(path: string): Promise<string[]> {
  const folder = new Directory(Paths.document, path);
  return folder.exists ? pathsUnder(folder, path) : [];
}

export async function removeFile(path: string): Promise<void> {
  const file = fileAt(path);
  if (file.exists) file.delete();
}

export async function removeFolder(path: string): Promise<void> {
  const folder = new Directory(Paths.document, path);
  if (folder.exists) folder.delete();
}
