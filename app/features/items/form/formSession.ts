/** What the item form starts from in each of its modes. */
import { v4 as uuidv4 } from 'uuid';

import type { Item } from '@app/api/generated';
import {
  createItemFormValues,
  type ItemFormOutput,
  type ItemFormTarget,
  type ItemFormValues,
} from '@app/domain/items/itemForm';
import type { NewItem, RejectedMutation } from '@app/domain/replica/mutations';
import { listRelatedRejections } from '@app/domain/replica/rejections';
import type { StackRoutes } from '@app/navigation/routes';
import { selectItem, selectLocations } from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';

/** Fixed when the form opens, so that no sync changes what the user is typing. */
export interface FormSession extends ItemFormTarget {
  title: string;
  initialValues: ItemFormValues;
  /** The scanned tag that the form opened with. */
  prefilledTag?: string;
  /** The item whose photo the new item gets a copy of. */
  duplicatedItemId?: string;
  /** The refused change that the form corrects. */
  rejection?: RejectedMutation;
  /** True after "Save and add another". */
  isFollowUp?: boolean;
}

function createNewItemSession(fields: Partial<NewItem>): FormSession {
  return { title: 'New item', itemId: uuidv4(), initialValues: createItemFormValues(fields) };
}

function createEditSession(baseItem: Item, changes: Partial<NewItem> = {}): FormSession {
  const initialValues = createItemFormValues({ ...baseItem, ...changes });
  return { title: 'Edit item', itemId: baseItem.id, baseItem, initialValues };
}

function createDuplicateSession(item: Item): FormSession {
  const { productCode, productNo, barcodeId, rfidTagId, certificateNo, quantity, ...copied } = item;
  return { ...createNewItemSession(copied), duplicatedItemId: item.id };
}

function createFixSession(state: RootState, mutationId: string): FormSession | undefined {
  const { rejectedMutations } = state.replica;
  const chosen = rejectedMutations.find(({ mutation }) => mutation.id === mutationId);
  const related = chosen ? listRelatedRejections(rejectedMutations, chosen) : [];
  // No change to an item can succeed until its refused creation is corrected.
  const rejection = related.find(({ mutation }) => mutation.type === 'createItem') ?? chosen;
  const mutation = rejection?.mutation;
  const fix = { title: 'Fix item', rejection };

  if (mutation?.type === 'createItem') {
    return { ...createNewItemSession(mutation.item), ...fix, itemId: mutation.item.id };
  }
  if (mutation?.type === 'updateItem') {
    const item = selectItem(state, mutation.itemId);
    return item && { ...createEditSession(item, mutation.changes), ...fix };
  }
  return undefined;
}

/** Returns undefined if the item that `params` name has been deleted. */
export function createFormSession(
  state: RootState,
  params: StackRoutes['ItemForm'],
): FormSession | undefined {
  if (params.mode === 'fix') {
    return createFixSession(state, params.rejectedMutationId);
  }
  if (params.mode === 'create') {
    const { prefilledTag } = params;
    const locations = selectLocations(state);
    const session = createNewItemSession({
      locationId: locations.length === 1 ? locations[0]?.id : undefined,
      ...(prefilledTag && { [prefilledTag.field]: prefilledTag.tag }),
    });
    return { ...session, prefilledTag: prefilledTag?.tag };
  }
  const item = selectItem(state, params.itemId);
  return item && (params.mode === 'edit' ? createEditSession(item) : createDuplicateSession(item));
}

/** Keeps what the pieces of one delivery have in common. */
export function createFollowUpSession(savedValues: ItemFormOutput): FormSession {
  const { category, metalType, karat, colour, locationId } = savedValues;
  const session = createNewItemSession({ category, metalType, karat, colour, locationId });
  return { ...session, isFollowUp: true };
}
