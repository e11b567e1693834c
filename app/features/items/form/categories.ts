import type { Item } from '@app/api/generated';
import {
  type Bucket,
  type Buckets,
  listBucketRecords,
  memoizeByBucket,
} from '@app/domain/replica/buckets';

const COMMON_CATEGORIES = [
  'Ring',
  'Earrings',
  'Necklace',
  'Pendant',
  'Chain',
  'Bracelet',
  'Bangle',
  'Brooch',
  'Anklet',
  'Cufflinks',
  'Watch',
  'Coin',
];
const MAX_SUGGESTION_COUNT = 16;

const countBucketCategories = memoizeByBucket((bucket: Bucket<Item>) => {
  const counts = new Map<string, number>();
  for (const { category } of listBucketRecords(bucket)) {
    counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  counts.delete('');
  return counts;
});

/** Returns the store's categories, most used first, then the common ones that it lacks. */
export function listCategories(items: Buckets<Item>): string[] {
  const counts = new Map<string, number>();
  for (const [category, count] of items.flatMap(bucket => [...countBucketCategories(bucket)])) {
    counts.set(category, (counts.get(category) ?? 0) + count);
  }
  const usedCategories = [...counts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([category]) => category);

  // "Rings", "ring" and "Ring" are one category; the store's most used spelling stands for it.
  const categoriesByStem = new Map<string, string>();
  for (const category of [...usedCategories, ...COMMON_CATEGORIES]) {
    const stem = category.toLowerCase().replace(/e?s?$/, '');
    categoriesByStem.set(stem, categoriesByStem.get(stem) ?? category);
  }
  return [...categoriesByStem.values()];
}

/** Returns the categories that contain `text`, or all of them once it equals one. */
export function suggestCategories(categories: string[], text: string): string[] {
  const query = categories.includes(text) ? '' : text.trim().toLowerCase();
  return categories
    .filter(category => category.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
