import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { GroupCell, GroupLabel } from '@app/components/Group';
import { Screen } from '@app/components/screen/Screen';
import { formatCount } from '@app/domain/format';
import { ItemRow } from '@app/features/items/components/ItemRow';
import { useAppSelector } from '@app/redux/hooks';

import { AddItemButton } from '../components/AddItemButton';
import { EmptyStock } from '../components/EmptyStock';
import { selectListedItems } from '../selectors';

export function StockScreen() {
  const navigation = useNavigation();
  const items = useAppSelector(selectListedItems);

  if (items.length === 0) {
    return (
      <Screen title="Stock" hasLargeTitle>
        <EmptyStock />
      </Screen>
    );
  }
  return (
    <Screen title="Stock" hasLargeTitle isScrollable={false}>
      <GroupLabel label={formatCount(items.length, 'item')} />
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <GroupCell isFirst={index === 0} isLast={index === items.length - 1}>
            <ItemRow
              item={item}
              onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
            />
          </GroupCell>
        )}
      />
      <AddItemButton />
    </Screen>
  );
}
