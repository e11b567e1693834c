import { useToast } from '@app/components/overlays/ToastProvider';
import type { ItemFormOutput } from '@app/domain/items/itemForm';
import { createItemFormMutations } from '@app/domain/items/itemFormMutations';
import { listRelatedRejections, replaceRefusedMutation } from '@app/domain/replica/rejections';
import { selectItems } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import type { FormSession } from './formSession';
import type { PhotoDraft } from './usePhotoDraft';

/** Returns a function that queues the form's changes and confirms them once they are stored. */
export function useItemSaving(
  session: FormSession,
  photo: PhotoDraft,
): (values: ItemFormOutput) => Promise<void> {
  const workspace = useWorkspace();
  const showToast = useToast();

  async function queueChanges(values: ItemFormOutput): Promise<void> {
    const state = workspace.store.getState();
    const drafts = createItemFormMutations(session, values, selectItems(state));
    const { rejection } = session;
    if (rejection) {
      const related = listRelatedRejections(state.replica.rejectedMutations, rejection);
      const requeuedDrafts = replaceRefusedMutation(related, rejection.mutation, drafts);
      await workspace.queueMutations(requeuedDrafts, related);
    } else {
      await workspace.queueMutations(drafts);
    }
  }

  return async values => {
    await queueChanges(values);
    try {
      if (photo.isUnsaved) {
        await workspace.queuePhoto(session.itemId, photo.uri);
      }
      showToast(`${values.productCode} saved`);
    } catch {
      // The mutations are queued, so the form must close: a second save would repeat them.
      showToast(`${values.productCode} saved, but its photo couldn’t be. Add the photo again.`);
    }
  };
}
