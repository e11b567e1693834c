import { useDeferredValue, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Item } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { EMPTY_BUCKETS } from '@app/domain/replica/buckets';
import { findSimilarItems } from '@app/domain/stock/similarItems';
import { ItemRow } from '@app/features/items/components/ItemRow';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';

export function SimilarItemsGroup({ item }: { item: Item }) {
  const navigation = useNavigation<ScreenProps<'ItemDetail'>['navigation']>();
  // The screen's first frame does not wait for the pass over the whole stock.
  const items = useDeferredValue(useAppSelector(selectItems), EMPTY_BUCKETS);
  const similarItems = useMemo(() => findSimilarItems(items, item), [items, item]);

  if (similarItems.length === 0) {
    return null;
  }
  return (
    <Group label="Similar in stock">
      {similarItems.map(similarItem => (
        <ItemRow
          key={similarItem.id}
          item={similarItem}
          onPress={() => navigation.push('ItemDetail', { itemId: similarItem.id })}
        />
      ))}
    </Group>
  );
}
