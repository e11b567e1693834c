/** An audit's expected and missing gross weight and value. */
import type { AuditLine } from '@app/api/generated';

import { toThousandths } from '../decimals';
import { formatMetal } from '../format';
import { type Bucket, type Buckets, listBucketRecords, memoizeByBucket } from '../replica/buckets';

export interface WeightTotals {
  expectedMg: number;
  missingMg: number;
  missingQty: number;
  expectedValueThousandths: number;
  missingValueThousandths: number;
  /** Expected lines that have no weight. */
  unweighedLineCount: number;
  /** Expected lines that have no price, and those of them that have missing pieces. */
  unpricedLineCount: number;
  unpricedMissingLineCount: number;
}

export interface MetalTotals extends WeightTotals {
  /** `Gold 18K` */
  metal: string;
}

export interface AuditWeights {
  /** Heaviest first. */
  metals: MetalTotals[];
  total: WeightTotals;
}

const ZERO_TOTALS: WeightTotals = {
  expectedMg: 0,
  missingMg: 0,
  missingQty: 0,
  expectedValueThousandths: 0,
  missingValueThousandths: 0,
  unweighedLineCount: 0,
  unpricedLineCount: 0,
  unpricedMissingLineCount: 0,
};

/** Pieces that were sold during the audit are no loss. */
export function getMissingQuantity(line: AuditLine): number {
  return Math.max(0, line.expectedQty - line.countedQty - line.soldQty);
}

export function getLineTotals(line: AuditLine): WeightTotals {
  const missingQty = getMissingQuantity(line);
  const unitMg = toThousandths(line.grossWeightG);
  const priceThousandths = toThousandths(line.price);
  return {
    expectedMg: unitMg * line.expectedQty,
    missingMg: unitMg * missingQty,
    missingQty,
    expectedValueThousandths: priceThousandths * line.expectedQty,
    missingValueThousandths: priceThousandths * missingQty,
    unweighedLineCount: Number(line.grossWeightG === null),
    unpricedLineCount: Number(line.price === null),
    unpricedMissingLineCount: Number(line.price === null && missingQty > 0),
  };
}

function addTotals(sum: WeightTotals, addend: WeightTotals): WeightTotals {
  sum.expectedMg += addend.expectedMg;
  sum.missingMg += addend.missingMg;
  sum.missingQty += addend.missingQty;
  sum.expectedValueThousandths += addend.expectedValueThousandths;
  sum.missingValueThousandths += addend.missingValueThousandths;
  sum.unweighedLineCount += addend.unweighedLineCount;
  sum.unpricedLineCount += addend.unpricedLineCount;
  sum.unpricedMissingLineCount += addend.unpricedMissingLineCount;
  return sum;
}

function addToMetal(sums: Map<string, WeightTotals>, metal: string, addend: WeightTotals): void {
  const sum = sums.get(metal);
  if (sum) {
    addTotals(sum, addend);
  } else {
    sums.set(metal, { ...addend });
  }
}

const sumBucket = memoizeByBucket((bucket: Bucket<AuditLine>) => {
  const sums = new Map<string, WeightTotals>();
  for (const line of listBucketRecords(bucket)) {
    if (line.isExpected) {
      addToMetal(sums, formatMetal(line), getLineTotals(line));
    }
  }
  return sums;
});

export function computeAuditWeights(lines: Buckets<AuditLine>): AuditWeights {
  const sums = new Map<string, WeightTotals>();
  for (const bucket of lines) {
    sumBucket(bucket).forEach((totals, metal) => addToMetal(sums, metal, totals));
  }
  const metals = [...sums]
    .map(([metal, totals]) => ({ ...totals, metal }))
    .sort(
      (first, second) =>
        second.expectedMg - first.expectedMg || (first.metal < second.metal ? -1 : 1),
    );
  return { metals, total: metals.reduce(addTotals, { ...ZERO_TOTALS }) };
}

/** False for a store that records neither weights nor prices. */
export function hasWeightOrValue({ total }: AuditWeights): boolean {
  return total.expectedMg > 0 || total.missingValueThousandths > 0;
}
