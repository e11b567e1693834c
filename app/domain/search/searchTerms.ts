/** Reads a search text as a customer would say it: `22k bangles 18-22g`. */
import { AMOUNT_RULES } from './amountRules';
import {
  combineAlternatives,
  createWordCriterion,
  createWordOrCodeCriterion,
  type Criterion,
  type PhraseRule,
} from './criteria';
import { METAL_RULES, PLATING_PATTERN } from './metalRules';
import { SIZE_RULES } from './sizeRules';
import { normalizeWords } from './words';

export interface SearchTerm extends Criterion {
  /** Whether a rule recognised it, unlike a plain word. */
  isPhrase: boolean;
  /** Its position in the search text. */
  startIndex: number;
  endIndex: number;
}

const STOP_WORDS = new Set(
  [
    'a an the any some and or of in for to with please',
    'i im me do you have need want show find looking something',
    // These begin a phrase that is still being typed.
    'size under below over above about around between from',
  ].flatMap(line => line.split(' ')),
);

// A comma ends a word, unless it is a decimal one.
const TOKEN = /ear rings?|(?:\d,\d|[^\s,;?!])+/gi;
const HYPHENATED_NUMBER = /^\s*\d+(-\d+)+\s*$/;

function listRules(text: string): PhraseRule[] {
  // Alone, `10-2000` is a code and not a price range.
  if (HYPHENATED_NUMBER.test(text)) {
    return [];
  }
  // In `18k gold plated` the metal and karat describe the plating, and are plain words.
  return [...(PLATING_PATTERN.test(text) ? [] : METAL_RULES), ...SIZE_RULES, ...AMOUNT_RULES];
}

/** Returns every phrase and word of `text`, with the stop words. */
function tokenizeText(text: string, currencyNote: string): SearchTerm[] {
  const rules = listRules(text);
  const terms: SearchTerm[] = [];
  let endIndex = 0;
  for (const { 0: token, index: startIndex } of text.matchAll(TOKEN)) {
    if (startIndex < endIndex || normalizeWords(token) === '') {
      continue;
    }
    const remainder = text.slice(startIndex);
    const rule = rules.find(({ pattern }) => pattern.test(remainder));
    const groups = rule?.pattern.exec(remainder) ?? [token];
    // `searchItems` compares the whole text with the codes itself.
    const createFallback = token === text.trim() ? createWordCriterion : createWordOrCodeCriterion;
    const criterion = rule?.createCriterion(groups, currencyNote) ?? createFallback(token);
    endIndex = startIndex + groups[0].length;
    terms.push({ ...criterion, isPhrase: rule !== undefined, startIndex, endIndex });
  }
  return terms;
}

/** Returns the conditions that an item must all meet. `currencyNote` is for the labels. */
export function parseSearchTerms(text: string, currencyNote = ''): SearchTerm[] {
  const tokens = tokenizeText(text, currencyNote);
  const terms: SearchTerm[] = [];
  let isAlternative = false;
  for (const token of tokens) {
    const word = normalizeWords(text.slice(token.startIndex, token.endIndex)).trim();
    if (STOP_WORDS.has(word)) {
      isAlternative ||= word === 'or';
      continue;
    }
    const previous = isAlternative ? terms.pop() : undefined;
    terms.push(
      previous
        ? { ...previous, ...combineAlternatives(previous, token), endIndex: token.endIndex }
        : token,
    );
    isAlternative = false;
  }
  // Alone, a stop word is the start of a longer one: `an` finds anklets.
  return terms.length > 0 ? terms : tokens;
}

/** Returns `text` without its stop words and the term at `termIndex`. */
export function removeSearchTerm(text: string, termIndex: number): string {
  return parseSearchTerms(text)
    .filter((_, index) => index !== termIndex)
    .map(term => text.slice(term.startIndex, term.endIndex))
    .join(' ');
}
