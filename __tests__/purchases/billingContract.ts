/** What every Billing must do. A new implementation's test calls this with a harness for its own sandbox. */
import { PRODUCT_IDS } from '@/config/addOns.config';
import type { Billing, PurchaseStatus } from '@/types/purchases';

interface Harness<Store extends Billing> {
  /** A fresh install for the same customer, who has bought nothing when a test starts. */
  install: () => Store;
  /** Makes the store answer the next `buy`, or settle pending purchases at the next `restore`, this way. */
  arrange: (billing: Store, outcome: PurchaseStatus | 'unreachable') => unknown;
}

export function billingContract<Store extends Billing>({ install, arrange }: Harness<Store>) {
  async function answering(outcome) {
    const billing = install();
    await arrange(billing, outcome);
    return billing;
  }
  const owned = async (outcome = 'purchased') =>
    (await (await answering(outcome)).restore()).filter(({ status }) => status === 'purchased');

  test('it offers the three add-ons, each with a price', async () => {
    const products = await install().getProducts();
    expect(products.map(({ productId }) => productId).sort()).toEqual([...PRODUCT_IDS].sort());
    products.forEach(({ price }) => expect(price).toMatch(/\d/));
  });

  test.each(PRODUCT_IDS)('%s is paid for once, and restored after a reinstall', async (productId) => {
    const bought = await (await answering('purchased')).buy(productId);
    expect(bought).toMatchObject({ productId, status: 'purchased', transactionId: expect.stringMatching(/./) });
    expect(Date.parse(bought.date)).not.toBeNaN();
    expect(await (await answering('purchased')).buy(productId)).toEqual(bought);
    expect(await owned()).toEqual([bought]);
  });

  test.each(['cancelled', 'failed'])('a %s purchase restores nothing, and can be tried again', async (status) => {
    const first = await (await answering(status)).buy('wiring');
    expect(first.status).toBe(status);
    expect(await owned()).toEqual([]);
    const second = await (await answering('purchased')).buy('wiring');
    expect(second.status).toBe('purchased');
    expect(second.transactionId).not.toBe(first.transactionId);
  });

  test('a pending purchase is restored only once the store has confirmed it', async () => {
    const { status, transactionId } = await (await answering('pending')).buy('wiring');
    expect(status).toBe('pending');
    expect(await owned('pending')).toEqual([]);
    expect(await owned('purchased')).toMatchObject([{ transactionId }]);
  });

  test('an unreachable store rejects, and sells nothing', async () => {
    await expect((await answering('unreachable')).buy('wiring')).rejects.toThrow();
    await expect((await answering('unreachable')).restore()).rejects.toThrow();
    expect(await owned()).toEqual([]);
  });
}
