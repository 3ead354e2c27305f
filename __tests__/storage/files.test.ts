import { listFiles, readBytes, writeFile } from '@/services/files/FileService';

import { disk } from '../support/fileSystem';

test('a write that stops short on a full disk fails, and leaves the old file whole', async () => {
  await writeFile('plans/a/scan.png', Uint8Array.of(1, 2));
  disk.freeBytes = 3;
  await expect(writeFile('plans/a/scan.png', Uint8Array.of(5, 6, 7, 8))).rejects.toThrow('full');
  expect(await listFiles('plans')).toEqual(['plans/a/scan.png']);
  expect(await readBytes('plans/a/scan.png')).toEqual(Uint8Array.of(1, 2));
});
