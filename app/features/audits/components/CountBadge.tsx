import type { AuditLine } from '@app/api/generated';
import { Badge } from '@app/components/Badge';
import { formatFraction, formatInteger } from '@app/domain/format';

/** False for a single piece, which is either found or not. */
export function hasCountBadge({ isExpected, expectedQty, countedQty }: AuditLine): boolean {
  return countedQty > 1 || (isExpected && expectedQty !== 1);
}

export function CountBadge({ line }: { line: AuditLine }) {
  const { isExpected, countedQty, expectedQty } = line;
  if (!hasCountBadge(line)) {
    return null;
  }
  if (!isExpected) {
    return <Badge label={`×${formatInteger(countedQty)}`} tone="info" />;
  }
  const mismatchTone = countedQty === 0 ? 'silver' : 'warning';
  return (
    <Badge
      label={formatFraction(countedQty, expectedQty)}
      tone={countedQty === expectedQty ? 'success' : mismatchTone}
    />
  );
}
