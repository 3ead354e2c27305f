/**
 * A stand-in for expo-file-system, in memory. Like the real one, `write` empties a file before it fills it, and a
 * `move` that overwrites deletes before it renames. Every such step first calls `disk.beforeStep`, which may throw.
 */
export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  writtenAt: new Map<string, number>(),
  /** As on Android, a write of bytes stops silently where the space ends. */
  freeBytes: Infinity,
  beforeStep: (_step: string, _path: string): void => undefined,
  beforeRead: async (_path: string): Promise<void> => undefined,
  heal() {
    disk.freeBytes = Infinity;
    disk.beforeStep = () => undefined;
    disk.beforeRead = async () => undefined;
  },
  wipe() {
    disk.heal();
    disk.files.clear();
    disk.folders.clear();
  },
};

/** Android passes each read through its Java heap. This one is small, so that a test's file can be. */
function throughHeap(bytes: Uint8Array) {
  if (bytes.length > 8 * 1024 * 1024) throw new Error('java.lang.OutOfMemoryError');
  return bytes;
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri);
  }

  create() {
    disk.beforeStep('create', this.uri);
    if (this.uri.includes('/')) this.parentDirectory.create();
    disk.folders.add(this.uri);
  }

  list() {
    const prefix = `${this.uri}/`;
    const isChild = (uri: string) => uri.startsWith(prefix) && !uri.includes('/', prefix.length);
    const folders = [...disk.folders].filter(isChild).map((uri) => new Directory(uri));
    return [...folders, ...[...disk.files.keys()].filter(isChild).map((uri) => new File(uri))];
  }

  delete() {
    this.list()
      .reverse()
      .forEach((entry) => entry.delete());
    disk.beforeStep('delete', this.uri);
    disk.folders.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get lastModified() {
    return disk.writtenAt.get(this.uri) ?? null;
  }

  async copy(target: File) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    target.write(disk.files.get(this.uri)!);
  }

  write(content: string | Uint8Array) {
    if (!this.parentDirectory.exists) throw new Error(`No folder for ${this.uri}`);
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content.subarray(0, disk.freeBytes);
    for (const share of [0, 0.5, 1]) {
      disk.beforeStep('write', this.uri);
      disk.files.set(this.uri, bytes.subarray(0, Math.floor(bytes.length * share)));
    }
  }

  async move(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    if (target.exists) target.delete();
    disk.beforeStep('move', this.uri);
    disk.files.set(target.uri, disk.files.get(this.uri)!);
    disk.writtenAt.set(target.uri, Date.now());
    disk.files.delete(this.uri);
    this.uri = target.uri;
  }

  delete() {
    disk.beforeStep('delete', this.uri);
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async bytes() {
    await disk.beforeRead(this.uri);
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return throughHeap(disk.files.get(this.uri)!);
  }

  async arrayBuffer() {
    return Uint8Array.from(await this.bytes()).buffer;
  }

  open() {
    if (this.uri.startsWith('content:')) throw new Error(`File handle is not supported for ${this.uri}`);
    let offset = 0;
    const readBytes = (count: number) => throughHeap(disk.files.get(this.uri)!.slice(offset, (offset += count)));
    return { readBytes, close() {} };
  }

  async text() {
    return new TextDecoder().decode(await this.bytes());
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = { document: new Directory('document'), cache: new Directory('cache') };
