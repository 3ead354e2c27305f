/** What every BackupStore must do. A new implementation's test calls this with a harness for its own service. */
import { BackupOfflineError, BackupRefusedError } from '@/services/backup/backupErrors';
import type { BackupStore } from '@/types/backup';

interface Harness<Store extends BackupStore> {
  /** The store as a restarted app makes it. The account is empty and not connected when a test starts. */
  open: () => Store;
  /** Makes the next upload meet this. */
  arrange: (store: Store, trouble: 'offline' | 'timeout' | 'error' | 'token refused') => unknown;
}

const FIRST = Uint8Array.from({ length: 512 }, (_, i) => i % 256);
const SECOND = Uint8Array.of(80, 75, 0, 255);

export function backupStoreContract<Store extends BackupStore>({ open, arrange }: Harness<Store>) {
  async function withCopy() {
    const store = open();
    await store.connect();
    return { store, copy: await store.upload('plan-a', FIRST, '../Küche: 湿気') };
  }

  async function expectOnly(copy, bytes) {
    expect(await open().list()).toEqual([copy]);
    expect(await open().download(copy.remotePath)).toEqual(bytes);
  }

  test('an upload is listed under its name and comes back byte for byte, also after a restart', async () => {
    const { copy } = await withCopy();
    expect(copy).toMatchObject({ planId: 'plan-a', name: '../Küche: 湿気' });
    expect(Date.parse(copy.uploadedAt)).not.toBeNaN();
    await expectOnly(copy, FIRST);
  });

  test("an upload replaces its own plan's copy and no other, even of the same name", async () => {
    const { store, copy } = await withCopy();
    const newer = await store.upload('plan-a', SECOND, copy.name);
    await expectOnly(newer, SECOND);
    await store.upload('plan-b', FIRST, copy.name);
    expect(await store.list()).toHaveLength(2);
    expect(await store.download(newer.remotePath)).toEqual(SECOND);
  });

  test('two uploads of a plan at once leave one whole copy', async () => {
    const { store } = await withCopy();
    await Promise.all([store, open()].map((each) => each.upload('plan-a', SECOND, 'Flat')));
    await expectOnly((await store.list())[0], SECOND);
  });

  test.each([
    ['offline', BackupOfflineError],
    ['error', Error],
    ['token refused', BackupRefusedError],
  ] as const)('%s rejects the upload and leaves the last good copy', async (trouble, kind) => {
    const { store, copy } = await withCopy();
    await arrange(store, trouble);
    await expect(store.upload('plan-a', SECOND, 'Flat')).rejects.toThrow(kind);
    await store.connect();
    await expectOnly(copy, FIRST);
  });

  test('an upload that hangs leaves the last good copy, and does not block the next', async () => {
    const { store, copy } = await withCopy();
    await arrange(store, 'timeout');
    store.upload('plan-a', SECOND, 'Flat').catch(() => undefined);
    await expectOnly(copy, FIRST);
    await expectOnly(await store.upload('plan-a', SECOND, 'Flat'), SECOND);
  });

  test('after revoke every call is refused, and connecting again finds the copies', async () => {
    const { store, copy } = await withCopy();
    await store.revoke();
    await expect(store.upload('plan-a', SECOND, 'Flat')).rejects.toThrow(BackupRefusedError);
    await expect(store.download(copy.remotePath)).rejects.toThrow(BackupRefusedError);
    await expect(store.list()).rejects.toThrow(BackupRefusedError);
    await store.connect();
    await expectOnly(copy, FIRST);
  });

  test("a summary is listed with its copy, and remove deletes that plan's copy alone", async () => {
    const { store, copy } = await withCopy();
    const summary = { floors: 2, area: 12e6, createdAt: copy.uploadedAt };
    const other = await store.upload('plan-ab', SECOND, 'Flat', summary);
    await store.remove('plan-a');
    await expectOnly({ ...other, summary }, SECOND);
    await expect(store.download(copy.remotePath)).rejects.toThrow();
  });

  test('a path that holds no copy rejects', async () => {
    const { store, copy } = await withCopy();
    await expect(store.download(`${copy.remotePath}-gone`)).rejects.toThrow();
  });
}
