import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { Sheet } from '@app/components/overlays/Sheet';
import { formatCount, formatInteger } from '@app/domain/format';
import { searchItems } from '@app/domain/search/searchItems';
import {
  countFieldValues,
  type FilterField,
  filterItems,
  type FilterValue,
  getFilterKey,
} from '@app/domain/stock/itemFilters';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectStoreData } from '@app/redux/selectors';
import { stockFiltersChanged } from '@app/redux/stockQuerySlice';

import { FILTER_LABELS, formatFilterValue, listFilterValues } from '../filterValues';
import { selectStockQuery } from '../selectors';

interface OptionRowProps {
  label: string;
  itemCount: number;
  isChecked: boolean;
  onPress: () => void;
}

function OptionRow({ label, itemCount, ...rowProps }: OptionRowProps) {
  return (
    <ChoiceRow
      role="checkbox"
      aria-label={`${label}, ${formatCount(itemCount, 'item')}`}
      title={label}
      titleColor={itemCount === 0 ? 'secondaryText' : 'text'}
      value={formatInteger(itemCount)}
      {...rowProps}
    />
  );
}

/** The values of one field, each with its count under the search and the other filters. */
export function FilterSheet({ field, onClose }: { field: FilterField; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const storeData = useAppSelector(selectStoreData);
  const { text, sort, filters } = useAppSelector(selectStockQuery);
  const otherFilters = useAppSelector(
    state => ({ ...selectStockQuery(state).filters, [field]: undefined }),
    shallowEqual,
  );

  const values = useMemo(() => listFilterValues(field, storeData), [field, storeData]);
  const matches = useMemo(
    () => filterItems(searchItems(storeData.items, text, sort), otherFilters),
    [storeData.items, text, sort, otherFilters],
  );
  const counts = useMemo(() => countFieldValues(matches, field), [matches, field]);
  const selectedValues = filters[field] ?? [];

  function selectValues(newValues: FilterValue[]): void {
    dispatch(stockFiltersChanged({ [field]: newValues }));
  }

  return (
    <Sheet title={FILTER_LABELS[field]} closeLabel="Done" onClose={onClose}>
      <OptionRow
        label={`Any ${FILTER_LABELS[field].toLowerCase()}`}
        itemCount={matches.length}
        isChecked={selectedValues.length === 0}
        onPress={() => selectValues([])}
      />
      {values.map(value => {
        const key = getFilterKey(field, value);
        const otherValues = selectedValues.filter(other => getFilterKey(field, other) !== key);
        const isChecked = otherValues.length < selectedValues.length;
        return (
          <OptionRow
            key={String(key)}
            label={formatFilterValue(field, value, storeData.locations)}
            itemCount={counts.get(key)?.itemCount ?? 0}
            isChecked={isChecked}
            onPress={() => selectValues(isChecked ? otherValues : [...otherValues, value])}
          />
        );
      })}
    </Sheet>
  );
}
