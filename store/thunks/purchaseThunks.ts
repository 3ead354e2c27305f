/** Buying and restoring. Each resolves to the message that tells the user how it went. */
import { ADD_ONS } from '@/config/addOns.config';
import { billing } from '@/services/billing/BillingService';
import { PurchaseStorageError } from '@/services/billing/PurchaseStorageError';
import type { AppThunk } from '@/store';
import { purchasesActions } from '@/store/slices/purchasesSlice';
import type { ProductId, Transaction } from '@/types/purchases';

const UNREACHABLE = "Can't reach the store. Check your connection and try again.";

const causeOf = (error: unknown): string => (error instanceof PurchaseStorageError ? error.message : UNREACHABLE);

function messageFor({ productId, status }: Transaction): string {
  const { name } = ADD_ONS[productId];
  return {
    purchased: `${name} is yours.`,
    pending: `${name} unlocks when the store confirms the purchase.`,
    cancelled: `The purchase of ${name} was cancelled.`,
    failed: `The purchase of ${name} failed. Try again.`,
  }[status];
}

export const buyAddOn =
  (productId: ProductId): AppThunk<Promise<string>> =>
  async (dispatch) => {
    const transaction = await billing.buy(productId).catch(causeOf);
    if (typeof transaction === 'string') return transaction;
    dispatch(purchasesActions.storeAnswered(transaction));
    return messageFor(transaction);
  };

export const restoreAddOns = (): AppThunk<Promise<string>> => async (dispatch, getState) => {
  const history = await billing.restore().catch(causeOf);
  if (typeof history === 'string') return history;
  const { pending } = getState().purchases;
  history.forEach((transaction) => dispatch(purchasesActions.storeAnswered(transaction)));
  const news = history.filter(
    ({ productId, status }) => status === 'purchased' || status === 'pending' || pending.includes(productId),
  );
  return news.map(messageFor).join(' ') || 'The store has no purchases to restore.';
};
