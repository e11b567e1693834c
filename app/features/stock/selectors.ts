import type { Item } from '@app/api/generated';
import { sortItems } from '@app/domain/itemSorts';
import { selectItems } from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';

/** The items of the stock list, in its order. */
export const selectListedItems = (state: RootState): readonly Item[] =>
  sortItems(selectItems(state), 'newest');
