import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';

import type { Item } from '@app/api/generated';
import { GroupCell } from '@app/components/Group';
import type { Buckets } from '@app/domain/replica/buckets';
import { searchItems } from '@app/domain/search/searchItems';
import { filterItems } from '@app/domain/stock/itemFilters';
import { sumListedWeightMg } from '@app/domain/stock/stockSummary';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';
import type { StockQuery } from '@app/redux/stockQuerySlice';

import { selectStockQuery } from '../selectors';
import { ADD_BUTTON_INSET, AddItemButton } from './AddItemButton';
import { ItemCard } from './ItemCard';
import { NoMatches } from './NoMatches';
import { StockListHeader } from './StockListHeader';

interface QueryResultsProps {
  items: Buckets<Item>;
  query: StockQuery;
}

const QueryResults = memo(function QueryResults({ items, query }: QueryResultsProps) {
  const { text, sort, filters, layout } = query;
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const matches = useMemo(() => searchItems(items, text, sort), [items, text, sort]);
  const listedItems = useMemo(() => filterItems(matches, filters), [matches, filters]);
  const weightMg = useMemo(() => sumListedWeightMg(items, listedItems), [items, listedItems]);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    const openItem = () => navigation.navigate('ItemDetail', { itemId: item.id });
    return layout === 'grid' ? (
      <ItemCard item={item} isFirstColumn={index % 2 === 0} onPress={openItem} />
    ) : (
      <GroupCell isFirst={index === 0} isLast={index === listedItems.length - 1}>
        <ItemRow item={item} onPress={openItem} />
      </GroupCell>
    );
  }

  if (listedItems.length === 0) {
    return <NoMatches text={text} filters={filters} />;
  }
  return (
    <>
      <FlashList
        key={layout}
        ref={listRef}
        data={listedItems}
        numColumns={layout === 'grid' ? 2 : 1}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        ListHeaderComponent={<StockListHeader itemCount={listedItems.length} weightMg={weightMg} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <AddItemButton />
    </>
  );
});

/** Follows the query in a background render, so that typing does not wait for the list. */
export function StockList() {
  const items = useDeferredValue(useAppSelector(selectItems));
  const query = useDeferredValue(useAppSelector(selectStockQuery));
  return <QueryResults items={items} query={query} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_INSET },
});
