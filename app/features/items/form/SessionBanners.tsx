import { Banner } from '@app/components/Banner';
import { formatCount } from '@app/domain/format';
import { listRelatedRejections } from '@app/domain/replica/rejections';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';

import type { FormSession } from './formSession';

/** Says why the change was refused, or that the item has been deleted since the form opened. */
export function SessionBanners({ session: { baseItem, rejection } }: { session: FormSession }) {
  const isDeleted = useAppSelector(state => baseItem && !selectItem(state, baseItem.id));
  const otherRejectionCount = useAppSelector(({ replica }) =>
    rejection ? listRelatedRejections(replica.rejectedMutations, rejection).length - 1 : 0,
  );
  return (
    <>
      {isDeleted && (
        <Banner
          icon="trash-can-outline"
          tone="danger"
          message="This item was deleted on another phone, so changes to it will be refused."
        />
      )}
      {rejection && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={`Refused: ${rejection.message}`}
        />
      )}
      {otherRejectionCount > 0 && (
        <Banner
          icon="sync"
          tone="info"
          message={`Saving also sends ${formatCount(otherRejectionCount, 'other refused change')} to this item.`}
        />
      )}
    </>
  );
}
