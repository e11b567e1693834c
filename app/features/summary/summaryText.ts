/** Totals in the words and forms that the user reads. */
import dayjs from 'dayjs';

import type { Store } from '@app/api/generated';
import { fromThousandths } from '@app/domain/decimals';
import {
  formatCount,
  formatDateTime,
  formatMilligrams,
  formatPrice,
  joinDetails,
} from '@app/domain/format';
import { AMOUNT_FIELDS } from '@app/domain/stock/itemFilters';
import { getFineGoldMg, type StockSummary, type StockTotals } from '@app/domain/stock/stockSummary';
import { EMPTY_FIELD_LABELS } from '@app/features/stock/filterValues';

import { listBreakdownEntries } from './breakdown';

/** `5.19 kg`, `412 g`, `3.42 g`: three significant digits, to fit a tile. */
export function formatCompactWeight(weightMg: number): string {
  const grams = Number(fromThousandths(weightMg).toPrecision(3));
  return grams < 1000 ? `${grams} g` : `${grams / 1000} kg`;
}

/** `9 days`, in calendar days. The phone's clock may be behind the server's. */
export function formatDaysSince(timestamp: string, now: Date): string {
  const dayCount = dayjs(now).startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
  return formatCount(Math.max(dayCount, 0), 'day');
}

type TotalsPhrases = Record<'items' | 'pieces' | 'gross' | 'net' | 'fine' | 'value', string>;

/** Returns each total with its unit. A weight or a value of zero gives empty text. */
export function describeTotals(totals: StockTotals, currencyNote: string): TotalsPhrases {
  const describeWeight = (weightMg: number, kind: string) =>
    weightMg > 0 ? `${formatMilligrams(weightMg)} ${kind}` : '';
  const value = fromThousandths(totals.valueThousandths);
  return {
    items: formatCount(totals.itemCount, 'item'),
    pieces: formatCount(totals.pieceCount, 'piece'),
    gross: describeWeight(totals.grossWeightMg, 'gross'),
    net: describeWeight(totals.netWeightMg, 'net'),
    fine: describeWeight(getFineGoldMg(totals), 'fine'),
    value: value > 0 ? formatPrice(value, currencyNote) : '',
  };
}

/** The summary by metal as a message, such as for an accountant. */
export function formatSummaryMessage(
  summary: StockSummary,
  { name, currencyNote }: Pick<Store, 'name' | 'currencyNote'>,
  now: Date,
): string {
  const formatSection = (title: string, totals: StockTotals) =>
    `${title}\n${joinDetails(...Object.values(describeTotals(totals, currencyNote)))}`;
  const emptyFieldLines = AMOUNT_FIELDS.filter(field => summary.emptyFieldCounts[field] > 0).map(
    field =>
      `${EMPTY_FIELD_LABELS[field]}: ${formatCount(summary.emptyFieldCounts[field], 'item')}`,
  );

  return [
    `${name}, ${formatDateTime(now)}`,
    formatSection('In stock', summary.inStock),
    ...listBreakdownEntries(summary, 'metal', {}).map(({ label, totals }) =>
      formatSection(label, totals),
    ),
    summary.missing.itemCount > 0 && formatSection('Missing, not included above', summary.missing),
    emptyFieldLines.join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
