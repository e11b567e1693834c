import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@app/components/ChoiceRow';
import { Icon } from '@app/components/Icon';
import { Sheet } from '@app/components/overlays/Sheet';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { ItemSort } from '@app/domain/stock/itemSorts';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { stockQueryChanged } from '@app/redux/stockQuerySlice';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import { selectStockQuery } from '../selectors';

const SORT_OPTIONS: { sort: ItemSort; label: string; detail: string }[] = [
  { sort: 'newest', label: 'Newest', detail: 'Last added first' },
  { sort: 'code', label: 'Code', detail: 'A to Z, lowest number first' },
  { sort: 'quantity', label: 'Quantity', detail: 'Most pieces first' },
];

export function SortButton() {
  const dispatch = useAppDispatch();
  const currentSort = useAppSelector(state => selectStockQuery(state).sort);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentLabel = SORT_OPTIONS.find(option => option.sort === currentSort)?.label;

  function selectSort(sort: ItemSort): void {
    setIsSheetOpen(false);
    dispatch(stockQueryChanged({ sort }));
  }

  return (
    <>
      <Touchable
        aria-label={`Sort: ${currentLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="swap-vertical" size={16} color="accent" />
        <Text variant="detailMedium" color="accent">
          {currentLabel}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Sort by" onClose={() => setIsSheetOpen(false)}>
          {SORT_OPTIONS.map(({ sort, label, detail }) => (
            <ChoiceRow
              key={sort}
              role="radio"
              title={label}
              detail={detail}
              isChecked={sort === currentSort}
              onPress={() => selectSort(sort)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
