import type { SearchEntry } from './searchIndex';
import { compactCode, normalizeWords, singularizeWord } from './words';

// How well an item matches, from best to worst. Results are listed in this order.
export const EXACT_CODE_MATCH = 0;
export const UNPUNCTUATED_CODE_MATCH = 1;
export const FULL_MATCH = 2;
export const PARTIAL_MATCH = 3;
export const CODE_SUFFIX_MATCH = 4;
export const CODE_SUBSTRING_MATCH = 5;
export const NO_MATCH = 6;

export type RankEntry = (entry: SearchEntry) => number;

/** One condition of a search. */
export interface Criterion {
  /** What was understood, in the user's words. */
  label: string;
  rankEntry: RankEntry;
}

/** Recognises a phrase at the start of a text. */
export interface PhraseRule {
  pattern: RegExp;
  /** `groups` holds the phrase, then the pattern's captures. */
  createCriterion: (groups: string[], currencyNote: string) => Criterion;
}

const MIN_SUBSTRING_LENGTH = 3;
// Inside a longer word these mean something else: earring, herringbone, women, hammered.
const WORD_START_STEMS = ['ring', 'men', 'red'];

/** The phrase must end where a word does, so that the code `22K-001` is not read as a karat. */
export function definePhraseRule(
  source: string,
  createCriterion: PhraseRule['createCriterion'],
): PhraseRule {
  return { pattern: new RegExp(`^(?:${source})(?=[\\s;?!]|[.,](?!\\d)|$)`, 'i'), createCriterion };
}

export function capitalizeLabel(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function combineAlternatives(first: Criterion, second: Criterion): Criterion {
  return {
    label: `${first.label} or ${second.label}`,
    rankEntry: entry => Math.min(first.rankEntry(entry), second.rankEntry(entry)),
  };
}

/** Matches the start of a word or a whole number, and at a lower rank the inside of either. */
export function createWordCriterion(text: string): Criterion {
  const stem = singularizeWord(normalizeWords(text).trim());
  const delimitedStem = /\d$/.test(stem) ? ` ${stem} ` : ` ${stem}`;
  // Scripts such as Chinese put no spaces between words.
  const allowsSubstring =
    /[^ -~]/.test(stem) ||
    (stem.length >= MIN_SUBSTRING_LENGTH && !WORD_START_STEMS.includes(stem));
  const requiredText = allowsSubstring ? stem : delimitedStem;

  return {
    label: capitalizeLabel(text),
    rankEntry: ({ words }) => {
      if (words.indexOf(requiredText) < 0) {
        return NO_MATCH;
      }
      return allowsSubstring && words.indexOf(delimitedStem) < 0 ? PARTIAL_MATCH : FULL_MATCH;
    },
  };
}

/** For a word beside others that may be part of a code, as in `ring 1042`. */
export function createWordOrCodeCriterion(text: string): Criterion {
  const criterion = createWordCriterion(text);
  const code = compactCode(text);
  if (code.length < MIN_SUBSTRING_LENGTH || !/\d/.test(code)) {
    return criterion;
  }
  return {
    label: text.toUpperCase(),
    rankEntry: entry => {
      const rank = criterion.rankEntry(entry);
      return rank === NO_MATCH && entry.codes.includes(code) ? CODE_SUBSTRING_MATCH : rank;
    },
  };
}
