import { createSelector } from '@reduxjs/toolkit';

import { searchItems } from '@app/domain/search/searchItems';
import { filterItems } from '@app/domain/stock/itemFilters';
import { selectItems } from '@app/redux/selectors';
import type { StockQuery } from '@app/redux/stockQuerySlice';
import type { RootState } from '@app/redux/store';

export const selectStockQuery = (state: RootState): StockQuery => state.stockQuery;

/** The items of the stock list, in its order. */
export const selectListedItems = createSelector(
  [selectItems, selectStockQuery],
  (items, { text, sort, filters }) => filterItems(searchItems(items, text, sort), filters),
);
