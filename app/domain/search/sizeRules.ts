/** Phrases that give a size: `size 6`, `size M½`, `45 cm`. */
import {
  createWordCriterion,
  type Criterion,
  definePhraseRule,
  FULL_MATCH,
  NO_MATCH,
  type PhraseRule,
} from './criteria';
import { memoizeByText, normalizeWords } from './words';

const NUMBER = '\\d+(?:[.,/-]\\d+)?';
const LENGTH_UNIT = ' ?(?:cm|mm|inch(?:es)?)';

/** `6.5`, `6,5` and `6 1/2` all give ` 6½ `. The bangle sizes `2/6` and `2-6` give ` 2.6 `. */
const normalizeSize = memoizeByText(size => {
  const parts = size
    .toLowerCase()
    .replace(/[.,]50?\b| ?½| 1\/2/g, '½')
    .replace(/[.,]0+\b/g, '')
    .replace(/(\d)[,/-](?=\d)/g, '$1.')
    .match(/(?:\d+(?:\.\d+)?|[a-z]+)½?/g);
  return parts ? ` ${parts.join(' ')} ` : '';
});

function createSizeCriterion(size: string): Criterion {
  const sizeWords = normalizeSize(size);
  const phraseWords = normalizeWords(`size ${size}`);
  return {
    label: `Size ${size.replace(/^[a-z]+/, letters => letters.toUpperCase())}`,
    rankEntry: ({ item, nameWords }) => {
      const isMatch = item.size
        ? normalizeSize(item.size).includes(sizeWords)
        : nameWords.includes(phraseWords);
      return isMatch ? FULL_MATCH : NO_MATCH;
    },
  };
}

export const SIZE_RULES: PhraseRule[] = [
  definePhraseRule(
    `(?:size|sz)(?![a-z]):? *((?:${NUMBER}|x*[a-z])(?: ?½| 1/2)?(?:${LENGTH_UNIT})?)`,
    ([, size]) => createSizeCriterion(size!),
  ),
  definePhraseRule(NUMBER + LENGTH_UNIT, ([length]) => createWordCriterion(length!)),
];
