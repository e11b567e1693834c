import type { Item } from '@app/api/generated';

import { normalizeTag } from '../items/tags';
import type { Buckets } from '../replica/buckets';
import { type ItemSort, sortItems } from '../stock/itemSorts';
import {
  CODE_SUBSTRING_MATCH,
  CODE_SUFFIX_MATCH,
  EXACT_CODE_MATCH,
  FULL_MATCH,
  NO_MATCH,
  PARTIAL_MATCH,
  type RankEntry,
  UNPUNCTUATED_CODE_MATCH,
} from './criteria';
import { type BucketIndex, CODE_DELIMITER, indexItems, listItemCodes } from './searchIndex';
import { parseSearchTerms } from './searchTerms';
import { compactCode, normalizeWords } from './words';

// Each rank has two result groups: the items in stock, then the others.
const GROUP_COUNT = NO_MATCH * 2;

/** Ranks by `tag` as a whole code or tag, or as a part of one. */
function createCodeRanker(tag: string): RankEntry {
  const code = compactCode(tag);
  const suffix = code + CODE_DELIMITER;
  const wholeCode = CODE_DELIMITER + suffix;
  const isExactCode = (itemCode: string | null) => itemCode?.toUpperCase() === tag;

  return entry => {
    const { codes } = entry;
    if (codes.indexOf(code) < 0) {
      return NO_MATCH;
    }
    if (codes.indexOf(suffix) < 0) {
      return CODE_SUBSTRING_MATCH;
    }
    if (codes.indexOf(wholeCode) < 0) {
      return CODE_SUFFIX_MATCH;
    }
    return listItemCodes(entry.item).some(isExactCode) ? EXACT_CODE_MATCH : UNPUNCTUATED_CODE_MATCH;
  };
}

/** Ranks by the worse of the two. */
function combineRankers(rankFirst: RankEntry, rankSecond: RankEntry): RankEntry {
  return entry => {
    const firstRank = rankFirst(entry);
    if (firstRank === NO_MATCH) {
      return NO_MATCH;
    }
    return firstRank === FULL_MATCH ? rankSecond(entry) : Math.max(firstRank, rankSecond(entry));
  };
}

function createTermRanker(text: string): RankEntry {
  const rankers = parseSearchTerms(text).map(term => term.rankEntry);
  return rankers.length === 0
    ? () => NO_MATCH
    : rankers.reduceRight((rankRest, rankTerm) => combineRankers(rankTerm, rankRest));
}

/** Returns each item's result group by its `sortedIndex`, or `GROUP_COUNT` if it does not match. */
function assignGroups(
  indexes: readonly BucketIndex[],
  itemCount: number,
  text: string,
): Uint8Array {
  const tag = normalizeTag(text);
  const code = compactCode(tag);
  const textWords = normalizeWords(text) || null;
  const rankByCode = createCodeRanker(tag);
  const rankByTerms = createTermRanker(text);
  const groupIndexes = new Uint8Array(itemCount).fill(GROUP_COUNT);

  for (const { entries, codes } of indexes) {
    const hasCodeMatch = code !== '' && codes.includes(code);
    for (let index = 0; index < entries.length; index += 1) {
      const entry = entries[index]!;
      let rank = rankByTerms(entry);
      // An item's whole name finds it, even one that reads as a phrase: "Under 18 bracelet".
      if (rank === NO_MATCH && entry.nameWords === textWords) {
        rank = PARTIAL_MATCH;
      }
      const codeRank = hasCodeMatch ? rankByCode(entry) : NO_MATCH;
      if (codeRank < rank) {
        rank = codeRank;
      }
      if (rank !== NO_MATCH) {
        groupIndexes[entry.sortedIndex] = rank * 2 + (entry.isInStock ? 0 : 1);
      }
    }
  }
  return groupIndexes;
}

/**
 * Returns the items that match `text`, best match first. Among equal matches those in stock come
 * first, in the order of `sort`. Blank text matches every item, and builds no index.
 */
export function searchItems(
  items: Buckets<Item>,
  text: string,
  sort: ItemSort = 'newest',
): readonly Item[] {
  const sortedItems = sortItems(items, sort);
  if (text.trim() === '') {
    return sortedItems;
  }
  const groupIndexes = assignGroups(indexItems(items, sortedItems), sortedItems.length, text);
  const groups = Array.from({ length: GROUP_COUNT }, (): Item[] => []);
  for (let index = 0; index < sortedItems.length; index += 1) {
    const groupIndex = groupIndexes[index]!;
    if (groupIndex < GROUP_COUNT) {
      groups[groupIndex]!.push(sortedItems[index]!);
    }
  }
  return ([] as Item[]).concat(...groups);
}
