import { z } from 'zod';

import { MAX_TAG_LENGTH, normalizeTag, type TagField } from '../items/tags';

/** One read of a normalised tag. `timestampMs` is the native time of the reader's last keystroke. */
export type Scan =
  | { source: 'reader'; tag: string; timestampMs: number }
  | { source: 'camera' | 'typed'; tag: string };

export const scannedTagSchema = z
  .string()
  .overwrite(normalizeTag)
  .min(1, 'Enter a tag')
  .max(MAX_TAG_LENGTH, `A tag has at most ${MAX_TAG_LENGTH} characters`);

/** Returns the field that an unregistered tag is offered for. */
export function getDefaultTagField(scan: Scan): TagField {
  return scan.source === 'camera' ? 'barcodeId' : 'rfidTagId';
}
