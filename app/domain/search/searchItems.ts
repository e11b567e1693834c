import type { Item } from '@app/api/generated';

import type { Buckets } from '../buckets';
import { type ItemSort, sortItems } from '../itemSorts';
import { normalizeTag } from '../tags';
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
import { CODE_DELIMITER, listItemCodes, listSearchEntries } from './searchIndex';
import { parseSearchTerms } from './searchTerms';
import { compactCode, normalizeWords } from './words';

/** Ranks by the whole of `text` as a code or a tag, or as a part of one. */
function createCodeRanker(text: string): RankEntry {
  const tag = normalizeTag(text);
  const code = compactCode(tag);
  const suffix = code + CODE_DELIMITER;
  const wholeCode = CODE_DELIMITER + suffix;
  const isExactCode = (itemCode: string | null) => itemCode?.toUpperCase() === tag;

  return entry => {
    const { codes } = entry;
    if (code === '' || codes.indexOf(code) < 0) {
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
  const rankByCode = createCodeRanker(text);
  const rankByTerms = createTermRanker(text);
  const textWords = normalizeWords(text) || null;
  // Two groups for each rank: in stock, and not.
  const groups = Array.from({ length: NO_MATCH * 2 }, (): Item[] => []);

  for (const entry of listSearchEntries(items, sortedItems)) {
    const codeRank = rankByCode(entry);
    let termRank = rankByTerms(entry);
    // An item's whole name finds it, even one that reads as a phrase: "Under 18 bracelet".
    if (termRank === NO_MATCH && entry.nameWords === textWords) {
      termRank = PARTIAL_MATCH;
    }
    const rank = codeRank < termRank ? codeRank : termRank;
    if (rank !== NO_MATCH) {
      const { item } = entry;
      groups[item.status === 'in_stock' ? rank * 2 : rank * 2 + 1]!.push(item);
    }
  }
  return ([] as Item[]).concat(...groups);
}
