/** The backup queue. */
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const BACKUP_SHAPE = z.object({});

export const backupSlice = createSlice({ name: 'backup', initialState: {}, reducers: {} });
