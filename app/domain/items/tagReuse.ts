/** Moves a tag from a sold item to another item. */
import { createItemUpdate, type MutationDraft, type NewItem } from '../replica/mutations';
import { generateNumber } from './generatedNumbers';
import type { Duplicate } from './itemRules';
import type { TagField } from './tags';

type Tags = Pick<NewItem, TagField>;

export function isReusableTag({ field, otherItem }: Duplicate): boolean {
  return (field === 'barcodeId' || field === 'rfidTagId') && otherItem.status === 'sold';
}

/** Returns `tags` without `omitted`. Every item needs a tag, so a barcode replaces the last one. */
function omitTags(tags: Tags, omitted: Tags): Tags {
  const keepTag = (tag: string | null) =>
    tag === omitted.barcodeId || tag === omitted.rfidTagId ? null : tag;
  const rfidTagId = keepTag(tags.rfidTagId);
  return { rfidTagId, barcodeId: keepTag(tags.barcodeId) ?? (rfidTagId ? null : generateNumber()) };
}

/** Takes the tags of `item` off `soldItem`, with a reason for its history. */
export function createTagRelease(soldItem: NewItem, item: NewItem): MutationDraft {
  return createItemUpdate(soldItem, omitTags(soldItem, item), `Tag reused on ${item.productCode}`);
}

/** Returns the reason for the history of the item that gets the tags of `soldItems`, if any. */
export function formatTagReuseReason(soldItems: NewItem[]): string | undefined {
  const soldCodes = soldItems.map(soldItem => soldItem.productCode);
  return soldCodes.length > 0 ? `Tag reused from ${soldCodes.join(' and ')}` : undefined;
}
