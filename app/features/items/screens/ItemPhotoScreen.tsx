import { EmptyState } from '@app/components/EmptyState';
import { ModalScreen } from '@app/components/screen/Screen';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';
import { usePhotoUri } from '@app/sync/usePhotoUri';

import { ZoomableImage } from '../components/ZoomableImage';

export function ItemPhotoScreen({ route }: ScreenProps<'ItemPhoto'>) {
  const { itemId } = route.params;
  const item = useAppSelector(state => selectItem(state, itemId));
  const thumbnailUri = usePhotoUri(itemId, 'thumbnail');
  // The thumbnail stands in until the full size is downloaded.
  const uri = usePhotoUri(itemId, 'full') ?? thumbnailUri;

  return (
    <ModalScreen title={item?.name} closeLabel="Close" isScrollable={false}>
      {item && uri ? (
        <ZoomableImage uri={uri} label={`Photo of ${item.name}`} />
      ) : (
        <EmptyState icon="image-off-outline" tone="silver" title="This photo was removed" />
      )}
    </ModalScreen>
  );
}
