/** Reads numbers as people type them, with a point or a comma before the decimals. */

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Captures the integer part, its group separator and the decimals. Two-digit groups are Indian.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Returns null for empty text and NaN for no number. A lone point or comma starts the decimals. */
export function parseDecimal(text: string): number | null {
  if (text === '') {
    return null;
  }
  if (UNGROUPED_NUMBER.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, integerPart, , decimals = ''] = GROUPED_NUMBER.exec(text) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${decimals}`) : NaN;
}

/** Whether the separator could mark thousands as well as decimals, as in `1,250` and `1.250`. */
export function isAmbiguousDecimal(text: string): boolean {
  return UNGROUPED_NUMBER.test(text) && GROUPED_NUMBER.test(text);
}

/** Returns text that has one reading: 12.125 gives `12.1250`. */
export function formatUnambiguousDecimal(value: number): string {
  const text = String(value);
  return isAmbiguousDecimal(text) ? `${text}0` : text;
}
