/** Phrases that name a solid metal: `gold`, `rose gold`, `22k`, `916`. */
import { isGold } from '../items/metals';
import { createStoneWeightCriterion } from './amountRules';
import {
  capitalizeLabel,
  combineAlternatives,
  type Criterion,
  definePhraseRule,
  FULL_MATCH,
  NO_MATCH,
  PARTIAL_MATCH,
  type PhraseRule,
} from './criteria';
import { memoizeByText, normalizeWords } from './words';

export const PLATING_PATTERN = /plated|filled|vermeil|(gold|silver)[ -]?tone/i;

// Only these bound a karat range, so that `10k-20k` stays a price range.
const COMMON_KARAT = '(9|10|14|18|21|22|24)';

const KARATS_BY_FINENESS: Record<string, number> = {
  333: 8,
  375: 9,
  416: 10,
  417: 10,
  583: 14,
  585: 14,
  750: 18,
  875: 21,
  916: 22,
  917: 22,
  999: 24,
};

/** `Gold-plated silver` gives ` silver `. */
const getSolidMetalWords = memoizeByText(metalType => {
  const words = normalizeWords(metalType);
  return isGold(metalType) ? words : words.replace(/\w+ (plated|filled|toned?)\b|gold/g, '');
});

/** The rank of an item whose fields do not have the metal, but whose `words` may mention it. */
function rankMention(words: string, phraseWords: string): number {
  return words.includes(phraseWords) && !PLATING_PATTERN.test(words) ? PARTIAL_MATCH : NO_MATCH;
}

function createMetalCriterion(metal: string, label = capitalizeLabel(metal)): Criterion {
  const metalWords = normalizeWords(metal);
  return {
    label,
    rankEntry: ({ item, nameWords, words }) => {
      if (getSolidMetalWords(item.metalType).includes(metalWords)) {
        return FULL_MATCH;
      }
      // The colour does not count: "Rose gold" on steel is no gold.
      return nameWords.includes(metalWords) ? rankMention(words, metalWords) : NO_MATCH;
    },
  };
}

function createKaratCriterion(phrase: string, karat: number, label = `${karat}K`): Criterion {
  const phraseWords = normalizeWords(phrase);
  return {
    label,
    rankEntry: ({ item, words }) => {
      if (item.karat === null) {
        return rankMention(words, phraseWords);
      }
      return item.karat === karat ? FULL_MATCH : NO_MATCH;
    },
  };
}

function createKaratRangeCriterion(karats: number[]): Criterion {
  const [min, max] = [Math.min(...karats), Math.max(...karats)];
  return {
    label: `${min}K–${max}K`,
    rankEntry: ({ item: { karat } }) =>
      karat !== null && karat >= min && karat <= max ? FULL_MATCH : NO_MATCH,
  };
}

/** The colour must be the gold's: a yellow gold ring with a rose quartz is not rose gold. */
function createGoldColourCriterion(colour: string): Criterion {
  const normalizeColour = memoizeByText(text => normalizeWords(text).replace(' pink ', ' rose '));
  const colourWords = normalizeColour(colour);
  const phraseWords = `${colourWords}gold `;
  return {
    label: `${capitalizeLabel(colour.toLowerCase())} gold`,
    rankEntry: ({ item, words }) =>
      item.karat !== null &&
      (normalizeColour(item.colour).includes(colourWords) || words.includes(phraseWords))
        ? FULL_MATCH
        : NO_MATCH,
  };
}

export const METAL_RULES: PhraseRule[] = [
  definePhraseRule(
    `${COMMON_KARAT}(?:kt?)?(?: ?[-–] ?| to )${COMMON_KARAT} ?(?:kt?|karats?)`,
    ([, ...karats]) => createKaratRangeCriterion(karats.map(Number)),
  ),
  definePhraseRule('(2[0-4]|1\\d|[1-9])[ -]?(?:kt?|karats?)', ([phrase, karat]) =>
    createKaratCriterion(phrase!, Number(karat)),
  ),
  // British usage gives both gold and stones in carats.
  definePhraseRule('(9|10|14|15|18|2[0-4])[ -]?(?:ct|carats?)', ([phrase, amount]) => ({
    ...combineAlternatives(
      createKaratCriterion(phrase!, Number(amount)),
      createStoneWeightCriterion(amount!),
    ),
    label: `${amount} ct`,
  })),
  definePhraseRule(Object.keys(KARATS_BY_FINENESS).join('|'), ([fineness]) => {
    const karat = KARATS_BY_FINENESS[fineness!]!;
    return createKaratCriterion(fineness!, karat, `${fineness} (${karat}K)`);
  }),
  definePhraseRule('(yellow|white|rose|pink|two[ -]?tone)[ -]+gold', ([, colour]) =>
    createGoldColourCriterion(colour!.replace(/twotone/i, 'two-tone')),
  ),
  definePhraseRule('925', () => createMetalCriterion('silver', '925 (silver)')),
  definePhraseRule('pt ?950|950', () => createMetalCriterion('platinum', '950 (platinum)')),
  definePhraseRule('sterling(?: silver)?', () => createMetalCriterion('silver')),
  definePhraseRule('(?:solid )?(gold|silver|platinum|palladium)', ([, metal]) =>
    createMetalCriterion(metal!.toLowerCase()),
  ),
];
