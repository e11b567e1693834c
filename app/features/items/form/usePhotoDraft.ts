import { useState } from 'react';

import { usePhotoUri } from '@app/sync/usePhotoUri';

import type { FormSession } from './formSession';

export interface PhotoDraft {
  /** The photo that the item has after saving. */
  uri: string | null;
  /** Whether the user has picked or removed a photo. */
  isChanged: boolean;
  /** Whether saving must queue `uri`, which it also must for the copy in a duplicate. */
  isUnsaved: boolean;
  setUri: (uri: string | null) => void;
}

export function usePhotoDraft({ itemId, duplicatedItemId }: FormSession): PhotoDraft {
  const initialUri = usePhotoUri(
    duplicatedItemId ?? itemId,
    duplicatedItemId ? 'full' : 'thumbnail',
  );
  const [chosenUri, setUri] = useState<string | null>();
  const uri = chosenUri === undefined ? initialUri : chosenUri;
  const isChanged = uri !== initialUri;
  return { uri, isChanged, isUnsaved: duplicatedItemId ? uri !== null : isChanged, setUri };
}
