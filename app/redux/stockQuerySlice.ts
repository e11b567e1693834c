import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemFilters } from '@app/domain/stock/itemFilters';
import type { ItemSort } from '@app/domain/stock/itemSorts';

/** What the stock list shows, and how. It is not stored, so each launch lists the whole stock. */
export interface StockQuery {
  text: string;
  filters: ItemFilters;
  sort: ItemSort;
  layout: 'list' | 'grid';
}

const INITIAL_STATE: StockQuery = { text: '', filters: {}, sort: 'newest', layout: 'list' };

export const stockQuerySlice = createSlice({
  name: 'stockQuery',
  initialState: INITIAL_STATE,
  reducers: {
    stockQueryChanged: (query, { payload }: PayloadAction<Partial<StockQuery>>) => {
      Object.assign(query, payload);
    },
    stockFiltersChanged: (query, { payload }: PayloadAction<ItemFilters>) => {
      Object.assign(query.filters, payload);
    },
  },
});

export const { stockQueryChanged, stockFiltersChanged } = stockQuerySlice.actions;
