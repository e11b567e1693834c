import type { PickList } from '@app/api/generated';
import { STATUS_LABELS } from '@app/domain/format';
import type { ItemStatus } from '@app/domain/items/quantity';
import { listRecords } from '@app/domain/replica/buckets';
import { getNaturalSortKey } from '@app/domain/replica/sortedRecords';
import type { StoreData } from '@app/domain/replica/storeData';
import {
  type AmountField,
  countFieldValues,
  type FilterField,
  type FilterValue,
} from '@app/domain/stock/itemFilters';

type ValueSources = Pick<StoreData, 'items' | 'locations' | 'pickLists'>;

export const FILTER_LABELS: Record<FilterField, string> = {
  metalType: 'Metal',
  karat: 'Karat',
  colour: 'Colour',
  locationId: 'Location',
  status: 'Status',
  category: 'Category',
};

export const EMPTY_FIELD_LABELS: Record<AmountField, string> = {
  grossWeightG: 'No gross weight',
  netWeightG: 'No net weight',
  price: 'No price',
};

export function formatFilterValue(
  field: FilterField,
  value: FilterValue,
  locations: StoreData['locations'],
): string {
  if (!value) {
    return `No ${FILTER_LABELS[field].toLowerCase()}`;
  }
  switch (field) {
    case 'karat':
      return `${value}K`;
    case 'locationId':
      return locations[value]?.name ?? 'Deleted location';
    case 'status':
      return STATUS_LABELS[value as ItemStatus];
    default:
      return String(value);
  }
}

/** The values that the store has set up for `field`, in the store's order. */
function listDefinedValues(
  field: FilterField,
  { locations, pickLists }: ValueSources,
): FilterValue[] {
  const getPickListValues = (kind: PickList['kind']) =>
    pickLists.find(pickList => pickList.kind === kind)?.values ?? [];
  switch (field) {
    case 'metalType':
      return getPickListValues('metal');
    case 'karat':
      return getPickListValues('karat').map(Number);
    case 'colour':
      return getPickListValues('colour');
    case 'locationId':
      return Object.values(locations)
        .sort((first, second) => first.sortOrder - second.sortOrder)
        .map(({ id }) => id);
    case 'status':
      return Object.keys(STATUS_LABELS);
    case 'category':
      return [];
  }
}

/** In natural order, with the empty value last. */
function compareValues(first: FilterValue, second: FilterValue): number {
  if (!first || !second) {
    return first ? -1 : 1;
  }
  return getNaturalSortKey(String(first)) < getNaturalSortKey(String(second)) ? -1 : 1;
}

/**
 * Lists the values of `field` that items have, including any that was removed from its pick list,
 * then the store's values that no item has.
 */
export function listFilterValues(field: FilterField, sources: ValueSources): FilterValue[] {
  const definedValues = listDefinedValues(field, sources);
  const counts = countFieldValues(listRecords(sources.items), field);
  const usedValues = [...counts.values()].map(count => count.value).sort(compareValues);
  const usedDefinedValues = definedValues.filter(value => counts.has(value));
  return [...new Set([...usedDefinedValues, ...usedValues, ...definedValues])];
}
