/** Totals of the stock. Weights are integer milligrams and values integer thousandths. */
import type { Item } from '@app/api/generated';

import { toThousandths } from '../decimals';
import { MAX_KARAT } from '../items/metals';
import {
  type Bucket,
  type Buckets,
  countRecords,
  listBucketRecords,
  memoizeByBucket,
} from '../replica/buckets';
import { type AmountField, getCategoryKey } from './itemFilters';

export interface StockTotals {
  itemCount: number;
  pieceCount: number;
  grossWeightMg: number;
  netWeightMg: number;
  /** The sum of net weight times karat, which `getFineGoldMg` divides and rounds once. */
  karatWeightMg: number;
  valueThousandths: number;
}

export interface StockGroup extends StockTotals {
  /** Any item of the group. Its metal and karat, location or category is the group's. */
  firstItem: Item;
}

export type StockGrouping = 'metal' | 'location' | 'category';

export interface StockSummary {
  inStock: StockTotals;
  missing: StockTotals;
  /** The items in stock, in no particular order. */
  groups: Record<StockGrouping, StockGroup[]>;
  /** How many items in stock have no value in each field. */
  emptyFieldCounts: Record<AmountField, number>;
}

const ZERO_TOTALS: StockTotals = {
  itemCount: 0,
  pieceCount: 0,
  grossWeightMg: 0,
  netWeightMg: 0,
  karatWeightMg: 0,
  valueThousandths: 0,
};

export function getFineGoldMg({ karatWeightMg }: StockTotals): number {
  return Math.round(karatWeightMg / MAX_KARAT);
}

/**
 * Returns a group, not only totals, so that both arguments of `addTotals` have one hidden class.
 * Hermes caches one class per property name and function: with two, every access would miss.
 */
function createItemGroup(item: Item): StockGroup {
  const { quantity } = item;
  const netWeightMg = toThousandths(item.netWeightG) * quantity;
  return {
    itemCount: 1,
    pieceCount: quantity,
    grossWeightMg: toThousandths(item.grossWeightG) * quantity,
    netWeightMg,
    karatWeightMg: netWeightMg * (item.karat ?? 0),
    valueThousandths: toThousandths(item.price) * quantity,
    firstItem: item,
  };
}

function addTotals(sum: StockTotals, addend: StockTotals): void {
  sum.itemCount += addend.itemCount;
  sum.pieceCount += addend.pieceCount;
  sum.grossWeightMg += addend.grossWeightMg;
  sum.netWeightMg += addend.netWeightMg;
  sum.karatWeightMg += addend.karatWeightMg;
  sum.valueThousandths += addend.valueThousandths;
}

function addToGroup(groups: Map<string, StockGroup>, key: string, addend: StockGroup): void {
  const group = groups.get(key);
  if (group) {
    addTotals(group, addend);
  } else {
    groups.set(key, createItemGroup(addend.firstItem));
  }
}

export function summarizeStock(items: Buckets<Item>): StockSummary {
  const missing = { ...ZERO_TOTALS };
  const metalGroups = new Map<string, StockGroup>();
  const locationGroups = new Map<string, StockGroup>();
  const categoryGroups = new Map<string, StockGroup>();
  const emptyFieldCounts = { grossWeightG: 0, netWeightG: 0, price: 0 };

  for (const bucket of items) {
    for (const item of listBucketRecords(bucket)) {
      if (item.status === 'missing') {
        addTotals(missing, createItemGroup(item));
      } else if (item.status === 'in_stock') {
        const itemGroup = createItemGroup(item);
        addToGroup(metalGroups, `${item.karat} ${item.metalType}`, itemGroup);
        addToGroup(locationGroups, item.locationId, itemGroup);
        addToGroup(categoryGroups, getCategoryKey(item.category), itemGroup);
        emptyFieldCounts.grossWeightG += item.grossWeightG === null ? 1 : 0;
        emptyFieldCounts.netWeightG += item.netWeightG === null ? 1 : 0;
        emptyFieldCounts.price += item.price === null ? 1 : 0;
      }
    }
  }

  const groups = {
    metal: [...metalGroups.values()],
    location: [...locationGroups.values()],
    category: [...categoryGroups.values()],
  };
  const inStock = { ...ZERO_TOTALS };
  groups.location.forEach(group => addTotals(inStock, group));
  return { inStock, missing, groups, emptyFieldCounts };
}

function sumInStockWeightMg(items: readonly Item[]): number {
  let weightMg = 0;
  for (const item of items) {
    if (item.status === 'in_stock') {
      weightMg += toThousandths(item.grossWeightG) * item.quantity;
    }
  }
  return weightMg;
}

const sumBucketWeight = memoizeByBucket((bucket: Bucket<Item>) => ({
  weightMg: sumInStockWeightMg(listBucketRecords(bucket)),
}));

/** Returns the gross weight of those of `listedItems`, a subset of `items`, that are in stock. */
export function sumListedWeightMg(items: Buckets<Item>, listedItems: readonly Item[]): number {
  return listedItems.length === countRecords(items)
    ? items.reduce((sum, bucket) => sum + sumBucketWeight(bucket).weightMg, 0)
    : sumInStockWeightMg(listedItems);
}
