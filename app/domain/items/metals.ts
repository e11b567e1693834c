/** Which metals are gold. `test-vectors/metals.json` keeps this equal to the server's rule. */

export const MIN_KARAT = 1;
export const MAX_KARAT = 24;

const GOLD_WORD = /\bgold\b/i;
const IMITATION_WORD = /plated\b|\b(filled|toned?|vermeil)\b/i;
// "Two-tone gold" names the colours of solid gold, unlike "gold-tone".
const MULTI_TONE = /\b(two|three|tri|dual|[23])[ -]?toned?\b/gi;

export function isGold(metalType: string): boolean {
  const name = metalType.replace(MULTI_TONE, '');
  return GOLD_WORD.test(name) && !IMITATION_WORD.test(name);
}
