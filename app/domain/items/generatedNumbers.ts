const MIN_NUMBER = 10_000_000;
const NUMBER_COUNT = 90_000_000;

/**
 * Returns 8 digits for a barcode or a product number. They are random, so that two offline phones
 * do not collide, and the first is not 0, which a spreadsheet would drop.
 */
export function generateNumber(): string {
  return String(MIN_NUMBER + Math.floor(Math.random() * NUMBER_COUNT));
}
