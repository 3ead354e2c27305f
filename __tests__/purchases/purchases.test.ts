import { keyStore, pass, restartApp, startApp } from '../support/storedApp';
import { billing } from '@/services/billing/BillingService';
import { SandboxBilling } from '@/services/billing/SandboxBilling';
import { selectOwns, selectPacks } from '@/store/slices/purchasesSlice';
import { buyAddOn, restoreAddOns } from '@/store/thunks/purchaseThunks';

import { billingContract } from './billingContract';

describe('the sandbox keeps the Billing contract', () => {
  billingContract({ install: () => new SandboxBilling(), arrange: ({ script }, outcome) => script.setNext(outcome) });
});

function answered(store, outcome, request) {
  (billing as SandboxBilling).script.setNext(outcome);
  return store.dispatch(request);
}

test('a purchase grants that add-on alone, and it survives a restart', async () => {
  expect(await answered(await startApp(), 'purchased', buyAddOn('wiring'))).toBe('House wiring is yours.');
  await pass(1000);
  const state = (await restartApp()).getState();
  expect(state.purchases.entitlements).toEqual([
    { productId: 'wiring', purchasedAt: expect.any(String), transactionId: expect.stringMatching(/^sandbox-/) },
  ]);
  expect(selectPacks(state)).toEqual(['base', 'wiring']);
  expect(selectOwns(state, 'viewer3d')).toBe(false);
});

test.each([
  ['cancelled', /was cancelled/],
  ['failed', /failed/],
  ['unreachable', /Can't reach the store/],
])('%s changes nothing and says so', async (outcome, message) => {
  const store = await startApp();
  const before = store.getState().purchases;
  expect(await answered(store, outcome, buyAddOn('viewer3d'))).toMatch(message);
  expect(store.getState().purchases).toEqual(before);
});

test.each([
  ['purchased', true, [], /is yours/],
  ['pending', false, ['viewer3d'], /when the store confirms/],
  ['cancelled', false, [], /was cancelled/],
  ['failed', false, [], /failed/],
  ['unreachable', false, ['viewer3d'], /Can't reach/],
])(
  'a pending purchase grants nothing, and Restore then follows the answer %s',
  async (outcome, isOwned, pending, message) => {
    await answered(await startApp(), 'pending', buyAddOn('viewer3d'));
    await pass(1000);
    const store = await restartApp();
    expect(store.getState().purchases).toMatchObject({ entitlements: [], pending: ['viewer3d'] });

    expect(await answered(store, outcome, restoreAddOns())).toMatch(message);
    expect(selectOwns(store.getState(), 'viewer3d')).toBe(isOwned);
    expect(store.getState().purchases.pending).toEqual(pending);
  },
);

test("Restore grants purchases again when the app's own records are gone", async () => {
  const first = await startApp();
  await answered(first, 'failed', buyAddOn('wiring'));
  expect(await first.dispatch(restoreAddOns())).toBe('The store has no purchases to restore.');
  await first.dispatch(buyAddOn('crimeScene'));
  await pass(1000);

  keyStore.items.clear();
  const store = await restartApp();
  expect(selectPacks(store.getState())).toEqual(['base']);
  await store.dispatch(restoreAddOns());
  await store.dispatch(restoreAddOns());
  expect(store.getState().purchases.entitlements).toEqual(first.getState().purchases.entitlements);
});
