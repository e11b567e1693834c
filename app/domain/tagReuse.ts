/** Moves a tag from a sold item to another item. */
import { generateNumber } from './generatedNumbers';
import type { Duplicate } from './itemRules';
import { createItemUpdate, type MutationDraft, type NewItem } from './mutations';
import type { TagField } from './tags';

export type Tags = Pick<NewItem, TagField>;

export function isReusableTag({ field, otherItem }: Duplicate): boolean {
  return (field === 'barcodeId' || field === 'rfidTagId') && otherItem.status === 'sold';
}

/** Returns `tags` without `omitted`. Every item needs a tag, so a barcode replaces the last one. */
export function omitTags(tags: Tags, omitted: Tags[]): Tags {
  const omittedValues = omitted.flatMap(({ barcodeId, rfidTagId }) => [barcodeId, rfidTagId]);
  const keepTag = (tag: string | null) => (omittedValues.includes(tag) ? null : tag);
  const rfidTagId = keepTag(tags.rfidTagId);
  return { rfidTagId, barcodeId: keepTag(tags.barcodeId) ?? (rfidTagId ? null : generateNumber()) };
}

/** Takes `tags` off `soldItems` and puts them on `item`, with a reason in the history of each. */
export function createTagTransfer(
  soldItems: NewItem[],
  item: NewItem,
  tags: Tags,
): MutationDraft[] {
  const soldCodes = soldItems.map(soldItem => soldItem.productCode).join(' and ');
  return [
    ...soldItems.map(soldItem =>
      createItemUpdate(soldItem, omitTags(soldItem, [tags]), `Tag reused on ${item.productCode}`),
    ),
    createItemUpdate(item, tags, `Tag reused from ${soldCodes}`),
  ];
}
