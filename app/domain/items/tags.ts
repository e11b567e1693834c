/** The canonical form of a tag. `test-vectors/tags.json` keeps it equal to the server's. */

export const MAX_TAG_LENGTH = 128;

export type TagField = 'rfidTagId' | 'barcodeId';

const INVISIBLE_CHARACTERS = /[\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
// AIM symbology identifiers, such as `]C1`, which some readers send before the data.
const SYMBOLOGY_PREFIX = /^(\][A-Z][0-9A-Z] ?)+/;
const ZERO_PADDED_UPC_A = /^0\d{12}$/;

function hasValidCheckDigit(ean13: string): boolean {
  const weightedDigits = [...ean13].map((digit, index) => Number(digit) * (index % 2 ? 3 : 1));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

export function normalizeTag(text: string): string {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
  const tag = visibleText.toUpperCase().replace(SYMBOLOGY_PREFIX, '');
  // iOS reports a UPC-A label as an EAN-13 with a leading zero; Android reports its 12 digits.
  return ZERO_PADDED_UPC_A.test(tag) && hasValidCheckDigit(tag) ? tag.slice(1) : tag;
}
