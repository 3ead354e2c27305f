/** The system's file picker. Whatever fails here throws a PlanFileError. */
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { PlanFileError } from '@/core/formats/PlanFileError';

import { readInChunks } from './readInChunks';

interface Content {
  /** Known before the file is read, so that one past a limit costs no memory. */
  size: number;
  /** The whole file, or only its first `count` bytes. */
  read: (count?: number) => Promise<Uint8Array<ArrayBuffer>>;
  /** Removes the picker's copy, which would otherwise outlive the plan. */
  discard: () => void;
}

export interface PickedFile extends Content {
  name: string;
  uri: string;
}

export function unreadable(): never {
  throw new PlanFileError('It could not be read. If it is kept online, download it first.');
}

const inBrowser = (blob: Blob, uri: string): Content => ({
  size: blob.size,
  read: async (count) => new Uint8Array(await blob.slice(0, count).arrayBuffer().catch(unreadable)),
  discard: () => URL.revokeObjectURL(uri),
});

/** A file in the app's cache, which `discard` deletes. */
export function cachedFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  return {
    name,
    uri,
    size: file.size,
    read: (count) => readInChunks(file, count).catch(unreadable),
    discard: () => {
      if (file.exists) file.delete();
    },
  };
}

/** Resolves to null if the user cancels. */
export async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  const options = { type: mimeTypes, base64: false, copyToCacheDirectory: true };
  const asset = (await getDocumentAsync(options).catch(unreadable)).assets?.[0];
  if (!asset) return null;
  const { name, uri, file } = asset;
  return file ? { ...inBrowser(file, uri), name, uri } : cachedFile(uri, name);
}
