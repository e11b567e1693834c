import { skipToken, useQuery } from '@tanstack/react-query';

import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectItem } from '@app/redux/selectors';

import { useWorkspace } from './hooks';
import type { PhotoSize } from './PhotoSync';

/** Returns the local URI of an item's photo, queued or downloaded, or null while there is none. */
export function usePhotoUri(itemId: string, size: PhotoSize): string | null {
  const { context, photos } = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const photoUrl = useAppSelector(state => selectItem(state, itemId)?.photoUrl);
  const queuedPhoto = useAppSelector(state =>
    state.replica.photoQueue.find(photo => photo.itemId === itemId && !photo.rejectionMessage),
  );

  let findUri: (() => Promise<string | null>) | null = null;
  if (queuedPhoto?.path) {
    const { path } = queuedPhoto;
    findUri = () => context.device.files.findFile(path);
  } else if (photoUrl && !queuedPhoto) {
    findUri = () => photos.getPhotoUri(photoUrl, size);
  }

  const { data } = useQuery({
    // `isOffline` makes a failed download run again on reconnection.
    queryKey: ['photo', itemId, size, queuedPhoto?.path ?? photoUrl, isOffline],
    queryFn: findUri ?? skipToken,
    // List rows are recycled, so only the same item's previous photo may stand in.
    placeholderData: (uri, query) => (query?.queryKey[1] === itemId ? uri : undefined),
  });
  return (findUri && data) ?? null;
}
