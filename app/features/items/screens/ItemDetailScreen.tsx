import { useState } from 'react';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { Screen } from '@app/components/screen/Screen';
import { TextButton } from '@app/components/TextButton';
import { SimilarItemsGroup } from '@app/features/stock/components/SimilarItemsGroup';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';

import { AbsentItemState } from '../detail/AbsentItemState';
import { ActionTiles } from '../detail/ActionTiles';
import { DetailsGroup, NotesGroup, TagsGroup } from '../detail/FieldGroups';
import { ItemBanners } from '../detail/ItemBanners';
import { ItemHeading } from '../detail/ItemHeading';
import { ManageGroup } from '../detail/ManageGroup';
import { HistoryGroup } from '../history/HistoryGroup';

/** Names the tab that lies directly below this screen, if one does. */
function getBackLabel({ navigation, route }: ScreenProps<'ItemDetail'>): string {
  const { routes } = navigation.getState();
  const previousRoute = routes[routes.findIndex(({ key }) => key === route.key) - 1];
  return previousRoute?.name === 'Tabs'
    ? (getFocusedRouteNameFromRoute(previousRoute) ?? 'Stock')
    : 'Back';
}

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const item = useAppSelector(state => selectItem(state, itemId));
  const [backLabel] = useState(() => getBackLabel({ navigation, route }));

  if (!item) {
    return (
      <Screen backLabel={backLabel}>
        <AbsentItemState itemId={itemId} />
      </Screen>
    );
  }
  return (
    <Screen
      title={item.productCode}
      backLabel={backLabel}
      actions={
        <TextButton
          label="Edit"
          onPress={() => navigation.push('ItemForm', { mode: 'edit', itemId })}
        />
      }
    >
      <ItemBanners item={item} />
      <ItemHeading item={item} />
      <ActionTiles item={item} />
      <DetailsGroup item={item} />
      <TagsGroup item={item} />
      <NotesGroup item={item} />
      <SimilarItemsGroup item={item} />
      <HistoryGroup itemId={itemId} />
      <ManageGroup item={item} />
    </Screen>
  );
}
