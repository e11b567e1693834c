/** Weights and prices have at most three decimals. Sums use integer thousandths, which are exact. */

export function toThousandths(value: number | null): number {
  return Math.round((value ?? 0) * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}
