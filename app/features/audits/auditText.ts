/** How the screens and the PDF describe an audit. */
import dayjs from 'dayjs';

import type { Audit } from '@app/api/generated';
import type { WeightTotals } from '@app/domain/audits/auditWeights';
import type { AuditCounts, LineResult } from '@app/domain/audits/counting';
import { formatCount, formatDateTime, formatRecentDateTime, formatTime } from '@app/domain/format';
import type { StoreData } from '@app/domain/replica/storeData';

export const RESULT_LABELS: Record<LineResult, string> = {
  pending: 'Not counted yet',
  found: 'Found',
  short: 'Short',
  missing: 'Missing',
  unexpected: 'Unexpected',
};

/** `Started today 08:30`, `31 Dec 2026, 17:05 – 18:20` */
export function formatAuditPeriod({ startedAt, closedAt }: Audit): string {
  if (closedAt === null) {
    return `Started ${formatRecentDateTime(startedAt).replace(/^./, first => first.toLowerCase())}`;
  }
  const formatEnd = dayjs(closedAt).isSame(startedAt, 'day') ? formatTime : formatDateTime;
  return `${formatDateTime(startedAt)} – ${formatEnd(closedAt)}`;
}

/** `31 Dec 2026, 18:20 by owner@example.com` */
export function formatClosing({ closedAt, closedByEmail }: Audit): string {
  return closedAt === null ? '' : `${formatDateTime(closedAt)} by ${closedByEmail}`;
}

/** Names the locations, or counts them if there are more than `maxNameCount`. */
export function formatScope(
  { scopeLocationIds }: Audit,
  locationsById: StoreData['locations'],
  maxNameCount: number,
): string {
  if (scopeLocationIds.length === 0) {
    return 'All locations';
  }
  const names = scopeLocationIds.map(id => locationsById[id]?.name);
  return names.length > maxNameCount || names.includes(undefined)
    ? formatCount(names.length, 'location')
    : names.join(', ');
}

export function getCloseWarning({ missingCount, shortCount }: AuditCounts): string {
  const outcomes = [
    missingCount > 0 && `${formatCount(missingCount, 'item')} will be reported missing`,
    shortCount > 0 && `${formatCount(shortCount, 'item is', 'items are')} short`,
  ].filter(Boolean);
  const outcome = outcomes.join(', and ') || 'Nothing is missing';
  return `${outcome}. Scans that other phones have not sent yet will not count.`;
}

/** Says what the weights and the value leave out. */
export function getWeightsFootnote(total: WeightTotals): string {
  return [
    'Pieces sold during the audit are not counted as a loss.',
    total.unweighedLineCount > 0 &&
      `${formatCount(total.unweighedLineCount, 'item has', 'items have')} no weight.`,
    total.missingValueThousandths > 0 &&
      total.unpricedMissingLineCount > 0 &&
      `${formatCount(total.unpricedMissingLineCount, 'missing item has', 'missing items have')} no price.`,
  ]
    .filter(Boolean)
    .join(' ');
}
