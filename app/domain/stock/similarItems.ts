/** What else to show a customer who is looking at an item. */
import type { Item } from '@app/api/generated';

import { type Buckets, listBucketRecords } from '../replica/buckets';
import { memoizeByText, normalizeWords, singularizeWord } from '../search/words';

const MAX_SIMILAR_COUNT = 4;

// What each likeness adds to a candidate's score.
const POINTS = { metal: 4, stone: 4, karat: 3, colour: 2, name: 2, weight: 3, price: 3, size: 1 };

// Words of the stone details that do not name the stone.
const STONE_QUALIFIER =
  /^(carat|total|natural|round|oval|pear|princess|cushion|brilliant|blue|pink|white|yellow|black)$/;

/** The singular words of four letters or more, which leaves out units and grades. */
const listKeywords = memoizeByText(
  text =>
    normalizeWords(text)
      .match(/[a-z]{4,}|[^ -~]+/g)
      ?.map(singularizeWord) ?? [],
);

const getCategoryKind = memoizeByText(category => singularizeWord(normalizeWords(category).trim()));

const getMainStone = memoizeByText(
  stoneDetails => listKeywords(stoneDetails).find(word => !STONE_QUALIFIER.test(word)) ?? '',
);

/** The category, or without one the name's last word: a "Signet ring" is a ring. */
function getItemKind({ category, name }: Item): string {
  return category ? getCategoryKind(category) : (listKeywords(name).at(-1) ?? name);
}

/** From 0 to 1: the smaller amount as a fraction of the larger. */
function computeCloseness(first: number | null, second: number | null): number {
  if (!first || !second) {
    return 0;
  }
  return first < second ? first / second : second / first;
}

/** Returns 0 if the two share neither their metal nor a stone. */
function scoreSimilarity(item: Item, candidate: Item): number {
  const stone = getMainStone(item.stoneDetails);
  const hasSameStone = getMainStone(candidate.stoneDetails) === stone;
  const hasSameMetal = candidate.metalType === item.metalType;
  if (!hasSameMetal && !(hasSameStone && stone)) {
    return 0;
  }
  return (
    (hasSameMetal ? POINTS.metal : 0) +
    (hasSameStone ? POINTS.stone : 0) +
    (hasSameMetal && candidate.karat === item.karat ? POINTS.karat : 0) +
    (candidate.colour === item.colour ? POINTS.colour : 0) +
    (candidate.name === item.name ? POINTS.name : 0) +
    (candidate.size === item.size ? POINTS.size : 0) +
    POINTS.weight * computeCloseness(candidate.grossWeightG, item.grossWeightG) +
    POINTS.price * computeCloseness(candidate.price, item.price)
  );
}

/** Returns the few in-stock items of the same kind that are most like `item`, the closest first. */
export function findSimilarItems(items: Buckets<Item>, item: Item): Item[] {
  const kind = getItemKind(item);
  const bestMatches: { candidate: Item; score: number }[] = [];

  for (const bucket of items) {
    for (const candidate of listBucketRecords(bucket)) {
      const isAvailable = candidate.status === 'in_stock' && candidate.quantity > 0;
      if (!isAvailable || getItemKind(candidate) !== kind || candidate.id === item.id) {
        continue;
      }
      const score = scoreSimilarity(item, candidate);
      if (score > (bestMatches[MAX_SIMILAR_COUNT - 1]?.score ?? 0)) {
        bestMatches.push({ candidate, score });
        bestMatches.sort((first, second) => second.score - first.score).splice(MAX_SIMILAR_COUNT);
      }
    }
  }
  return bestMatches.map(match => match.candidate);
}
