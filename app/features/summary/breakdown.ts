/** The summary's groups as rows: named, ordered, and each with the filters that list its items. */
import type { Item } from '@app/api/generated';
import { formatMetal } from '@app/domain/format';
import type { StoreData } from '@app/domain/replica/storeData';
import type { ItemFilters } from '@app/domain/stock/itemFilters';
import type { StockGrouping, StockSummary, StockTotals } from '@app/domain/stock/stockSummary';
import { formatFilterValue } from '@app/features/stock/filterValues';
import type { Tone } from '@app/theme/colors';

export type BreakdownMeasure = 'netWeightMg' | 'grossWeightMg' | 'pieceCount';

export interface BreakdownEntry {
  label: string;
  tone: Tone;
  filters: ItemFilters;
  totals: StockTotals;
  /** From 0 to 1: its measure as a fraction of the largest entry's. */
  fraction: number;
}

/** Net weight, unless most of the weighed items have only a gross weight, or none is weighed. */
export function chooseMeasure({ inStock, emptyFieldCounts }: StockSummary): BreakdownMeasure {
  const netWeightCount = inStock.itemCount - emptyFieldCounts.netWeightG;
  const grossWeightCount = inStock.itemCount - emptyFieldCounts.grossWeightG;
  if (netWeightCount > grossWeightCount / 2) {
    return 'netWeightMg';
  }
  return grossWeightCount > 0 ? 'grossWeightMg' : 'pieceCount';
}

function describeGroup(
  item: Item,
  grouping: StockGrouping,
  locations: StoreData['locations'],
): Pick<BreakdownEntry, 'label' | 'tone' | 'filters'> {
  if (grouping === 'metal') {
    return {
      label: formatMetal(item),
      tone: item.karat === null ? 'silver' : 'gold',
      filters: { metalType: [item.metalType], karat: item.karat === null ? [] : [item.karat] },
    };
  }
  const field = grouping === 'location' ? 'locationId' : 'category';
  return {
    label: formatFilterValue(field, item[field], locations),
    tone: 'accent',
    filters: { [field]: [item[field]] },
  };
}

/** Returns the largest group first. */
export function listBreakdownEntries(
  summary: StockSummary,
  grouping: StockGrouping,
  locations: StoreData['locations'],
): BreakdownEntry[] {
  const measure = chooseMeasure(summary);
  const groups = [...summary.groups[grouping]].sort(
    (first, second) => second[measure] - first[measure] || second.pieceCount - first.pieceCount,
  );
  const largestAmount = groups[0]?.[measure] || 1;

  return groups.map(({ firstItem, ...totals }) => {
    const { filters, ...appearance } = describeGroup(firstItem, grouping, locations);
    return {
      ...appearance,
      filters: { ...filters, status: ['in_stock'] },
      totals,
      fraction: totals[measure] / largestAmount,
    };
  });
}
