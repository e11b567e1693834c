import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Item } from '@app/api/generated';
import { Banner } from '@app/components/Banner';
import { formatCount } from '@app/domain/format';
import { listItemRejections } from '@app/domain/replica/rejections';
import { useAppSelector } from '@app/redux/hooks';

import { StatusSheet } from './StatusSheet';

/** What needs the user's attention: a refused change, or a missing piece that may be in hand. */
export function ItemBanners({ item }: { item: Item }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rejectionCount = useAppSelector(
    ({ replica }) => listItemRejections(replica.rejectedMutations, item.id).length,
  );
  return (
    <>
      {rejectionCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={`${formatCount(rejectionCount, 'refused change')} to this item`}
          note="Review"
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {item.status === 'missing' && (
        <Banner
          icon="magnify"
          tone="warning"
          message="Has it turned up?"
          note="Set status"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <StatusSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
