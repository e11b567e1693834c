/** The forms in which an item's text and a search text are compared. */

// Combining accents, Arabic vowel marks and apostrophes.
const IGNORED_MARKS = /[\u0300-\u036f\u064b-\u0652'’]/g;
// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', ı: 'i' };
// A number such as 6.5 or 2/6, or a run of letters in any script.
const WORD = /\d+(?:[.,/]\d+)*½?|[a-z\u00df-\u1fff\u3040-\ud7ff]+/g;
const CODE_PUNCTUATION = /[\s\-–_./#:|]/g;

/** Caches `compute` by its argument. Names, categories and metals repeat across a stock. */
export function memoizeByText<Result extends object | string>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}

/** `Créole Ear-Rings, 45cm` gives ` creole earrings 45 cm `: a space on each side of each word. */
export const normalizeWords = memoizeByText(text => {
  const words = text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_MARKS, '')
    .replace(/[ßæœøłı]/g, letter => BASE_LETTERS[letter]!)
    .replace(/\bear(?:[ -]r)?ing/g, 'earring')
    .match(WORD);
  return words ? ` ${words.join(' ')} ` : '';
});

/** `rubies` gives `ruby`, `brooches` gives `brooch`, and `cross` stays. */
export function singularizeWord(word: string): string {
  return word
    .replace(/(\w{3})ies$/, '$1y')
    .replace(/(ss|ch|sh|x|z)es$/, '$1')
    .replace(/(\w{2}[^s])s$/, '$1');
}

/** `RG-1042` and `rg 1042` both give `rg1042`. */
export function compactCode(code: string): string {
  return code.toLowerCase().replace(CODE_PUNCTUATION, '');
}
