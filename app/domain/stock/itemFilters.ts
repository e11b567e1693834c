import type { Item } from '@app/api/generated';

import { memoizeByText } from '../search/words';

export type FilterField = 'metalType' | 'karat' | 'colour' | 'locationId' | 'status' | 'category';
export type FilterValue = Item[FilterField];
export type AmountField = 'grossWeightG' | 'netWeightG' | 'price';

/** An item passes if it has one of the listed values in each field that lists any. */
export interface ItemFilters extends Partial<Record<FilterField, FilterValue[]>> {
  /** Passes only the items that have no value in this field. */
  emptyField?: AmountField;
}

export interface ValueCount {
  value: FilterValue;
  itemCount: number;
}

export const FILTER_FIELDS: readonly FilterField[] = [
  'metalType',
  'karat',
  'colour',
  'locationId',
  'status',
  'category',
];

export const AMOUNT_FIELDS: readonly AmountField[] = ['grossWeightG', 'netWeightG', 'price'];

/** Categories are typed freely, so `Ring` and `ring` are one. */
export const getCategoryKey = memoizeByText(category => category.toLowerCase());

/** Returns what two values of `field` have in common if they count as the same. */
export function getFilterKey(field: FilterField, value: FilterValue): FilterValue {
  return field === 'category' && typeof value === 'string' ? getCategoryKey(value) : value;
}

export function listActiveFields(filters: ItemFilters): FilterField[] {
  return FILTER_FIELDS.filter(field => filters[field]?.length);
}

export function hasActiveFilters(filters: ItemFilters): boolean {
  return filters.emptyField !== undefined || listActiveFields(filters).length > 0;
}

type ItemPredicate = (item: Item) => boolean;

function createFieldPredicate(field: FilterField, values: FilterValue[] = []): ItemPredicate {
  const keys = values.map(value => getFilterKey(field, value));
  if (field === 'category') {
    return item => keys.includes(getCategoryKey(item.category));
  }
  const [firstKey] = keys;
  // In Hermes, a call of `includes` per item makes a pass about 40% slower.
  return keys.length === 1 ? item => item[field] === firstKey : item => keys.includes(item[field]);
}

export function filterItems(items: readonly Item[], filters: ItemFilters): readonly Item[] {
  const { emptyField } = filters;
  const predicates = listActiveFields(filters).map(field =>
    createFieldPredicate(field, filters[field]),
  );
  if (emptyField) {
    predicates.push(item => item[emptyField] === null);
  }
  return predicates.reduce((passedItems, predicate) => passedItems.filter(predicate), items);
}

/** Counts the items that have each value of `field`, by `getFilterKey`. */
export function countFieldValues(
  items: readonly Item[],
  field: FilterField,
): Map<FilterValue, ValueCount> {
  const counts = new Map<FilterValue, ValueCount>();
  for (const { [field]: value } of items) {
    const key = getFilterKey(field, value);
    const count = counts.get(key);
    if (count) {
      count.itemCount += 1;
    } else {
      counts.set(key, { value, itemCount: 1 });
    }
  }
  return counts;
}
