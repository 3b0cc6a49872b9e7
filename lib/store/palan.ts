import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CachedPalan } from '@/lib/palan/cache';

import type { AppState } from './store';

type PalanState = { cached: CachedPalan | null; fetchingDate: string | null };

const initialState: PalanState = { cached: null, fetchingDate: null };

export const palanSlice = createSlice({
  name: 'palan',
  initialState,
  reducers: {
    palanRequested(state, { payload }: PayloadAction<string>) {
      state.fetchingDate = payload;
    },
    palanRequestEnded(state, { payload }: PayloadAction<string>) {
      if (state.fetchingDate === payload) state.fetchingDate = null;
    },
    palanArrived(state, { payload }: PayloadAction<CachedPalan>) {
      state.cached = payload;
    },
  },
});

export const { palanRequested, palanRequestEnded, palanArrived } = palanSlice.actions;

export function selectPalanText({ palan }: AppState, rasi: number): string | undefined {
  return palan.cached?.items.find((item) => item.rasi === rasi)?.textTa;
}
