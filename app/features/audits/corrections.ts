/** Presents the server's preview of corrections, and turns the owner's choices into a request. */
import type { Correction, CorrectionSelection, QuantityChange } from '@app/api/generated';
import {
  formatInteger,
  formatRecentDateTime,
  joinDetails,
  STATUS_LABELS,
} from '@app/domain/format';
import { getNaturalSortKey } from '@app/domain/replica/sortedRecords';

/** By `getCorrectionKey`. */
export type Selections = Record<string, CorrectionSelection | undefined>;
export type CorrectionChoice = Pick<CorrectionSelection, 'locationId' | 'quantity'>;

export const OFFLINE_REASON = 'Applying corrections needs a connection.';

const GROUP_LABELS = [
  'Will change',
  'Quantity changed since the start',
  'Found here, recorded elsewhere',
  'Found, but not in stock',
  'More than recorded',
  'Left as it is',
] as const;

const SKIP_REASONS: Record<NonNullable<Correction['skipReason']>, string> = {
  deleted: 'Deleted since the audit started',
  late_scan: 'Scanned after closing',
  counted_later: 'Counted in a later audit',
  sold: 'Sold since the audit started',
  archived: 'Archived',
  marked_missing: 'Already marked missing',
  back_in_stock: 'Back in stock since the audit started',
  moved: 'Moved since the audit started',
  already_recorded: 'Already recorded where it was found',
  location_deleted: 'Found in a location that was deleted',
};

export function getCorrectionKey({ itemId, kind }: Correction): string {
  return `${itemId}/${kind}`;
}

function getGroupLabel({
  mode,
  kind,
  current,
  proposed,
}: Correction): (typeof GROUP_LABELS)[number] {
  switch (mode) {
    case 'automatic':
      return 'Will change';
    case 'needs_quantity':
      return 'Quantity changed since the start';
    case 'skipped':
      return 'Left as it is';
    case 'optional':
      if (kind === 'over') {
        return 'More than recorded';
      }
      return current?.status === proposed?.status
        ? 'Found here, recorded elsewhere'
        : 'Found, but not in stock';
  }
}

/** Returns the groups that have corrections, each in order of product code. */
export function groupCorrections(
  corrections: Correction[],
): { label: string; rows: Correction[] }[] {
  const sortedCorrections = corrections
    .map(correction => ({ correction, sortKey: getNaturalSortKey(correction.productCode) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ correction }) => correction);
  return GROUP_LABELS.map(label => ({
    label,
    rows: sortedCorrections.filter(correction => getGroupLabel(correction) === label),
  })).filter(group => group.rows.length > 0);
}

export function canChooseLocation({ mode, kind }: Correction): boolean {
  return mode === 'optional' && (kind === 'unexpected' || kind === 'misplaced');
}

export function createSelection(
  correction: Correction,
  choice: CorrectionChoice,
): CorrectionSelection {
  const { itemId, kind, current } = correction;
  return { itemId, kind, baseQuantity: current?.quantity, ...choice };
}

/** Ignores a selection that was made on an earlier preview and no longer fits `correction`. */
export function findSelection(
  correction: Correction,
  selections: Selections,
): CorrectionSelection | undefined {
  const selection = selections[getCorrectionKey(correction)];
  const selectedMode = selection?.quantity === undefined ? 'optional' : 'needs_quantity';
  return correction.mode === selectedMode &&
    selection?.baseQuantity === correction.current?.quantity
    ? selection
    : undefined;
}

function describeQuantity(quantity: number, newQuantity: number): string {
  return quantity === newQuantity
    ? `Quantity stays ${formatInteger(quantity)}`
    : `Quantity ${formatInteger(quantity)} → ${formatInteger(newQuantity)}`;
}

/** Says what happens to the item's status and quantity, or why nothing does. */
export function describeCorrection(
  correction: Correction,
  selection?: CorrectionSelection,
): string {
  const { skipReason, current, proposed } = correction;
  if (skipReason || !current) {
    return SKIP_REASONS[skipReason ?? 'deleted'];
  }
  const quantity = selection?.quantity ?? proposed?.quantity ?? current.quantity;
  let status = proposed?.status ?? current.status;
  // The server sets the status from an entered quantity: pieces that are written off are missing.
  if (selection?.quantity) {
    status = 'in_stock';
  } else if (selection?.quantity === 0 && status === 'in_stock') {
    status = 'missing';
  }
  return joinDetails(
    status !== current.status && `${STATUS_LABELS[current.status]} → ${STATUS_LABELS[status]}`,
    (!proposed || quantity !== current.quantity) && describeQuantity(current.quantity, quantity),
  );
}

/** `−3 Sold · Today 09:12` */
export function describeQuantityChange({ delta, reason, at }: QuantityChange): string {
  const signedDelta = `${delta < 0 ? '−' : '+'}${formatInteger(Math.abs(delta))}`;
  return joinDetails(`${signedDelta} ${reason}`, formatRecentDateTime(at));
}
