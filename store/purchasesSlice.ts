/** The add-ons that the user owns. */
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { PackId } from '@/types/catalog';

import type { RootState } from './index';

export const PURCHASES_SHAPE = z.object({});

export const purchasesSlice = createSlice({ name: 'purchases', initialState: {}, reducers: {} });

const BASE_ONLY: readonly PackId[] = ['base'];

export const selectPacks = (_state: RootState): readonly PackId[] => BASE_ONLY;
