import { createSelector } from '@reduxjs/toolkit';

import type { Item } from '@app/api/generated';
import { formatRecentDateTime, joinDetails } from '@app/domain/format';
import { listActiveFields } from '@app/domain/stock/itemFilters';
import { sortItems } from '@app/domain/stock/itemSorts';
import { EMPTY_FIELD_LABELS, formatFilterValue } from '@app/features/stock/filterValues';
import { selectListedItems, selectStockQuery } from '@app/features/stock/selectors';
import type { StackRoutes } from '@app/navigation/routes';
import { selectItem, selectItems, selectLocationsById } from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';

/** The items that the Labels screen was opened for, and how to tell the user which they are. */
export interface LabelSource {
  items: readonly Item[];
  title: string;
  detail: string;
}

const selectItemSource = createSelector([selectItem], (item): LabelSource | null =>
  item ? { items: [item], title: item.name, detail: item.productCode } : null,
);

const selectImportSource = createSelector(
  [selectItems, (_state: RootState, createdSince: string) => createdSince],
  (items, createdSince): LabelSource => {
    const startTime = Date.parse(createdSince);
    return {
      items: sortItems(items, 'code').filter(item => Date.parse(item.createdAt) >= startTime),
      title: 'New items from your import',
      detail: formatRecentDateTime(createdSince),
    };
  },
);

const selectListSource = createSelector(
  [selectListedItems, selectStockQuery, selectLocationsById],
  (items, { text, filters }, locations): LabelSource => {
    const criteria = joinDetails(
      text.trim() && `Search “${text.trim()}”`,
      ...listActiveFields(filters).map(field =>
        filters[field]?.map(value => formatFilterValue(field, value, locations)).join(', '),
      ),
      filters.emptyField && EMPTY_FIELD_LABELS[filters.emptyField],
    );
    return criteria
      ? { items, title: 'Your filtered stock list', detail: criteria }
      : { items, title: 'Your whole stock', detail: 'For fewer, filter the stock list first.' };
  },
);

/** Null if the item has been deleted. */
export function selectLabelSource(
  state: RootState,
  { itemId, createdSince }: StackRoutes['Labels'],
): LabelSource | null {
  if (itemId) {
    return selectItemSource(state, itemId);
  }
  return createdSince ? selectImportSource(state, createdSince) : selectListSource(state);
}
