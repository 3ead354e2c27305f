/** The add-ons that the user owns or is waiting for. */
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { PRODUCT_IDS } from '@/config/addOns.config';
import type { RootState } from '@/store';
import type { PackId } from '@/types/catalog';
import type { Entitlement, ProductId, Transaction } from '@/types/purchases';

interface PurchasesState {
  entitlements: Entitlement[];
  pending: ProductId[];
}

const product = z.enum(PRODUCT_IDS);

export const PURCHASES_SHAPE = z
  .object({
    entitlements: z.array(z.object({ productId: product, purchasedAt: z.string(), transactionId: z.string() })),
    pending: z.array(product),
  })
  .partial();

const NOTHING_BOUGHT: PurchasesState = { entitlements: [], pending: [] };

const owns = ({ entitlements }: PurchasesState, id: ProductId): boolean =>
  entitlements.some(({ productId }) => productId === id);

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState: NOTHING_BOUGHT,
  reducers: {
    storeAnswered(purchases, { payload: { productId, status, transactionId, date } }: PayloadAction<Transaction>) {
      if (owns(purchases, productId)) return;
      purchases.pending = purchases.pending.filter((other) => other !== productId);
      if (status === 'pending') purchases.pending.push(productId);
      if (status === 'purchased') purchases.entitlements.push({ productId, purchasedAt: date, transactionId });
    },
  },
});

export const purchasesActions = purchasesSlice.actions;

export const selectOwns = (state: RootState, productId: ProductId): boolean => owns(state.purchases, productId);

export const selectPacks = createSelector(
  (state: RootState) => state.purchases.entitlements,
  (entitlements): readonly PackId[] => [
    'base',
    ...entitlements.map(({ productId }) => productId).filter((productId) => productId !== 'viewer3d'),
  ],
);
