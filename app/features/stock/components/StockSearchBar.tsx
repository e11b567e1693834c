import { useEffect, useState } from 'react';

import { SearchBar } from '@app/components/SearchBar';
import { indexBucket } from '@app/domain/search/searchIndex';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';
import { stockQueryChanged } from '@app/redux/stockQuerySlice';

import { selectStockQuery } from '../selectors';

const BUCKETS_PER_TASK = 8;

/** Builds the search index in short tasks, so that the first keystroke does not build all of it. */
function useBackgroundIndexing(isEnabled: boolean): void {
  const items = useAppSelector(selectItems);

  useEffect(() => {
    const pendingBuckets = isEnabled ? [...items] : [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    function indexNextBuckets(): void {
      pendingBuckets.splice(0, BUCKETS_PER_TASK).forEach(indexBucket);
      if (pendingBuckets.length > 0) {
        timer = setTimeout(indexNextBuckets, 0);
      }
    }
    indexNextBuckets();
    return () => clearTimeout(timer);
  }, [isEnabled, items]);
}

export function StockSearchBar() {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => selectStockQuery(state).text);
  const [isFocused, setIsFocused] = useState(false);
  useBackgroundIndexing(isFocused);

  return (
    <SearchBar
      placeholder={isFocused ? 'Try “22k bangles 18-22g”' : 'Code, name or tag'}
      value={text}
      onChangeText={newText => dispatch(stockQueryChanged({ text: newText }))}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
