/** The app's own files in a browser: one IndexedDB entry for each path. Every write is atomic. */
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

type Content = string | Uint8Array<ArrayBuffer>;

const files = createStore('floor-plan-drawing', 'files');
const objectUrls = new Map<string, string>();

function forgetUri(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

export async function createFile(path: string, text: string): Promise<boolean> {
  try {
    await files('readwrite', (store) => {
      store.add(text, path);
      return new Promise((resolve, reject) => {
        store.transaction.oncomplete = resolve;
        store.transaction.onabort = () => reject(store.transaction.error);
      });
    });
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'ConstraintError') return false;
    throw error;
  }
}

export async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
  await set(path, content, files);
  forgetUri(path);
}

export async function readText(path: string): Promise<string | null> {
  const content = (await get<Content>(path, files)) ?? null;
  return content instanceof Uint8Array ? new TextDecoder().decode(content) : content;
}

export async function readBytes(path: string): Promise<Uint8Array | null> {
  const content = (await get<Content>(path, files)) ?? null;
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export async function fileUri(path: string): Promise<string | null> {
  if (!objectUrls.has(path)) {
    const content = await get<Content>(path, files);
    // Browsers recognise a bitmap by its bytes, but an SVG only by its type.
    const type = path.endsWith('.svg') ? 'image/svg+xml' : '';
    if (content && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(new Blob([content], { type })));
  }
  return objectUrls.get(path) ?? null;
}

export async function listFiles(path: string): Promise<string[]> {
  const range = IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
  const keys = await files('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
  return keys.map(String);
}

export async function removeFile(path: string): Promise<void> {
  await del(path, files);
  forgetUri(path);
}

export async function removeFolder(path: string): Promise<void> {
  await Promise.all((await listFiles(path)).map(removeFile));
}
