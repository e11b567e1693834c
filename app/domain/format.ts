/** Values in the words and forms that the user reads, on screen and in documents. */
import dayjs from 'dayjs';

import type { Item } from '@app/api/generated';

import { fromThousandths } from './decimals';
import type { ItemStatus } from './items/quantity';

export const STATUS_LABELS: Record<ItemStatus, string> = {
  in_stock: 'In stock',
  sold: 'Sold',
  missing: 'Missing',
  archived: 'Archived',
};

// Intl.NumberFormat is not used: on Android each call crosses into Java, and a report makes 100,000.
function formatDecimal(value: number, decimalCount: number): string {
  const text = value.toFixed(decimalCount);
  // Most values need no thousands separator, and in Hermes the replacement is the slow part.
  return Math.abs(value) < 999
    ? text
    : text.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `1,248` */
export function formatInteger(value: number): string {
  return formatDecimal(value, 0);
}

/** `1 item`, `1,248 items` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** `9 of 12` */
export function formatFraction(count: number, total: number): string {
  return `${formatInteger(count)} of ${formatInteger(total)}`;
}

/** `9,412.650 g`, with a no-break space so that the unit stays on the number's line. */
export function formatWeight(grams: number): string {
  return `${formatDecimal(grams, 3)}\u00a0g`;
}

export function formatMilligrams(weightMg: number): string {
  return formatWeight(fromThousandths(weightMg));
}

/** `1,250 EUR`, `19.90 EUR`, `12.125 KWD`. A note that is a symbol goes first: `£1,250`. */
export function formatPrice(price: number, currencyNote: string): string {
  const amount = formatDecimal(price, 3).replace(/\.000$|0$/, '');
  return /^[A-Z]{0,2}[$£€¥₹]$/.test(currencyNote)
    ? `${currencyNote}${amount}`
    : `${amount} ${currencyNote}`.trim();
}

/** `Gold 18K`, `Silver` */
export function formatMetal({ metalType, karat }: Pick<Item, 'metalType' | 'karat'>): string {
  return karat === null ? metalType : `${metalType} ${karat}K`;
}

/** `RG-1042 · Gold 18K`, without the parts that are empty. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `31 Dec 2026` */
export function formatDate(timestamp: string | Date): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

/** `31 Dec 2026, 18:20` */
export function formatDateTime(timestamp: string | Date): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}

/** `Today`, `Yesterday`, `4 Jan`, `31 Dec 2026` */
export function formatRecentDate(timestamp: string): string {
  const date = dayjs(timestamp);
  const now = dayjs();
  if (date.isSame(now, 'day')) {
    return 'Today';
  }
  if (date.isSame(now.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return date.isSame(now, 'year') ? date.format('D MMM') : formatDate(timestamp);
}

/** `18:20` */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}

/** `Today 09:12`, `4 Jan 16:40` */
export function formatRecentDateTime(timestamp: string): string {
  return `${formatRecentDate(timestamp)} ${formatTime(timestamp)}`;
}
