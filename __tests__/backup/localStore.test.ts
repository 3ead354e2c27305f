import { momentsOf, pathsLike, restartApp } from '../support/storedApp';
import { writeFile } from '@/services/files/FileService';
import { LocalBackupStore } from '@/services/backup/LocalBackupStore';

import { backupStoreContract } from './backupStoreContract';

describe('the local folder keeps the BackupStore contract', () => {
  backupStoreContract({
    open: () => new LocalBackupStore(),
    arrange: ({ script }, trouble) => script.setNext(trouble),
  });
});

test('killed at any step of an upload, it holds the old copy or the new, and the next upload tidies up', async () => {
  const store = new LocalBackupStore();
  const contents = { old: Uint8Array.of(1, 2, 3, 4), new: Uint8Array.of(5, 6, 7, 8, 9, 10) };
  await store.connect();
  await store.upload('plan', contents.old, 'old');

  const found = new Set();
  for (const moment of await momentsOf(() => store.upload('plan', contents.new, 'new'))) {
    await restartApp(moment);
    const [{ name, remotePath }] = await store.list();
    expect(await store.download(remotePath)).toEqual(contents[name]);
    found.add(name);
    await store.upload('plan', contents.new, 'new');
    expect(pathsLike(/backups\/plan\//)).toHaveLength(2);
  }
  expect([...found]).toEqual(['old', 'new']);
});

test("one plan's damaged note hides no other copy", async () => {
  const store = new LocalBackupStore();
  await store.connect();
  await store.upload('a', Uint8Array.of(1), 'Attic');
  const sound = await store.upload('b', Uint8Array.of(2), 'Barn');
  await writeFile('backups/a/1.json', '{"planId":');
  expect(await store.list()).toEqual([sound]);
});
